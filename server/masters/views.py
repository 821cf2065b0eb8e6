from typing import Any

from django.db.models import QuerySet
from django.utils.decorators import method_decorator
from django.views.decorators.cache import cache_control
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import OpenApiResponse, extend_schema, extend_schema_view
from rest_framework.viewsets import ReadOnlyModelViewSet

from masters.filters import MasterFilter
from masters.models import ID_PATTERN, Master
from masters.response_cache import cache_by_library_version
from masters.serializers import MasterSerializer

NOT_MODIFIED = OpenApiResponse(description="If-None-Match holds the current ETag.")


@extend_schema_view(
    list=extend_schema(
        operation_id="listMasters",
        description="Masters changed after a library version, in ascending version order.",
        responses={
            200: MasterSerializer(many=True),
            304: NOT_MODIFIED,
            400: OpenApiResponse(description="A parameter is not an integer in its range."),
        },
    ),
    retrieve=extend_schema(
        operation_id="getMaster",
        description="One master, retired or not.",
        responses={
            200: MasterSerializer,
            304: NOT_MODIFIED,
            404: OpenApiResponse(description="No master has this ID."),
        },
    ),
)
@method_decorator(
    [cache_control(no_cache=True), cache_by_library_version, gzip_page], name="dispatch"
)
class MasterViewSet(ReadOnlyModelViewSet[Master]):
    queryset = Master.objects.order_by("version")
    serializer_class = MasterSerializer
    filterset_class = MasterFilter
    lookup_value_regex = ID_PATTERN

    def filter_queryset(self, queryset: QuerySet[Master, Any]) -> QuerySet[Master, Any]:
        # A sliced queryset cannot be looked up by ID, so `limit` must not reach retrieve.
        return super().filter_queryset(queryset) if self.action == "list" else queryset

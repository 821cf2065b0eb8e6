from django import forms
from django.db.models import QuerySet
from django_filters import rest_framework as filters

from masters.models import Master

# The largest integer that a JavaScript client represents exactly.
MAXIMUM_PARAMETER_VALUE = 2**53 - 1


class IntegerFilter(filters.Filter):
    field_class = forms.IntegerField


class MasterFilter(filters.FilterSet):
    since = IntegerFilter(
        field_name="version",
        lookup_expr="gt",
        min_value=0,
        max_value=MAXIMUM_PARAMETER_VALUE,
        help_text="Return only masters with a higher version. Defaults to 0.",
    )
    # Filters apply in declaration order, and a sliced queryset accepts no further filter.
    limit = IntegerFilter(
        method="apply_limit",
        min_value=1,
        max_value=MAXIMUM_PARAMETER_VALUE,
        help_text="Return at most this many masters. Defaults to all.",
    )

    def apply_limit(self, queryset: QuerySet[Master], name: str, value: int) -> QuerySet[Master]:
        return queryset[:value]

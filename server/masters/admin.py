from django.contrib import admin
from django.contrib.admin.views.main import ChangeList
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest

from masters.models import Master


class MasterChangeList(ChangeList):
    """Leaves the yearly values out of the list's query."""

    def get_queryset(
        self, request: HttpRequest, exclude_parameters: list[str | None] | None = None
    ) -> QuerySet[Master]:
        return super().get_queryset(request, exclude_parameters).defer("indices", "sample_depth")


@admin.register(Master)
class MasterAdmin(admin.ModelAdmin[Master]):
    list_display = (
        "id",
        "name",
        "species",
        "region",
        "chronology_type",
        "first_year",
        "last_year",
        "tree_count",
        "retired",
        "version",
    )
    list_filter = ("retired", "region", "chronology_type", "species")
    search_fields = ("id", "name", "scientific_name", "source_text")
    ordering = ("id",)
    actions = ("retire_masters",)

    def get_changelist(self, request: HttpRequest, **kwargs: object) -> type[ChangeList]:
        return MasterChangeList

    def get_readonly_fields(self, request: HttpRequest, obj: Master | None = None) -> list[str]:
        # Analyses on users' devices refer to a master by its ID.
        return ["id", "version"] if obj else []

    def has_delete_permission(self, request: HttpRequest, obj: Master | None = None) -> bool:
        # Clients learn of changes only through versions, so they would keep a deleted master.
        return False

    @admin.action(description="Retire selected masters", permissions=["change"])
    @transaction.atomic
    def retire_masters(self, request: HttpRequest, queryset: QuerySet[Master]) -> None:
        masters = queryset.filter(retired=False)
        for master in masters:
            master.retired = True
            master.save(update_fields=["retired"])
            self.log_change(request, master, "Retired.")
        self.message_user(request, f"Masters retired: {len(masters)}.")

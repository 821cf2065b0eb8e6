"""Writes imported masters to the database."""

from dataclasses import dataclass

from django.db import transaction

from masters.models import Master, VersionCounter

# Keeps each statement far below MySQL's default max_allowed_packet of 64 MB.
BATCH_SIZE = 200


@dataclass(frozen=True)
class ImportSummary:
    created_count: int
    updated_count: int
    unchanged_count: int
    # Masters that are active in the file but retired in the database.
    kept_retired_ids: list[str]
    library_version: int


@transaction.atomic
def import_masters(masters: list[Master]) -> ImportSummary:
    """Store each master whose record differs from the one last imported, under a new version.

    Comparing checksums, not stored values, preserves an edit made in the admin until the record
    itself changes. A retirement is always preserved.
    """
    counter = VersionCounter.acquire_lock()
    checksum_by_id = dict(Master.objects.values_list("id", "import_checksum"))
    retired_ids = set(Master.objects.filter(retired=True).values_list("id", flat=True))

    kept_retired = [master for master in masters if master.id in retired_ids and not master.retired]
    for master in kept_retired:
        master.retired = True

    changed = [
        master for master in masters if master.import_checksum != checksum_by_id.get(master.id)
    ]
    for master, version in zip(changed, counter.allocate_versions(len(changed)), strict=True):
        master.version = version
    Master.objects.bulk_create(
        changed,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        update_fields=[field.name for field in Master._meta.fields if not field.primary_key],
    )

    updated_count = sum(master.id in checksum_by_id for master in changed)
    return ImportSummary(
        created_count=len(changed) - updated_count,
        updated_count=updated_count,
        unchanged_count=len(masters) - len(changed),
        kept_retired_ids=[master.id for master in kept_retired],
        library_version=counter.value,
    )

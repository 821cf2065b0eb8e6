from typing import Any, Self

from django.core.validators import MaxValueValidator, MinValueValidator, RegexValidator
from django.db import models, transaction

from masters.validators import validate_arrays, validate_coordinates, validate_span

ID_PATTERN = "[A-Za-z0-9_-]+"


class VersionCounter(models.Model):
    """The single row that holds the highest version allocated to any master."""

    value = models.PositiveBigIntegerField(default=0)

    def __str__(self) -> str:
        return f"Library version {self.value}"

    @classmethod
    def get_value(cls) -> int:
        return cls.objects.get().value

    @classmethod
    def acquire_lock(cls) -> Self:
        """Lock the row until the enclosing transaction ends.

        Every writer holds this lock from allocation to commit, so commit order equals version
        order: a client that has read version N can never miss a lower version.
        """
        return cls.objects.select_for_update().get()

    def allocate_versions(self, version_count: int) -> range:
        """Return the next versions. The instance must come from acquire_lock()."""
        first_version = self.value + 1
        self.value += version_count
        self.save()
        return range(first_version, self.value + 1)


class Master(models.Model):
    """A master chronology. Its validation applies to both the admin and the import."""

    class Region(models.TextChoices):
        EUROPE = "EU", "Europe"
        NORTH_AMERICA = "NA", "North America"
        ASIA = "AS", "Asia"

    class ChronologyType(models.TextChoices):
        REGIONAL = "regional", "Regional"
        SITE = "site", "Site"

    id = models.CharField(
        "ID",
        primary_key=True,
        max_length=100,
        # The app compares IDs exactly; MySQL's default collation ignores letter case.
        db_collation="utf8mb4_bin",
        validators=[
            RegexValidator(
                rf"^{ID_PATTERN}\Z", "Use only ASCII letters, digits, hyphens and underscores."
            )
        ],
    )
    name = models.CharField(max_length=255)
    species = models.CharField(max_length=100, help_text="The genus, such as Quercus.")
    scientific_name = models.CharField(max_length=255, null=True, blank=True)  # noqa: DJ001
    region = models.CharField(max_length=2, choices=Region)
    chronology_type = models.CharField(
        max_length=8, choices=ChronologyType, default=ChronologyType.SITE
    )
    lat = models.FloatField(
        "latitude",
        null=True,
        blank=True,
        validators=[MinValueValidator(-90), MaxValueValidator(90)],
    )
    lon = models.FloatField(
        "longitude",
        null=True,
        blank=True,
        validators=[MinValueValidator(-180), MaxValueValidator(180)],
    )
    first_year = models.SmallIntegerField(help_text="Astronomical year: 0 is 1 BC.")
    last_year = models.SmallIntegerField(help_text="Astronomical year: 0 is 1 BC.")
    indices = models.JSONField(help_text="One positive value a year, centred on 100.")
    sample_depth = models.JSONField(
        null=True,
        blank=True,
        help_text="Trees a year, aligned with the indices.",
    )
    tree_count = models.PositiveIntegerField()
    site_codes = models.JSONField(
        null=True,
        blank=True,
        help_text="ITRDB codes of the contributing sites.",
    )
    source_text = models.TextField(help_text="Citation of the measurements.")
    retired = models.BooleanField(
        default=False, help_text="A retired master is no longer offered for cross-dating."
    )
    version = models.PositiveBigIntegerField(
        unique=True, editable=False, help_text="Library version of the last change."
    )
    # SHA-256 of the record as last imported. Edits in the admin leave it unchanged.
    import_checksum = models.CharField(max_length=64, editable=False, default="")

    def __str__(self) -> str:
        return self.name

    def save(self, *args: Any, **kwargs: Any) -> None:
        """Save the master under the next library version."""
        if kwargs.get("update_fields"):
            kwargs["update_fields"] = {*kwargs["update_fields"], "version"}
        with transaction.atomic():
            [self.version] = VersionCounter.acquire_lock().allocate_versions(1)
            super().save(*args, **kwargs)

    def clean(self) -> None:
        validate_coordinates(self.lat, self.lon)
        validate_arrays(self.indices, self.sample_depth, self.site_codes)
        # A form calls clean() even when a required field is empty.
        if self.first_year is not None and self.last_year is not None:
            validate_span(self.first_year, self.last_year, self.indices, self.sample_depth)

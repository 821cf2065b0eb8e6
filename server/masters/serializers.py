from typing import Any

from django.core.exceptions import ValidationError
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from masters.models import Master

# Model fields whose name differs in an API record.
RECORD_FIELD_NAMES = {
    "scientific_name": "scientificName",
    "chronology_type": "chronologyType",
    "first_year": "firstYear",
    "last_year": "lastYear",
    "sample_depth": "sampleDepth",
    "tree_count": "treeCount",
    "site_codes": "siteCodes",
    "source_text": "sourceText",
}
CONTENT_FIELDS = (
    "id",
    "name",
    "species",
    "scientificName",
    "region",
    "chronologyType",
    "lat",
    "lon",
    "firstYear",
    "lastYear",
    "indices",
    "sampleDepth",
    "treeCount",
    "siteCodes",
    "sourceText",
    "retired",
)
FIELD_SOURCES: dict[str, dict[str, Any]] = {
    name: {"source": source} for source, name in RECORD_FIELD_NAMES.items()
}


# These fields pass an array through whole; ListField would call a child field for every value.
@extend_schema_field({"type": "array", "items": {"type": "number"}})
class NumberArrayField(serializers.JSONField):
    pass


@extend_schema_field({"type": "array", "items": {"type": "string"}})
class StringArrayField(serializers.JSONField):
    pass


class MasterSerializer(serializers.ModelSerializer[Master]):
    """A master chronology."""

    indices = NumberArrayField(read_only=True)
    sampleDepth = NumberArrayField(source="sample_depth", read_only=True, allow_null=True)
    siteCodes = StringArrayField(source="site_codes", read_only=True, allow_null=True)

    class Meta:
        model = Master
        fields = (*CONTENT_FIELDS, "version")
        read_only_fields = fields
        extra_kwargs = FIELD_SOURCES


class MasterImportSerializer(serializers.ModelSerializer[Master]):
    """Validates an API record against the model's rules. Any `version` in it is ignored."""

    class Meta:
        model = Master
        fields = CONTENT_FIELDS
        extra_kwargs = FIELD_SOURCES | {
            # Omits the uniqueness validator, since an import also updates existing masters.
            "id": {"validators": Master._meta.get_field("id").validators}
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        try:
            Master(**attrs).clean()
        except ValidationError as error:
            errors = serializers.as_serializer_error(error)
            raise serializers.ValidationError(
                {RECORD_FIELD_NAMES.get(name, name): errors[name] for name in errors}
            ) from error
        return attrs

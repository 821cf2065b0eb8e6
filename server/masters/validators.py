"""Rules of a master that its model fields cannot express. Errors are keyed by field name.

The arrays are checked here because Django skips field validators for empty values such as {}.
"""

from collections.abc import Callable, Sized

from django.core.exceptions import ValidationError

MAXIMUM_INDEX = 1_000_000
# The app stores sample depth as unsigned 16-bit integers.
MAXIMUM_SAMPLE_DEPTH = 65_535


def validate_coordinates(lat: float | None, lon: float | None) -> None:
    if (lat is None) != (lon is None):
        raise ValidationError({"lat" if lat is None else "lon": "Set both coordinates or neither."})


def validate_arrays(indices: object, sample_depth: object, site_codes: object) -> None:
    # type() excludes bool, a subclass of int. NaN fails every comparison.
    _validate_array(
        "indices",
        indices,
        lambda value: (type(value) is int or type(value) is float) and 0 < value <= MAXIMUM_INDEX,
        f"a positive number up to {MAXIMUM_INDEX}",
    )
    _validate_array(
        "sample_depth",
        sample_depth,
        lambda value: type(value) is int and 0 <= value <= MAXIMUM_SAMPLE_DEPTH,
        f"an integer from 0 to {MAXIMUM_SAMPLE_DEPTH}",
    )
    _validate_array(
        "site_codes",
        site_codes,
        lambda value: isinstance(value, str) and value != "",
        "a non-empty string",
    )


def validate_span(
    first_year: int, last_year: int, indices: Sized | None, sample_depth: Sized | None
) -> None:
    if last_year < first_year:
        raise ValidationError({"last_year": f"Expected {first_year} or later, got {last_year}."})
    year_count = last_year - first_year + 1
    for field_name, values in (("indices", indices), ("sample_depth", sample_depth)):
        if values is not None and len(values) != year_count:
            message = (
                f"Expected {year_count} values for the years {first_year} to {last_year}, "
                f"got {len(values)}."
            )
            raise ValidationError({field_name: message})


def _validate_array(
    field_name: str, array: object, is_valid: Callable[[object], bool], expected: str
) -> None:
    if array is None:
        return
    if not isinstance(array, list):
        raise ValidationError({field_name: f"Expected an array, got {type(array).__name__}."})
    for index, value in enumerate(array):
        if not is_valid(value):
            raise ValidationError(
                {field_name: f"Expected {expected} at index {index}, got {value!r}."}
            )

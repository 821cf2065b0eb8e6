"""Reads a library file: JSON Lines with one API record a line, optionally gzip-compressed."""

import gzip
import hashlib
import json
import zlib
from collections.abc import Iterator
from pathlib import Path

from rest_framework.exceptions import ValidationError
from rest_framework.serializers import as_serializer_error

from masters.models import Master
from masters.serializers import MasterImportSerializer


class LibraryFileError(Exception):
    """The file is unreadable or holds an invalid record."""


def read_masters(path: Path) -> list[Master]:
    """Return an unsaved, validated master for each record, with its import_checksum set."""
    # One instance serves every line, since building a serializer's fields is the slow part.
    serializer = MasterImportSerializer()
    masters = []
    line_number_by_id: dict[str, int] = {}
    for line_number, line in _read_lines(path):
        try:
            master = _parse_master(line, serializer)
        except ValueError as error:
            raise LibraryFileError(f"{path}, line {line_number}: {error}") from error
        if master.id in line_number_by_id:
            raise LibraryFileError(
                f"{path}, line {line_number}: id {master.id!r} is already used on line "
                f"{line_number_by_id[master.id]}."
            )
        line_number_by_id[master.id] = line_number
        masters.append(master)
    if not masters:
        raise LibraryFileError(f"{path} holds no records.")
    return masters


def _read_lines(path: Path) -> Iterator[tuple[int, bytes]]:
    """Yield each non-blank line with its number, counted from 1."""
    try:
        with gzip.open(path) if path.suffix == ".gz" else path.open("rb") as file:
            for line_number, line in enumerate(file, start=1):
                if line.strip():
                    yield line_number, line
    except (OSError, EOFError, zlib.error) as error:
        raise LibraryFileError(f"Cannot read {path}: {error}") from error


def _parse_master(line: bytes, serializer: MasterImportSerializer) -> Master:
    try:
        record = json.loads(line.decode("utf-8-sig"))
    except json.JSONDecodeError as error:
        raise ValueError(f"Invalid JSON at column {error.pos + 1}: {error.msg}.") from error
    if not isinstance(record, dict):
        raise ValueError(f"Expected a JSON object, got {type(record).__name__}.")
    try:
        values = serializer.run_validation(record)
    except ValidationError as error:
        raise ValueError(
            " ".join(
                f"{field_name}: {' '.join(messages)}"
                for field_name, messages in as_serializer_error(error).items()
            )
        ) from error
    checksum = hashlib.sha256(json.dumps(values, sort_keys=True).encode()).hexdigest()
    return Master(**values, import_checksum=checksum)

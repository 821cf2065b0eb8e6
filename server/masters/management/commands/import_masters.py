from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from masters.importer import import_masters
from masters.library_file import LibraryFileError, read_masters


class Command(BaseCommand):
    help = "Create and update masters from a library file. Imports every record or none."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path, help=".jsonl or .jsonl.gz, one API record a line")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            masters = read_masters(options["file"])
        except LibraryFileError as error:
            raise CommandError(str(error)) from error
        summary = import_masters(masters)
        self.stdout.write(
            f"{summary.created_count} created, {summary.updated_count} updated, "
            f"{summary.unchanged_count} unchanged; library version {summary.library_version}."
        )
        if summary.kept_retired_ids:
            self.stdout.write(
                "Kept retired, although active in the file (reactivate in the admin): "
                + ", ".join(summary.kept_retired_ids),
                self.style.WARNING,
            )

"""Creates, drops or populates the database of DATABASE_URL. Run by django-server.ts."""

import os
import sys

import django
from django.conf import settings
from django.contrib.auth import get_user_model
from django.core.management import CommandError, call_command
from django.db import DatabaseError
from django.db.utils import ConnectionHandler

CONNECT_TIMEOUT_SECONDS = 5
LIBRARY_FILE = "masters/data/masters.jsonl.gz"


def execute_on_server(statement_template: str) -> None:
    """Execute a statement without selecting the database, whose name replaces {name}."""
    database = settings.DATABASES["default"]
    if database.get("ENGINE") != "django.db.backends.mysql" or not database["NAME"]:
        sys.exit("DATABASE_URL must have the form mysql://user:password@host:port/database.")
    options = {"connect_timeout": CONNECT_TIMEOUT_SECONDS, **database.get("OPTIONS", {})}
    server = ConnectionHandler({"default": {**database, "NAME": "", "OPTIONS": options}})["default"]
    try:
        with server.cursor() as cursor:
            cursor.execute(statement_template.format(name=server.ops.quote_name(database["NAME"])))
    except DatabaseError as error:
        sys.exit(
            f"Cannot use MySQL at {database['HOST']}:{database['PORT'] or 3306}: {error.args[-1]}. "
            "Start MySQL, or set DATABASE_URL in the environment or in .env."
        )
    finally:
        server.close()


def create_database() -> None:
    execute_on_server("CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4")


def drop_database() -> None:
    execute_on_server("DROP DATABASE IF EXISTS {name}")


def populate_database() -> None:
    print("Migrating the database and loading the library...", flush=True)
    call_command("migrate", verbosity=0)
    try:
        call_command("import_masters", LIBRARY_FILE)
    except CommandError as error:
        sys.exit(str(error))
    users = get_user_model().objects
    if not users.exists():
        users.create_superuser(
            os.environ["DEV_STAFF_USERNAME"], password=os.environ["DEV_STAFF_PASSWORD"]
        )


ACTIONS = {"create": create_database, "drop": drop_database, "populate": populate_database}

if __name__ == "__main__":
    django.setup()
    ACTIONS[sys.argv[1]]()

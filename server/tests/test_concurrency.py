"""Writers and readers on separate MySQL connections, with real commits."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import OperationalError, connection, transaction

from masters.models import Master
from tests.support import build_record, fetch_versions, import_ids, import_records

pytestmark = pytest.mark.django_db(transaction=True)


def submit_on_new_connection(executor, function, *arguments):
    def call_and_disconnect():
        try:
            return function(*arguments)
        finally:
            connection.close()

    return executor.submit(call_and_disconnect)


def fetch_remaining_pages(client, since):
    versions = []
    while page := fetch_versions(client, since=since, limit=2):
        versions += page
        since = page[-1][1]
    return versions


def test_import_between_pages_loses_no_master(client):
    import_ids("a", "b", "c", "d")
    first_page = fetch_versions(client, since=0, limit=2)

    import_records(*(build_record(id=master_id, name="New") for master_id in ("a", "c", "e")))

    versions = dict(first_page + fetch_remaining_pages(client, since=2))
    assert versions == {"a": 5, "b": 2, "c": 6, "d": 4, "e": 7}


def test_paging_during_an_uncommitted_import_loses_no_master(client):
    import_ids("a", "b", "c")

    with ThreadPoolExecutor() as executor, transaction.atomic():
        import_records(build_record(id="a", name="New"), build_record(id="d"))
        during_import = submit_on_new_connection(
            executor, fetch_remaining_pages, client, 0
        ).result()

    assert during_import == [("a", 1), ("b", 2), ("c", 3)]
    assert fetch_remaining_pages(client, since=3) == [("a", 4), ("d", 5)]


def test_edit_cannot_commit_ahead_of_an_uncommitted_import():
    import_ids("a")

    def edit_master():
        with connection.cursor() as cursor:
            cursor.execute("SET SESSION innodb_lock_wait_timeout = 1")
        Master.objects.get(id="a").save()

    with ThreadPoolExecutor() as executor, transaction.atomic():
        import_ids("b")
        with pytest.raises(OperationalError, match="Lock wait timeout"):
            submit_on_new_connection(executor, edit_master).result()


def test_simultaneous_imports_get_distinct_versions(client):
    with ThreadPoolExecutor() as executor:
        imports = [
            submit_on_new_connection(executor, import_ids, f"{prefix}1", f"{prefix}2")
            for prefix in "abc"
        ]
    for future in imports:
        future.result()

    assert [version for _, version in fetch_versions(client)] == [1, 2, 3, 4, 5, 6]

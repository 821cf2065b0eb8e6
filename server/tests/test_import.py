import gzip
import json

import pytest
from django.core.management import CommandError
from django.db import DatabaseError, connection

from masters import importer
from masters.models import Master, VersionCounter
from tests.support import build_record, fetch_versions, import_file, import_ids, import_records

RECORD_LINE = json.dumps(build_record(), ensure_ascii=False).encode()


def test_reports_counts():
    import_ids("a", "b")

    output = import_records(
        build_record(id="a"), build_record(id="b", name="New"), build_record(id="c")
    )

    assert output == "1 created, 1 updated, 1 unchanged; library version 4.\n"


def test_repeated_import_changes_no_version(client):
    import_ids("a", "b")

    import_ids("a", "b")

    assert fetch_versions(client) == [("a", 1), ("b", 2)]


def test_bumps_only_the_changed_master(client):
    import_ids("a", "b")

    import_records(build_record(id="a", indices=[1, 2, 3]), build_record(id="b"))

    assert fetch_versions(client) == [("b", 2), ("a", 3)]


def test_update_replaces_the_values():
    import_records(build_record(sampleDepth=[1, 1, 1]))

    import_records(build_record(indices=[1, 2, 3]))

    assert Master.objects.values_list("indices", "sample_depth").get() == ([1, 2, 3], None)


def test_ignores_the_version_in_the_file(client):
    import_records(build_record(version=900))

    assert fetch_versions(client) == [("oak", 1)]


def test_keeps_a_master_that_the_file_omits(client):
    import_ids("a")

    import_ids("b")

    assert fetch_versions(client) == [("a", 1), ("b", 2)]


def test_keeps_a_staff_edit_while_the_record_is_unchanged():
    import_records(build_record())
    master = Master.objects.get()
    master.name = "Corrected"
    master.save()

    import_records(build_record())

    assert Master.objects.get().name == "Corrected"


def test_keeps_a_retirement_when_the_record_changes():
    import_records(build_record(retired=True))

    import_records(build_record(name="New", retired=False))

    assert Master.objects.values_list("name", "retired").get() == ("New", True)


def test_names_the_masters_that_it_keeps_retired():
    import_records(build_record(retired=True))

    output = import_records(build_record(retired=False))

    assert "Kept retired, although active in the file (reactivate in the admin): oak" in output


def test_retires_a_master():
    import_records(build_record())

    import_records(build_record(retired=True))

    assert Master.objects.get().retired is True


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"id": "a/b"}, "id: Use only ASCII letters"),
        ({"id": "a" * 101}, "id: Ensure this"),
        ({"name": ""}, "name: This field may not be blank"),
        ({"region": "AF"}, 'region: "AF" is not a valid choice'),
        ({"chronologyType": "own"}, 'chronologyType: "own" is not a valid choice'),
        ({"firstYear": None}, "firstYear: This field may not be null"),
        ({"firstYear": -40_000}, "firstYear: Ensure this value is greater"),
        ({"lastYear": 1499}, "lastYear: Expected 1500 or later, got 1499"),
        ({"treeCount": -1}, "treeCount: Ensure this value is greater"),
        ({"indices": None}, "indices: This field may not be null"),
        ({"indices": []}, "indices: Expected 3 values for the years 1500 to 1502, got 0"),
        ({"indices": "abc"}, "indices: Expected an array, got str"),
        ({"indices": [1, 0, 1]}, "indices: Expected a positive number .* at index 1, got 0"),
        ({"indices": [1, "2", 1]}, "indices: .* at index 1, got '2'"),
        ({"indices": [1, True, 1]}, "indices: .* at index 1, got True"),
        ({"indices": [1, float("nan"), 1]}, "indices: "),
        ({"indices": [1, float("inf"), 1]}, "indices: "),
        ({"sampleDepth": [1, 2]}, "sampleDepth: Expected 3 values"),
        ({"sampleDepth": [1, 2.5, 3]}, "sampleDepth: Expected an integer .* got 2.5"),
        ({"siteCodes": [7]}, "siteCodes: Expected a non-empty string at index 0, got 7"),
        ({"lat": 91, "lon": 0}, "lat: Ensure this value is less"),
        ({"lat": float("nan"), "lon": 0}, "lat: "),
        ({"lat": 50}, "lon: Set both coordinates or neither"),
    ],
)
def test_names_the_line_and_field_of_an_invalid_record(overrides, message):
    with pytest.raises(CommandError, match=f"line 2: {message}"):
        import_records(build_record(id="valid"), build_record(**overrides))


def test_names_both_lines_of_a_duplicate_id():
    with pytest.raises(CommandError, match="line 3: id 'a' is already used on line 1"):
        import_ids("a", "b", "a")


def test_invalid_record_imports_nothing():
    with pytest.raises(CommandError):
        import_records(build_record(id="valid"), build_record(indices=[]))

    assert Master.objects.count() == 0


def test_write_failure_in_a_later_batch_imports_nothing(monkeypatch):
    monkeypatch.setattr(importer, "BATCH_SIZE", 1)

    def fail_second_insert(execute, sql, parameters, many, context):
        if sql.startswith("INSERT") and "second" in parameters:
            raise DatabaseError("Disk full")
        return execute(sql, parameters, many, context)

    with connection.execute_wrapper(fail_second_insert), pytest.raises(DatabaseError):
        import_ids("first", "second")

    assert (Master.objects.count(), VersionCounter.get_value()) == (0, 0)


@pytest.mark.parametrize(
    ("file_name", "content"),
    [
        ("compressed.jsonl.gz", gzip.compress(RECORD_LINE, mtime=0)),
        ("windows.jsonl", b"\xef\xbb\xbf" + RECORD_LINE + b"\r\n\r\n"),
    ],
    ids=["gzip", "BOM and CRLF"],
)
def test_reads_file_variants(tmp_path, file_name, content):
    (tmp_path / file_name).write_bytes(content)

    import_file(tmp_path / file_name)

    assert Master.objects.get().name == "Öland oak"


@pytest.mark.parametrize(
    ("file_name", "content", "message"),
    [
        ("a.jsonl", b"\n{oops}\n", "line 2: Invalid JSON at column 2"),
        ("a.jsonl", b"[]\n", "line 1: Expected a JSON object, got list"),
        ("a.jsonl", b"{}\n", "line 1: id: This field is required"),
        ("a.jsonl", b'{"name": "\xd6land"}\n', "line 1: 'utf-8' codec can't decode"),
        ("a.jsonl", b"", "holds no records"),
        ("a.jsonl.gz", gzip.compress(RECORD_LINE, mtime=0)[:-20], "Cannot read"),
    ],
    ids=["syntax", "array", "no fields", "encoding", "empty", "truncated"],
)
def test_names_the_cause_of_a_malformed_file(tmp_path, file_name, content, message):
    (tmp_path / file_name).write_bytes(content)

    with pytest.raises(CommandError, match=message):
        import_file(tmp_path / file_name)


def test_names_a_missing_file(tmp_path):
    with pytest.raises(CommandError, match=r"Cannot read .*missing\.jsonl"):
        import_file(tmp_path / "missing.jsonl")

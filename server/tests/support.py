import json
from io import StringIO
from pathlib import Path
from tempfile import TemporaryDirectory

from django.core.management import call_command


def build_record(**overrides):
    return {
        "id": "oak",
        "name": "Öland oak",
        "species": "Quercus",
        "region": "EU",
        "firstYear": 1500,
        "lastYear": 1502,
        "indices": [100, 87.3, 112],
        "treeCount": 12,
        "sourceText": "Test fixture",
        **overrides,
    }


def import_file(path):
    """Run import_masters and return its output."""
    output = StringIO()
    call_command("import_masters", path, stdout=output)
    return output.getvalue()


def import_records(*records):
    with TemporaryDirectory() as directory:
        path = Path(directory) / "masters.jsonl"
        path.write_text("".join(f"{json.dumps(record)}\n" for record in records))
        return import_file(path)


def import_ids(*master_ids):
    return import_records(*(build_record(id=master_id) for master_id in master_ids))


def fetch_versions(client, **parameters):
    """Return the (id, version) pairs of one page."""
    masters = client.get("/masters", parameters).json()
    return [(master["id"], master["version"]) for master in masters]

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from masters.models import Master
from tests.support import fetch_versions, import_ids

LIST_PATH = "/admin/masters/master/"
CHANGE_PATH = f"{LIST_PATH}oak/change/"


@pytest.fixture(autouse=True)
def _import_masters(_isolate_test):
    import_ids("oak", "pine")


def build_form(**overrides):
    return {
        "name": "Edited oak",
        "species": "Quercus",
        "region": "EU",
        "chronology_type": "site",
        "lat": 56.7,
        "lon": 16.6,
        "first_year": 1500,
        "last_year": 1502,
        "indices": "[100, 90, 110]",
        "tree_count": 12,
        "source_text": "Test fixture",
        **overrides,
    }


def test_anonymous_visitor_is_redirected_to_the_login(client):
    assert client.get(LIST_PATH).url.startswith("/admin/login/")


def test_change_form_shows_the_master(admin_client):
    assert "Öland oak" in admin_client.get(CHANGE_PATH).text


def test_edit_gets_the_next_version(admin_client, client):
    admin_client.post(CHANGE_PATH, build_form())

    assert fetch_versions(client, since=2) == [("oak", 3)]


def test_added_master_gets_the_next_version(admin_client, client):
    admin_client.post(f"{LIST_PATH}add/", build_form(id="ash"))

    assert fetch_versions(client, since=2) == [("ash", 3)]


def test_edit_cannot_change_the_id(admin_client, client):
    admin_client.post(CHANGE_PATH, build_form(id="renamed"))

    assert fetch_versions(client) == [("pine", 2), ("oak", 3)]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("indices", "[100, 90]"),
        ("indices", "[100, -1, 110]"),
        ("indices", "[100, NaN, 110]"),
        ("indices", "not JSON"),
        ("sample_depth", "{}"),
        ("site_codes", '""'),
        ("first_year", ""),
        ("lat", "91"),
    ],
)
def test_invalid_edit_shows_an_error_beside_its_field(admin_client, field_name, value):
    response = admin_client.post(CHANGE_PATH, build_form(**{field_name: value}))

    assert list(response.context["adminform"].form.errors) == [field_name]


def test_retire_action_publishes_each_retirement(admin_client, client):
    admin_client.post(LIST_PATH, {"action": "retire_masters", "_selected_action": ["oak", "pine"]})

    masters = client.get("/masters", {"since": 2}).json()
    assert [(master["version"], master["retired"]) for master in masters] == [(3, True), (4, True)]


def test_master_cannot_be_deleted(admin_client):
    response = admin_client.post(f"{LIST_PATH}oak/delete/", {"post": "yes"})

    assert (response.status_code, Master.objects.count()) == (403, 2)


def test_list_does_not_load_the_yearly_values(admin_client):
    with CaptureQueriesContext(connection) as queries:
        response = admin_client.get(LIST_PATH, {"q": "oak"})

    assert "Öland oak" in response.text
    assert [query for query in queries if "indices" in query["sql"]] == []

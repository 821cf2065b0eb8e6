import gzip
import json

import pytest

from tests.support import build_record, fetch_versions, import_ids, import_records

GZIP_HEADERS = {"Accept-Encoding": "gzip"}


def test_serves_every_imported_field(client):
    record = build_record(
        scientificName="Quercus robur",
        chronologyType="regional",
        lat=56.7,
        lon=16.6,
        sampleDepth=[3, 12, 9],
        siteCodes=["TEST001"],
        retired=False,
    )
    import_records(record)

    assert client.get("/masters").json() == [{**record, "version": 1}]


def test_serves_defaults_for_optional_fields(client):
    import_records(build_record())

    assert client.get("/masters/oak").json() == build_record(
        scientificName=None,
        chronologyType="site",
        lat=None,
        lon=None,
        sampleDepth=None,
        siteCodes=None,
        retired=False,
        version=1,
    )


def test_lists_masters_in_version_order(client):
    import_ids("c", "a", "b")

    assert fetch_versions(client) == [("c", 1), ("a", 2), ("b", 3)]


def test_since_excludes_its_own_version(client):
    import_ids("a", "b", "c")

    assert fetch_versions(client, since=2) == [("c", 3)]


def test_limit_applies_after_since(client):
    import_ids("a", "b", "c")

    assert fetch_versions(client, limit=1, since=1) == [("b", 2)]


def test_up_to_date_client_gets_an_empty_list(client):
    import_ids("a")

    assert fetch_versions(client, since=1) == []


def test_lists_a_retired_master(client):
    import_records(build_record(retired=True))

    assert client.get("/masters").json()[0]["retired"] is True


def test_lists_a_master_of_20000_years(client):
    values = {"indices": [100.5] * 20_000, "sampleDepth": [5] * 20_000}
    import_records(build_record(firstYear=-17_999, lastYear=2000, **values), build_record(id="b"))

    assert fetch_versions(client, since=0) == [("oak", 1), ("b", 2)]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("since", "abc"),
        ("since", "-1"),
        ("since", "1.5"),
        ("since", "9" * 30),
        ("limit", "0"),
        ("limit", "ten"),
        ("limit", "9" * 30),
    ],
)
def test_bad_parameter_gets_400_with_its_name(client, name, value):
    response = client.get("/masters", {name: value})

    assert (response.status_code, list(response.json())) == (400, [name])


def test_unknown_id_gets_404(client):
    assert client.get("/masters/unknown").status_code == 404


def test_ids_that_differ_in_letter_case_are_different_masters(client):
    import_records(build_record(id="oak", name="Lower"), build_record(id="OAK", name="Upper"))

    assert client.get("/masters/OAK").json()["name"] == "Upper"


def test_detail_ignores_list_parameters(client):
    import_ids("oak")

    assert client.get("/masters/oak", {"since": 5, "limit": 1}).status_code == 200


@pytest.mark.parametrize("method", ["POST", "PUT", "PATCH", "DELETE"])
@pytest.mark.parametrize("path", ["/masters", "/masters/oak"])
def test_write_gets_405_even_for_staff(admin_client, method, path):
    import_ids("oak")

    assert admin_client.generic(method, path).status_code == 405


def test_sets_no_cookie(client):
    import_ids("oak")

    assert not client.get("/masters").cookies


def test_compresses_with_gzip(client):
    import_ids("a", "b")

    response = client.get("/masters", headers=GZIP_HEADERS)

    assert len(json.loads(gzip.decompress(response.content))) == 2


def test_client_without_gzip_does_not_get_the_cached_compressed_page(client):
    import_ids("a", "b")
    client.get("/masters", headers=GZIP_HEADERS)

    assert fetch_versions(client) == [("a", 1), ("b", 2)]


def test_repeated_page_costs_one_query(client, django_assert_num_queries):
    import_ids("a", "b")
    client.get("/masters")

    with django_assert_num_queries(1):
        assert fetch_versions(client) == [("a", 1), ("b", 2)]


def test_cached_page_is_replaced_after_a_change(client):
    import_ids("a")
    client.get("/masters")

    import_ids("b")

    assert fetch_versions(client) == [("a", 1), ("b", 2)]


@pytest.mark.parametrize("path", ["/masters?since=0", "/masters/oak"])
def test_current_etag_gets_304(client, path):
    import_ids("oak")
    etag = client.get(path, headers=GZIP_HEADERS)["ETag"]

    assert client.get(path, headers={"If-None-Match": etag}).status_code == 304


def test_etag_expires_with_a_change(client):
    etag = client.get("/masters")["ETag"]

    import_ids("oak")

    assert client.get("/masters", headers={"If-None-Match": etag}).status_code == 200


def test_etag_of_one_page_does_not_match_the_next(client):
    import_ids("a", "b")
    etag = client.get("/masters?since=0&limit=1")["ETag"]

    response = client.get("/masters?since=1&limit=1", headers={"If-None-Match": etag})

    assert response.status_code == 200


def test_http_caches_must_revalidate(client):
    assert client.get("/masters")["Cache-Control"] == "no-cache"


def test_cors_allows_a_configured_origin(client, settings):
    settings.CORS_ALLOWED_ORIGINS = ["http://localhost:8082"]

    response = client.get("/masters", headers={"Origin": "http://localhost:8082"})

    assert response["Access-Control-Allow-Origin"] == "http://localhost:8082"


def test_cors_header_is_not_cached_for_another_origin(client, settings):
    settings.CORS_ALLOWED_ORIGINS = ["http://localhost:8082"]
    client.get("/masters", headers={"Origin": "http://localhost:8082"})

    response = client.get("/masters", headers={"Origin": "http://localhost:9000"})

    assert "Access-Control-Allow-Origin" not in response

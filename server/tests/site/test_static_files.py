import pytest

BUNDLE_URL = "/_expo/static/js/web/index-1a2b.js"


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [("gzip, deflate, br", "br"), ("gzip", "gzip"), ("br;q=0, gzip", "gzip"), ("identity", None)],
)
async def test_file_has_best_accepted_encoding(site_http, accept_encoding, expected_encoding):
    response = await site_http.head(BUNDLE_URL, headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.headers["Vary"] == "Accept-Encoding"


async def test_compressed_file_keeps_content_and_type(site_http):
    response = await site_http.get(BUNDLE_URL, headers={"Accept-Encoding": "gzip"})

    assert response.text == "bundle"
    assert response.headers["Content-Type"].startswith("text/javascript")


async def test_hashed_file_is_immutable(site_http):
    response = await site_http.head(BUNDLE_URL)

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


async def test_unhashed_file_is_revalidated(site_http):
    response = await site_http.get("/fonts/Feather.woff2")
    headers = {"If-None-Match": response.headers["ETag"]}

    assert response.headers["Cache-Control"] == "no-cache"
    assert (await site_http.get("/fonts/Feather.woff2", headers=headers)).status_code == 304


@pytest.mark.parametrize("url", ["/_expo/missing.js", "/metadata.json", "/fonts/%00", "/bookings"])
async def test_other_path_gets_uncached_api_error(site_http, url):
    response = await site_http.get(url)

    assert response.json()["code"] == "not_found"
    assert response.headers["Cache-Control"] == "no-store"

import json
import re

import pytest
from pydantic import ValidationError

from tests.support.settings import build_settings

MARKUP = '</script><script>alert("{{ 7 * 7 }}")</script>'


def read_initial_data(response):
    return json.loads(re.search(r'id="initial-data"[^>]*>(.*?)</script>', response.text)[1])


def read_link_preview(response):
    return dict(re.findall(r'property="og:(\w+)" content="([^"]*)"', response.text))


async def test_placeholder_shows_practitioner_name(site_http, practitioner):
    response = await site_http.get("/book/anna-moreau")

    assert response.status_code == 200
    assert "<h1>Anna Moreau</h1>" in response.text


async def test_link_preview_is_in_practitioner_language(site_http, factory):
    await factory.create_practitioner(slug="anna", language="fr")

    response = await site_http.get("/book/anna", headers={"Accept-Language": "en"})

    assert read_link_preview(response) == {
        "type": "website",
        "title": "Anna Moreau · Ostéopathe",
        "description": "Prenez rendez-vous en ligne.",
        "url": "https://calendula.example/book/anna",
        "image": "https://calendula.example/link-preview.png",
    }


@pytest.mark.parametrize(("horizon_days", "last_date"), [(7, "2027-03-08"), (365, "2027-05-01")])
async def test_initial_data_equals_api_responses(site_http, factory, horizon_days, last_date):
    practitioner = await factory.create_practitioner(slug="anna", horizon_days=horizon_days)
    service = await factory.create_service(practitioner)
    await factory.create_hours(practitioner)
    days_query = {"service": str(service.id), "from": "2027-03-01", "to": last_date}

    assert read_initial_data(await site_http.get("/book/anna")) == {
        "slug": "anna",
        "profile": (await site_http.get("/public/anna")).json(),
        "first_days": (await site_http.get("/public/anna/days", params=days_query)).json(),
    }


async def test_practice_without_service_has_no_first_days(site_http, practitioner):
    assert read_initial_data(await site_http.get("/book/anna-moreau"))["first_days"] is None


async def test_user_text_stays_text(site_http, factory):
    await factory.create_practitioner(slug="anna", display_name=MARKUP, intro=MARKUP)

    response = await site_http.get("/book/anna")

    assert "<script>" not in response.text
    assert read_initial_data(response)["profile"]["intro"] == MARKUP


@pytest.mark.parametrize(
    ("accept_language", "language", "chunk_name"),
    [
        ("fr-CA,fr;q=0.9,en;q=0.8", "fr", "fr-5e6f.js"),
        ("en;q=0.5, ja, fr;q=0.8", "fr", "fr-5e6f.js"),
        ("ja", "en", "en-3c4d.js"),
        (";;q=x,", "en", "en-3c4d.js"),
    ],
)
async def test_only_visitor_language_is_preloaded(site_http, accept_language, language, chunk_name):
    response = await site_http.get("/booking/token", headers={"Accept-Language": accept_language})

    assert f'<html lang="{language}">' in response.text
    assert re.findall(r'/([^/]+)" as="script"', response.text) == [chunk_name]


@pytest.mark.parametrize(
    "url", ["/booking/token", "/booking/token/reschedule", "/reset-password/token"]
)
async def test_token_page_is_not_indexed_and_reads_no_data(site_http, url):
    response = await site_http.get(url)

    assert response.status_code == 200
    assert '<meta name="robots" content="noindex">' in response.text
    assert "initial-data" not in response.text


@pytest.mark.parametrize("url", ["/", "/book/nobody", "/book/%00", "/book/anna-moreau/other"])
async def test_unknown_link_gets_page_with_404(site_http, practitioner, url):
    response = await site_http.get(url)

    assert response.status_code == 404
    assert '<div id="root">' in response.text


async def test_page_is_served_without_database(create_site_http, database_url):
    response = await create_site_http(f"{database_url}_missing").get("/book/anna-moreau")

    assert response.status_code == 503
    assert '<div id="root">' in response.text


async def test_page_loads_nothing_from_another_origin(site_http, practitioner):
    response = await site_http.get("/book/anna-moreau")
    directives = [item.split() for item in response.headers["Content-Security-Policy"].split(";")]

    assert ["default-src", "'none'"] in directives
    assert ["script-src", "'self'"] in directives
    sources = {source for directive in directives for source in directive[1:]}
    assert sources == {"'none'", "'self'", "'unsafe-inline'"}


async def test_page_is_not_stored_and_sends_no_referrer(site_http):
    response = await site_http.get("/booking/token")

    assert response.headers["Cache-Control"] == "no-store"
    assert response.headers["Referrer-Policy"] == "no-referrer"


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
async def test_page_is_compressed_when_accepted(site_http, accepted, expected):
    response = await site_http.get("/booking/token", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected


async def test_api_without_site_directory_serves_no_page(http, practitioner):
    assert (await http.get("/book/anna-moreau")).json()["code"] == "not_found"


def test_site_directory_without_export_is_refused(database_url, tmp_path):
    with pytest.raises(ValidationError, match="npm run build:site"):
        build_settings(database_url, site_directory=tmp_path)

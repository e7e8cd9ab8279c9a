import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from calendula.practitioners.slugs import derive_slug
from tests.support.responses import read_error, read_field_errors


@pytest.mark.parametrize(
    ("display_name", "expected"),
    [
        ("Dr. Hélène D’Arcy", "dr-helene-d-arcy"),
        ("Jürgen Straße", "jurgen-strasse"),
        ("Li", "li-practice"),
        ("🌼", "practice"),
    ],
)
def test_a_slug_is_derived_from_the_name(display_name, expected):
    assert derive_slug(display_name) == expected


@given(st.text(max_size=100))
def test_any_name_gives_a_valid_slug_with_room_for_a_number(display_name):
    assert re.fullmatch(r"[a-z0-9-]{3,44}", derive_slug(display_name))


async def test_an_earlier_slug_still_leads_to_the_page(api, http):
    await api.patch("/practitioner", json={"slug": "osteo-lyon"})

    for slug in ("anna-moreau", "osteo-lyon"):
        assert (await http.get(f"/public/{slug}")).json()["slug"] == "osteo-lyon"


async def test_a_practitioner_can_return_to_an_earlier_slug(api):
    await api.patch("/practitioner", json={"slug": "osteo-lyon"})

    response = await api.patch("/practitioner", json={"slug": "anna-moreau"})

    assert response.json()["booking_url"] == "https://calendula.example/book/anna-moreau"


@pytest.mark.parametrize("slug", ["anna-moreau", "osteo-lyon"])
async def test_another_practitioners_current_and_earlier_slugs_are_taken(api, factory, slug):
    await api.patch("/practitioner", json={"slug": "osteo-lyon"})
    other_headers = await factory.create_headers(await factory.create_practitioner())

    response = await api.patch("/practitioner", json={"slug": slug}, headers=other_headers)

    assert read_error(response) == (409, "slug_taken")


@pytest.mark.parametrize("slug", ["ab", "a" * 51, "Anna", "anna moreau", "léa", "anna\n"])
async def test_an_invalid_slug_is_refused(api, slug):
    response = await api.patch("/practitioner", json={"slug": slug})

    assert read_field_errors(response) == {"slug": "invalid_slug"}

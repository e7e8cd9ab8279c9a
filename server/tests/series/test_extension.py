from uuid import uuid4

import pytest

from tests.support.responses import read_error, read_json


@pytest.fixture
def extend(api):
    async def post(series, path="extension", **fields):
        return await api.post(f"/series/{series['id']}/{path}", json={"count": 1, **fields})

    return post


@pytest.fixture
def list_offers(api):
    async def get():
        return [item["needs_extension"] for item in read_json(await api.get("/series"))]

    return get


async def test_extension_keeps_the_wall_clock_time_across_dst(
    post_series, extend, list_occurrences
):
    series = read_json(await post_series(count=1))

    await extend(series)

    assert await list_occurrences(series) == ["2027-10-25T07:00:00Z", "2027-11-01T08:00:00Z"]


async def test_preview_starts_after_a_skipped_last_date(post_series, extend):
    series = read_json(await post_series(skipped_dates=["2027-11-08"]))

    preview = read_json(await extend(series, "extension/preview", count=None, until="2027-11-22"))

    assert [item["date"] for item in preview] == ["2027-11-15", "2027-11-22"]


@pytest.mark.parametrize(
    ("scope", "expected_start"),
    [("this", "2027-11-15T08:00:00Z"), ("following", "2027-11-16T13:00:00Z")],
)
async def test_extension_follows_only_a_move_of_the_following(
    series, patch_occurrence, extend, list_occurrences, scope, expected_start
):
    await patch_occurrence(series, 2, starts_at="2027-11-09T13:00:00Z", scope=scope)

    await extend(series)

    assert (await list_occurrences(series))[-1] == expected_start


async def test_lapsed_series_resumes_after_today(series, extend, list_occurrences, clock):
    clock.set("2027-12-01T10:00Z")

    await extend(series)

    assert (await list_occurrences(series))[3:] == ["2027-12-06T08:00:00Z"]


async def test_overlapping_extension_changes_nothing(series, extend, api, factory, practitioner):
    await factory.create_appointment(practitioner, starts_at="2027-11-15T08:00Z")

    assert read_error(await extend(series)) == (409, "overlap")
    assert read_json(await api.get(f"/series/{series['id']}")) == series


async def test_replayed_extension_has_one_effect(series, extend, read_queued_emails):
    body = {"id": str(uuid4()), "count": 3, "skipped_dates": ["2027-11-15"]}

    first = read_json(await extend(series, **body))

    assert read_json(await extend(series, **body)) == first
    assert len(first["appointments"]) == 5
    assert len(await read_queued_emails()) == 1


async def test_id_of_an_extension_does_not_collide_with_a_new_series(series, extend, post_series):
    request_id = str(uuid4())
    await extend(series, id=request_id)

    response = await post_series(id=request_id, starts_at="2027-10-26T07:00:00Z")

    assert response.status_code == 201


@pytest.mark.parametrize(("today", "expected"), [("2027-09-01", False), ("2027-09-02", True)])
async def test_offer_starts_two_weeks_before_the_next_date_enters_the_horizon(
    series, list_offers, clock, today, expected
):
    clock.set(f"{today}T10:00Z")

    assert await list_offers() == [expected]


async def test_declined_offer_stays_off_until_an_extension(series, api, extend, list_offers, clock):
    clock.set("2027-10-20T10:00Z")
    body = {"extension_declined": True, "expected": {"extension_declined": False}}

    for _ in range(2):
        read_json(await api.patch(f"/series/{series['id']}", json=body))
    assert await list_offers() == [False]

    await extend(series)
    assert await list_offers() == [True]


async def test_cancelling_the_following_ends_the_offer(
    series, patch_occurrence, list_offers, clock
):
    clock.set("2027-10-20T10:00Z")

    await patch_occurrence(series, 1, status="cancelled", scope="following")

    assert await list_offers() == [False]


async def test_finished_series_is_not_listed(series, list_offers, clock):
    clock.set("2027-11-09T10:00Z")

    assert await list_offers() == []

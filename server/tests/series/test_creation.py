from uuid import uuid4

import pytest
from sqlalchemy import select

from calendula.appointments.models import Appointment, AppointmentStatus
from calendula.series.models import Series
from tests.support.responses import read_error, read_field_errors, read_json

STARTS = ["2027-10-25T07:00:00Z", "2027-11-01T08:00:00Z", "2027-11-08T08:00:00Z"]


async def test_occurrences_keep_their_wall_clock_time_across_dst(series, list_occurrences):
    assert await list_occurrences(series) == STARTS


async def test_occurrence_is_an_ordinary_appointment(post_series, api):
    series = read_json(await post_series(notes="Door code 1234"))

    occurrence = read_json(await api.get(f"/appointments/{series['appointments'][1]['id']}"))

    assert (occurrence["series_id"], occurrence["price_cents"]) == (series["id"], 6000)
    assert (occurrence["ends_at"], occurrence["notes"]) == (
        "2027-11-01T09:00:00Z",
        "Door code 1234",
    )


async def test_until_includes_its_date(post_series, list_occurrences):
    series = read_json(await post_series(interval_weeks=2, count=None, until="2027-11-08"))

    assert await list_occurrences(series) == STARTS[::2]


async def test_52_occurrences_are_accepted(post_series):
    series = read_json(await post_series(count=None, until="2028-10-22"))

    assert len(series["appointments"]) == 52


@pytest.mark.parametrize(
    ("fields", "expected_fields"),
    [
        ({"count": 53}, {"count": "out_of_range"}),
        ({"count": None, "until": "2028-10-23"}, {"until": "range_too_long"}),
        ({"count": None, "until": "2027-10-24"}, {"until": "end_before_start"}),
        ({"count": None}, {"count": "required"}),
        ({"until": "2027-12-01"}, {"until": "invalid"}),
        ({"interval_weeks": 5}, {"interval_weeks": "out_of_range"}),
        ({"count": 1, "skipped_dates": ["2027-10-25"]}, {"skipped_dates": "too_long"}),
    ],
)
async def test_invalid_series_stores_nothing(post_series, factory, fields, expected_fields):
    assert read_field_errors(await post_series(**fields)) == expected_fields
    assert await factory.fetch_all(select(Series)) == []


async def test_preview_lists_the_conflicts_of_each_date(post_series, factory, practitioner):
    await factory.create_appointment(
        practitioner, starts_at=STARTS[0], status=AppointmentStatus.CANCELLED
    )
    await factory.create_appointment(practitioner, starts_at="2027-11-01T08:30Z")
    await factory.create_time_off(practitioner, "2027-11-05T00:00Z", "2027-11-12T00:00Z")

    preview = read_json(await post_series("/series/preview"))

    assert [
        (item["date"], len(item["appointments"]), len(item["time_off"])) for item in preview
    ] == [
        ("2027-10-25", 0, 0),
        ("2027-11-01", 1, 0),
        ("2027-11-08", 0, 1),
    ]


async def test_one_overlap_refuses_the_whole_series(post_series, factory, practitioner):
    await factory.create_appointment(practitioner, starts_at=STARTS[2])

    assert read_error(await post_series()) == (409, "overlap")
    assert len(await factory.fetch_all(select(Appointment))) == 1


@pytest.mark.parametrize(
    ("fields", "expected_starts"),
    [({"skipped_dates": ["2027-11-01"]}, STARTS[::2]), ({"allow_overlap": True}, STARTS)],
)
async def test_conflicting_date_can_be_skipped_or_kept(
    post_series, list_occurrences, factory, practitioner, fields, expected_starts
):
    await factory.create_appointment(practitioner, starts_at=STARTS[1])

    series = read_json(await post_series(**fields))

    assert await list_occurrences(series) == expected_starts


async def test_client_gets_one_email_with_every_date(post_series, read_queued_emails):
    await post_series()

    [email] = await read_queued_emails()
    assert (email.topic, len(email.occurrences)) == ("booked", 3)


async def test_notify_client_off_disables_every_reminder(series, list_occurrences):
    assert await list_occurrences(series, "reminder_enabled") == [False] * 3


async def test_cancel_link_cancels_one_date(
    post_series, http, read_queued_emails, list_occurrences
):
    series = read_json(await post_series())
    [email] = await read_queued_emails()

    await http.post(f"/cancel/{email.occurrences[1].cancel_token}")

    assert await list_occurrences(series, "status") == ["booked", "cancelled", "booked"]


async def test_replayed_create_has_one_effect(post_series, read_queued_emails, read_events):
    series_id = str(uuid4())
    first = read_json(await post_series(id=series_id))
    await read_events()

    assert read_json(await post_series(id=series_id)) == first
    assert len(await read_queued_emails()) == 1
    assert await read_events() == []


async def test_query_count_does_not_grow_with_occurrences(post_series, record_queries):
    with record_queries() as short_series_statements:
        read_json(await post_series(count=2))
    with record_queries() as long_series_statements:
        read_json(await post_series(count=52, starts_at="2027-10-26T07:00:00Z"))

    assert len(long_series_statements) == len(short_series_statements)

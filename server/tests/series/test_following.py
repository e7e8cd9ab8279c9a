import pytest

from tests.support.responses import read_error, read_json

FIRST, SECOND, THIRD = "2027-10-25T07:00:00Z", "2027-11-01T08:00:00Z", "2027-11-08T08:00:00Z"
MOVE_TO_TUESDAY = {"starts_at": "2027-10-26T14:00:00+02:00", "scope": "following"}
TUESDAYS = ["2027-10-26T12:00:00Z", "2027-11-02T13:00:00Z", "2027-11-09T13:00:00Z"]
CANCEL = {"status": "cancelled", "scope": "following"}


async def test_move_changes_only_this_occurrence_by_default(
    series, patch_occurrence, list_occurrences
):
    await patch_occurrence(series, 1, starts_at=TUESDAYS[1])

    assert await list_occurrences(series) == [FIRST, TUESDAYS[1], THIRD]


async def test_following_keep_the_new_wall_clock_time_across_dst(
    series, patch_occurrence, list_occurrences
):
    await patch_occurrence(series, 0, **MOVE_TO_TUESDAY)

    assert await list_occurrences(series) == TUESDAYS


async def test_move_by_one_week_across_dst_overlaps_no_own_occurrence(
    series, patch_occurrence, list_occurrences
):
    await patch_occurrence(series, 0, starts_at=SECOND, scope="following")

    assert await list_occurrences(series) == [SECOND, THIRD, "2027-11-15T08:00:00Z"]


async def test_earlier_occurrences_stay(series, patch_occurrence, list_occurrences):
    await patch_occurrence(series, 1, starts_at=TUESDAYS[1], scope="following")

    assert await list_occurrences(series) == [FIRST, *TUESDAYS[1:]]


async def test_skipped_and_cancelled_dates_stay_free(
    post_series, patch_occurrence, list_occurrences
):
    series = read_json(await post_series(count=4, skipped_dates=["2027-11-01"]))
    await patch_occurrence(series, 1, status="cancelled")

    await patch_occurrence(series, 0, **MOVE_TO_TUESDAY)

    assert await list_occurrences(series) == [TUESDAYS[0], THIRD, "2027-11-16T13:00:00Z"]


async def test_occurrence_moved_on_its_own_rejoins_the_pattern(
    series, patch_occurrence, list_occurrences
):
    await patch_occurrence(series, 1, starts_at="2027-11-05T16:00:00Z")

    await patch_occurrence(series, 0, **MOVE_TO_TUESDAY)

    assert await list_occurrences(series) == TUESDAYS


async def test_occurrence_given_to_another_client_leaves_the_series(
    series, patch_occurrence, list_occurrences, factory, practitioner
):
    other_client = await factory.create_client(practitioner)

    await patch_occurrence(series, 1, client_id=str(other_client.id))

    assert await list_occurrences(series) == [FIRST, THIRD]


async def test_overlap_of_a_following_occurrence_changes_nothing(
    series, patch_occurrence, list_occurrences, factory, practitioner
):
    await factory.create_appointment(practitioner, starts_at=TUESDAYS[2])

    response = await patch_occurrence(series, 0, **MOVE_TO_TUESDAY)

    assert read_error(response) == (409, "overlap")
    assert await list_occurrences(series) == [FIRST, SECOND, THIRD]


async def test_move_from_a_missed_occurrence_checks_the_following_for_overlaps(
    series, patch_occurrence, factory, practitioner, clock
):
    clock.set("2027-10-27T10:00Z")
    await patch_occurrence(series, 0, status="no_show")
    await factory.create_appointment(practitioner, starts_at=TUESDAYS[2])

    assert read_error(await patch_occurrence(series, 0, **MOVE_TO_TUESDAY)) == (409, "overlap")


async def test_cancellation_covers_this_and_following(series, patch_occurrence, list_occurrences):
    await patch_occurrence(series, 1, **CANCEL, cancel_reason="Moved away")

    assert await list_occurrences(series, "status") == ["booked", "cancelled", "cancelled"]
    assert await list_occurrences(series, "cancel_reason") == [None, "Moved away", "Moved away"]


async def test_scope_does_not_spread_notes(series, patch_occurrence, list_occurrences):
    await patch_occurrence(series, 0, notes="Left knee", scope="following")

    assert await list_occurrences(series, "notes") == ["Left knee", None, None]


@pytest.mark.parametrize(
    ("body", "expected_topic"), [(MOVE_TO_TUESDAY, "moved"), (CANCEL, "cancelled")]
)
async def test_replayed_change_sends_one_email_with_every_date(
    series, patch_occurrence, read_queued_emails, body, expected_topic
):
    for _ in range(2):
        read_json(await patch_occurrence(series, 0, **body))

    [email] = await read_queued_emails()
    assert email.topic == expected_topic
    assert [occurrence.sequence for occurrence in email.occurrences] == [1, 1, 1]


async def test_scope_is_ignored_outside_a_series(api, factory, practitioner):
    appointment = await factory.create_appointment(practitioner)

    response = await api.patch(f"/appointments/{appointment.id}", json=CANCEL)

    assert read_json(response)["status"] == "cancelled"

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from calendula.availability.intervals import Interval
from calendula.series.recurrence import Recurrence

HOUR = timedelta(hours=1)


def build_recurrence(anchor_start, interval_weeks=1, anchor_index=0):
    starts_at = datetime.fromisoformat(anchor_start)
    anchor = Interval(starts_at, starts_at + HOUR)
    return Recurrence(anchor, anchor_index, interval_weeks, ZoneInfo("Europe/Paris"))


def list_starts(recurrence, indexes):
    return [f"{recurrence.get_occurrence(index).starts_at:%Y-%m-%dT%H:%MZ}" for index in indexes]


def test_occurrences_keep_their_wall_clock_time_across_dst():
    recurrence = build_recurrence("2027-10-25T07:00Z")

    assert list_starts(recurrence, [0, 1]) == ["2027-10-25T07:00Z", "2027-11-01T08:00Z"]


def test_occurrence_in_a_dst_gap_does_not_shift_later_ones():
    recurrence = build_recurrence("2027-03-21T01:30Z")

    assert list_starts(recurrence, [1, 2]) == ["2027-03-28T01:30Z", "2027-04-04T00:30Z"]


def test_anchor_in_the_second_pass_of_a_dst_fold_keeps_its_instant():
    assert list_starts(build_recurrence("2027-10-31T01:30Z"), [0]) == ["2027-10-31T01:30Z"]


def test_duration_is_elapsed_time_across_dst():
    occurrence = build_recurrence("2027-10-24T00:30Z").get_occurrence(1)

    assert occurrence.ends_at - occurrence.starts_at == HOUR


def test_dates_count_from_the_anchor_index():
    recurrence = build_recurrence("2027-02-01T08:00Z", interval_weeks=2, anchor_index=3)

    assert recurrence.get_date(5) == date(2027, 3, 1)


@pytest.mark.parametrize(
    ("until", "expected_count"),
    [("2026-12-01", 0), ("2027-01-31", 0), ("2027-02-01", 1), ("2027-02-28", 2), ("2027-03-01", 3)],
)
def test_until_is_inclusive(until, expected_count):
    recurrence = build_recurrence("2027-02-01T08:00Z", interval_weeks=2)

    assert recurrence.count_occurrences(0, date.fromisoformat(until)) == expected_count

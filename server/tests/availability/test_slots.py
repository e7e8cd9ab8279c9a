import json
from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest

from calendula.availability.intervals import Interval
from calendula.availability.slots import (
    BookingWindow,
    Schedule,
    is_slot_available,
    is_slot_taken,
    list_slots,
)
from calendula.availability.wall_clock import TimeRange

CASES = json.loads((Path(__file__).parent / "fixtures" / "slots.json").read_text())
PARIS = ZoneInfo("Europe/Paris")
MONDAY = date(2027, 2, 1)
HOUR = timedelta(hours=1)
BUFFER = timedelta(minutes=15)


def parse_instant(text):
    return datetime.fromisoformat(text).astimezone(UTC)


def parse_ranges(*texts):
    return [TimeRange(*map(time.fromisoformat, text.split("-"))) for text in texts]


def parse_monday_interval(text):
    return Interval(*(parse_instant(f"{MONDAY}T{bound}+01:00") for bound in text.split("-")))


def build_schedule(monday_hours="09:00-12:30", **overrides):
    schedule = Schedule(
        timezone=PARIS,
        window=BookingWindow.from_settings(parse_instant("2027-01-20T12:00Z"), PARIS, 120, 365),
        weekly_hours={0: parse_ranges(monday_hours)},
        extra_hours={},
        time_off=[],
        appointments=[],
        buffer=timedelta(),
    )
    return replace(schedule, **overrides)


def list_local_slots(schedule, day=MONDAY):
    return [f"{slot.astimezone(PARIS):%H:%M}" for slot in list_slots(schedule, day, HOUR)]


@pytest.mark.parametrize("busy_field", ["appointments", "time_off"])
@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_slot_case(case, busy_field):
    day = date.fromisoformat(case["date"])
    timezone = ZoneInfo(case["timezone"])
    schedule = build_schedule(
        timezone=timezone,
        window=BookingWindow.from_settings(
            parse_instant(case["now"]), timezone, case["min_notice_min"], case["horizon_days"]
        ),
        weekly_hours={day.weekday(): parse_ranges(*case["ranges"])},
        **{busy_field: [Interval(*map(parse_instant, bounds)) for bounds in case["busy"]]},
    )

    slots = list_slots(schedule, day, timedelta(minutes=case["duration_min"]))

    assert slots == [parse_instant(slot) for slot in case["expected_slots"]]


def test_slots_step_by_duration_plus_buffer_and_the_last_buffer_passes_closing_time():
    assert list_local_slots(build_schedule(buffer=BUFFER)) == ["09:00", "10:15", "11:30"]


def test_buffer_is_kept_on_both_sides_of_an_appointment():
    schedule = build_schedule(buffer=BUFFER, appointments=[parse_monday_interval("10:00-11:00")])

    assert list_local_slots(schedule) == ["11:15"]


def test_time_off_has_no_buffer():
    schedule = build_schedule(buffer=BUFFER, time_off=[parse_monday_interval("10:00-11:00")])

    assert list_local_slots(schedule) == ["09:00", "11:00"]


def test_extra_hours_merge_with_weekly_hours():
    schedule = build_schedule("09:00-09:30", extra_hours={MONDAY: parse_ranges("09:30-11:00")})

    assert list_local_slots(schedule) == ["09:00", "10:00"]


def test_no_slot_crosses_midnight():
    weekly_hours = {0: parse_ranges("23:30-00:00"), 1: parse_ranges("00:00-02:00")}
    schedule = build_schedule(weekly_hours=weekly_hours)
    starts_at = parse_instant("2027-02-01T23:30+01:00")

    assert list_local_slots(schedule) == []
    assert not is_slot_available(schedule, Interval(starts_at, starts_at + HOUR))


def test_bound_in_a_dst_gap_uses_the_offset_before_the_gap():
    schedule = build_schedule(weekly_hours={6: parse_ranges("02:30-04:30")})

    assert list_local_slots(schedule, date(2027, 3, 28)) == ["03:30"]


def test_bound_in_a_dst_fold_uses_its_first_occurrence():
    schedule = build_schedule(weekly_hours={6: parse_ranges("01:30-02:30")})

    assert list_slots(schedule, date(2027, 10, 31), HOUR) == [parse_instant("2027-10-30T23:30Z")]


def test_quarter_hour_between_offered_slots_is_available():
    assert is_slot_available(build_schedule(), parse_monday_interval("09:15-10:15"))


@pytest.mark.parametrize("slot", ["09:10-10:10", "08:45-09:45", "11:45-12:45"])
def test_unaligned_or_partly_closed_slot_is_unavailable(slot):
    assert not is_slot_available(build_schedule(), parse_monday_interval(slot))


@pytest.mark.parametrize(
    ("slot", "expected"), [("09:00-10:00", True), ("11:00-12:00", True), ("11:15-12:15", False)]
)
def test_slot_is_taken_within_the_buffer_of_an_appointment(slot, expected):
    schedule = build_schedule(buffer=BUFFER, appointments=[parse_monday_interval("10:00-11:00")])

    assert is_slot_taken(schedule, parse_monday_interval(slot)) is expected

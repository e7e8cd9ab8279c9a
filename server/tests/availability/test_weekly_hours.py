import pytest

from tests.support.responses import read_field_errors, read_json


def build_range(weekday=0, start_time="09:00", end_time="12:00"):
    return {"weekday": weekday, "start_time": start_time, "end_time": end_time}


async def test_put_replaces_the_whole_week_and_get_sorts_it(api, factory, practitioner):
    await factory.create_hours(practitioner)
    hours = [build_range(0), build_range(0, "12:00", "00:00"), build_range(6)]

    await api.put("/availability", json=hours[::-1])

    assert read_json(await api.get("/availability")) == hours


async def test_an_empty_week_is_accepted(api, factory, practitioner):
    await factory.create_hours(practitioner)

    assert read_json(await api.put("/availability", json=[])) == []


async def test_put_leaves_other_practitioners_hours(api, factory):
    other = await factory.create_practitioner()
    await factory.create_hours(other, weekdays=[0])

    await api.put("/availability", json=[])

    response = await api.get("/availability", headers=await factory.create_headers(other))
    assert read_json(response) == [build_range()]


async def test_put_publishes_a_data_change(api, read_events):
    await api.put("/availability", json=[build_range()])

    assert [event["resource"] for event in await read_events()] == ["availability"]


@pytest.mark.parametrize(
    ("hours", "expected_fields"),
    [
        ([build_range(end_time="08:00")], {"0.end_time": "end_before_start"}),
        ([build_range(end_time="09:00")], {"0.end_time": "end_before_start"}),
        ([build_range(), build_range(0, "11:00", "14:00")], {"1.start_time": "overlapping_ranges"}),
        ([build_range(0, "08:00", "00:00"), build_range()], {"1.start_time": "overlapping_ranges"}),
        ([build_range(weekday=7)], {"0.weekday": "out_of_range"}),
        ([build_range(end_time="24:00")], {"0.end_time": "invalid"}),
    ],
)
async def test_invalid_hours_are_refused_at_their_field(api, hours, expected_fields):
    assert read_field_errors(await api.put("/availability", json=hours)) == expected_fields

from datetime import UTC, datetime

from calendula.availability.intervals import Interval, merge_intervals, subtract_intervals


def build_interval(start_hour, end_hour):
    return Interval(
        datetime(2027, 2, 1, start_hour, tzinfo=UTC), datetime(2027, 2, 1, end_hour, tzinfo=UTC)
    )


def test_touching_intervals_do_not_overlap():
    assert not build_interval(9, 10).overlaps(build_interval(10, 11))


def test_merge_joins_touching_and_nested_intervals():
    intervals = [build_interval(12, 13), build_interval(9, 12), build_interval(10, 11)]

    assert merge_intervals(intervals) == [build_interval(9, 13)]


def test_merge_drops_empty_and_inverted_intervals():
    assert merge_intervals([build_interval(9, 9), build_interval(11, 10)]) == []


def test_subtract_keeps_the_gaps_between_excluded_intervals():
    excluded = [build_interval(6, 7), build_interval(8, 10), build_interval(12, 13)]

    remaining = subtract_intervals(build_interval(9, 17), excluded)

    assert remaining == [build_interval(10, 12), build_interval(13, 17)]

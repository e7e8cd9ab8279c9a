"""Arithmetic on half-open time intervals."""

from bisect import bisect_right
from collections.abc import Iterable, Sequence
from datetime import datetime
from operator import attrgetter
from typing import NamedTuple, Protocol


class HasBounds(Protocol):
    @property
    def starts_at(self) -> datetime: ...

    @property
    def ends_at(self) -> datetime: ...


class Interval(NamedTuple):
    """The half-open range [starts_at, ends_at).

    Aware bounds must be in UTC: Python adds and compares wall-clock values within one zone.
    """

    starts_at: datetime
    ends_at: datetime

    def overlaps(self, other: HasBounds) -> bool:
        return self.starts_at < other.ends_at and other.starts_at < self.ends_at

    def contains(self, other: HasBounds) -> bool:
        return self.starts_at <= other.starts_at and other.ends_at <= self.ends_at


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    """Return the union of `intervals` as sorted, non-empty intervals that do not touch."""
    merged: list[Interval] = []
    for interval in sorted(intervals):
        if interval.ends_at <= interval.starts_at:
            continue
        if not merged or interval.starts_at > merged[-1].ends_at:
            merged.append(interval)
        elif interval.ends_at > merged[-1].ends_at:
            merged[-1] = Interval(merged[-1].starts_at, interval.ends_at)
    return merged


def subtract_intervals(interval: Interval, excluded: Sequence[Interval]) -> list[Interval]:
    """Return the parts of `interval` outside `excluded`, a result of `merge_intervals`."""
    remaining: list[Interval] = []
    starts_at = interval.starts_at
    index = bisect_right(excluded, starts_at, key=attrgetter("ends_at"))
    while index < len(excluded) and excluded[index].starts_at < interval.ends_at:
        if excluded[index].starts_at > starts_at:
            remaining.append(Interval(starts_at, excluded[index].starts_at))
        starts_at = excluded[index].ends_at
        index += 1
    if starts_at < interval.ends_at:
        remaining.append(Interval(starts_at, interval.ends_at))
    return remaining

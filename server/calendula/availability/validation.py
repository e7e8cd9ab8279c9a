from datetime import timedelta

from calendula.availability.intervals import Interval
from calendula.errors import FieldCode, InvalidFieldsError


def validate_interval(
    interval: Interval, max_duration: timedelta = timedelta.max, *, field_name: str = "ends_at"
) -> None:
    """Raise 422 on `field_name` if `interval` is empty or longer than `max_duration`."""
    if interval.ends_at <= interval.starts_at:
        raise InvalidFieldsError({field_name: FieldCode.END_BEFORE_START})
    if interval.ends_at - interval.starts_at > max_duration:
        raise InvalidFieldsError({field_name: FieldCode.RANGE_TOO_LONG})

from datetime import UTC, datetime, timedelta

# Monday 1 March 2027, 08:00 in Paris.
DEFAULT_NOW = datetime(2027, 3, 1, 7, 0, tzinfo=UTC)


class FakeClock:
    def __init__(self, now=DEFAULT_NOW):
        self.now = now

    def __call__(self):
        return self.now

    def set(self, instant):
        """Set the time to an aware datetime or an ISO 8601 string."""
        self.now = parse_instant(instant)

    def advance(self, **duration):
        self.now += timedelta(**duration)


def parse_instant(instant):
    parsed = datetime.fromisoformat(instant) if isinstance(instant, str) else instant
    return parsed.astimezone(UTC)

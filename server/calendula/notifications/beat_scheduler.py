from typing import Any

from celery.beat import ScheduleEntry, Scheduler, SchedulingError
from kombu import Producer
from typing_extensions import override


class ReconnectingScheduler(Scheduler):
    """Discards its broker connection after a failed publish.

    Celery's scheduler keeps the closed channel after an outage, and never publishes again. Like
    its base class, this one keeps no state file, which a schedule of intervals does not need.
    """

    @override
    def apply_async(
        self,
        entry: ScheduleEntry,
        producer: Producer | None = None,
        advance: bool = True,
        **kwargs: Any,
    ) -> Any:
        try:
            return super().apply_async(entry, producer, advance, **kwargs)
        except SchedulingError:
            self.close()
            raise

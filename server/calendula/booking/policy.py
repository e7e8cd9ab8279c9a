"""What a client may still do with a booking."""

from datetime import datetime, timedelta

from calendula.appointments.models import AppointmentStatus
from calendula.booking.queries import Booking
from calendula.errors import ConflictError, ErrorCode


class BookingClosedError(ConflictError):
    """Also the answer to a blocked client, who must not be able to tell the difference."""

    def __init__(self) -> None:
        super().__init__(ErrorCode.BOOKING_CLOSED, "Online booking is closed.")


def get_cancel_deadline(booking: Booking) -> datetime:
    return booking.appointment.starts_at - timedelta(hours=booking.practitioner.cancel_cutoff_h)


def can_cancel(booking: Booking, now: datetime) -> bool:
    is_booked = booking.appointment.status == AppointmentStatus.BOOKED
    return is_booked and now <= get_cancel_deadline(booking)


def is_open_to_client(booking: Booking) -> bool:
    return booking.practitioner.booking_enabled and not booking.client.booking_blocked


def can_reschedule(booking: Booking, now: datetime) -> bool:
    is_service_bookable = booking.service.online_bookable and not booking.service.archived
    return can_cancel(booking, now) and is_open_to_client(booking) and is_service_bookable


def require_cancellable(booking: Booking, now: datetime) -> None:
    if not can_cancel(booking, now):
        raise ConflictError(
            ErrorCode.CANCEL_CUTOFF_PASSED, "The appointment starts within cancel_cutoff_h."
        )


def require_reschedulable(booking: Booking, now: datetime) -> None:
    if booking.appointment.status == AppointmentStatus.CANCELLED:
        raise ConflictError(ErrorCode.INVALID_TRANSITION, "Status cancelled is final.")
    require_cancellable(booking, now)
    if not can_reschedule(booking, now):
        raise BookingClosedError

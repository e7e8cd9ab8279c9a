from calendula.config import Settings
from calendula.notifications.push import PushSender
from calendula.practitioners.links import build_booking_url, build_calendar_feed_url
from calendula.practitioners.models import Practitioner
from calendula.practitioners.schemas import PractitionerResponse, StoredPractitioner


def build_practitioner_response(
    practitioner: Practitioner, settings: Settings, push_sender: PushSender | None
) -> PractitionerResponse:
    return PractitionerResponse(
        **dict(StoredPractitioner.model_validate(practitioner)),
        booking_url=build_booking_url(settings.public_url, practitioner.slug),
        calendar_feed_url=build_calendar_feed_url(settings, practitioner),
        push_available=push_sender is not None,
    )

from calendula.config import Settings
from calendula.practitioners.models import Practitioner


def build_booking_url(public_url: str, slug: str) -> str:
    return f"{public_url}/book/{slug}"


def build_calendar_feed_url(settings: Settings, practitioner: Practitioner) -> str | None:
    if practitioner.calendar_feed_token is None:
        return None
    origin = settings.api_url or settings.public_url
    return f"{origin}/feeds/{practitioner.calendar_feed_token}.ics"

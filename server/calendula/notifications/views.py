"""The translated, formatted values that `email.html` and `email.txt` lay out."""

from collections.abc import Sequence
from dataclasses import dataclass

from calendula.localization.catalogs import translate
from calendula.localization.language import Language
from calendula.notifications.contents import PasswordResetContent
from calendula.notifications.ics import CalendarEvent
from calendula.templating import Detail


@dataclass(frozen=True)
class Letterhead:
    name: str
    contact_lines: Sequence[str] = ()

    @property
    def initials(self) -> str:
        letters = [word[0].upper() for word in self.name.split() if word[0].isalnum()]
        return "".join(letters[:1] + letters[1:][-1:])


PRODUCT_LETTERHEAD = Letterhead("Calendula")


@dataclass(frozen=True)
class DateRow:
    date: str
    time: str
    url: str | None = None


@dataclass(frozen=True)
class Action:
    label: str
    url: str


@dataclass(frozen=True)
class EmailView:
    language: Language
    letterhead: Letterhead
    subject: str
    title: str
    lead: str
    notes: Sequence[str]
    action: Action | None = None
    dates: Sequence[DateRow] = ()
    timezone: str | None = None
    details: Sequence[Detail] = ()
    is_cancelled: bool = False
    calendar_events: Sequence[CalendarEvent] = ()


def build_password_reset_view(content: PasswordResetContent, public_url: str) -> EmailView:
    language = content.language
    return EmailView(
        language=language,
        letterhead=PRODUCT_LETTERHEAD,
        subject=translate(language, "password_reset.subject"),
        title=translate(language, "password_reset.title"),
        lead=translate(language, "password_reset.lead"),
        action=Action(
            translate(language, "password_reset.action"),
            f"{public_url}/reset-password/{content.token}",
        ),
        notes=[translate(language, "password_reset.ignore")],
    )

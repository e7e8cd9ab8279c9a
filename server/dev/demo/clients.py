from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from slugify import slugify

from calendula.clients.models import Client
from dev.demo import content


def build_clients(practitioner_id: UUID, now: datetime, random: Random) -> dict[str, Client]:
    """Return the demo clients by full name. Their phone numbers are reserved for fiction."""
    names = dict.fromkeys(
        [
            *(name for _, name, _ in content.TODAY_APPOINTMENTS),
            *content.INFANTS,
            *content.ATHLETES,
            *content.REGULARS,
            *content.NEW_CLIENTS,
            content.ARCHIVED_CLIENT,
        ]
    )
    clients = {}
    for name in names:
        first_name, last_name = name.split(" ", 1)
        has_email = name not in content.CLIENTS_WITHOUT_EMAIL
        age_days = (
            random.randint(200, 330) if name in content.INFANTS else random.randint(8000, 24000)
        )
        clients[name] = Client(
            id=uuid4(),
            practitioner_id=practitioner_id,
            first_name=first_name,
            last_name=last_name,
            email=f"{slugify(name, separator='.')}@example.com" if has_email else None,
            phone=f"+3363998{random.randrange(10_000):04}",
            birth_date=now.date() - timedelta(days=age_days),
            notes=content.CLIENT_NOTES.get(name, ""),
            archived=name == content.ARCHIVED_CLIENT,
            created_at=now - timedelta(days=195),
        )
    return clients

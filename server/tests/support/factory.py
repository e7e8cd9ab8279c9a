from datetime import UTC, datetime, time, timedelta
from functools import cache
from uuid import uuid4

from argon2 import PasswordHasher
from argon2.profiles import CHEAPEST

from calendula.appointments.models import Appointment
from calendula.auth.access_tokens import AccessClaims, encode_access_token
from calendula.auth.models import Account, AuthSession
from calendula.availability.models import AvailabilityRule, TimeOff
from calendula.clients.models import Client
from calendula.localization.language import Language
from calendula.payments.models import Payment, PaymentMethod, PaymentStatus
from calendula.practitioners.models import Practitioner, Profession, ReservedSlug
from calendula.services.models import Service
from tests.support.clock import parse_instant

PASSWORD = "correct horse battery"
DISTANT_FUTURE = datetime(2100, 1, 1, tzinfo=UTC)


@cache
def _hash_default_password():
    return PasswordHasher.from_parameters(CHEAPEST).hash(PASSWORD)


class Factory:
    """Commits rows directly. Keyword arguments override the default column values."""

    def __init__(self, session_factory, settings, clock):
        self.session_factory = session_factory
        self.settings = settings
        self.clock = clock

    async def save(self, record):
        """Insert a new record, or write the changed attributes of a stored one."""
        async with self.session_factory.begin() as session:
            session.add(record)
        return record

    async def reload(self, record):
        async with self.session_factory() as session:
            return await session.get(type(record), record.id)

    async def fetch_all(self, query):
        async with self.session_factory() as session:
            return list(await session.scalars(query))

    async def create_account(self, email=None):
        return await self.save(
            Account(
                email=email or f"{uuid4().hex}@example.com",
                password_hash=_hash_default_password(),
                created_at=self.clock(),
            )
        )

    async def create_headers(self, owner):
        """Sign in an account or a practitioner, with a token that outlasts clock changes."""
        auth_session = await self.save(AuthSession(account_id=owner.id, expires_at=DISTANT_FUTURE))
        claims = AccessClaims(owner.id, auth_session.id, uuid4(), DISTANT_FUTURE)
        access_token = encode_access_token(claims, self.settings.jwt_secret)
        return build_auth_headers({"access_token": access_token})

    async def create_practitioner(self, email=None, **fields):
        defaults = {
            "account": await self.create_account(email),
            "display_name": "Anna Moreau",
            "profession": Profession.OSTEOPATHY,
            "slug": f"practice-{uuid4().hex}",
            "timezone": "Europe/Paris",
            "currency": "EUR",
            "language": Language.EN,
            "country": "FR",
            "created_at": self.clock(),
        }
        practitioner = await self.save(Practitioner(**defaults | fields))
        await self.save(ReservedSlug(slug=practitioner.slug, practitioner_id=practitioner.id))
        return practitioner

    async def create_service(self, practitioner, **fields):
        defaults = {
            "name": "Consultation",
            "duration_min": 60,
            "price_cents": 6000,
            "colour": "#E8833A",
            "created_at": self.clock(),
        }
        return await self.save(Service(practitioner_id=practitioner.id, **defaults | fields))

    async def create_hours(self, practitioner, weekdays=range(7), start="09:00", end="12:00"):
        for weekday in weekdays:
            await self.save(
                AvailabilityRule(
                    practitioner_id=practitioner.id,
                    weekday=weekday,
                    start_time=time.fromisoformat(start),
                    end_time=time.fromisoformat(end),
                )
            )

    async def create_time_off(self, practitioner, starts_at, ends_at, **fields):
        return await self.save(
            TimeOff(
                practitioner_id=practitioner.id,
                starts_at=parse_instant(starts_at),
                ends_at=parse_instant(ends_at),
                **fields,
            )
        )

    async def create_client(self, practitioner, **fields):
        defaults = {
            "first_name": "Camille",
            "last_name": "Durand",
            "email": f"{uuid4().hex}@example.com",
            "created_at": self.clock(),
        }
        return await self.save(Client(practitioner_id=practitioner.id, **defaults | fields))

    async def create_appointment(
        self, practitioner, *, client=None, service=None, starts_at=None, ends_at=None, **fields
    ):
        """By default: a new client and service, a week after the clock's time."""
        client = client or await self.create_client(practitioner)
        service = service or await self.create_service(practitioner)
        starts_at = parse_instant(starts_at or self.clock() + timedelta(days=7))
        defaults = {
            "client_id": client.id,
            "service_id": service.id,
            "starts_at": starts_at,
            "ends_at": parse_instant(
                ends_at or starts_at + timedelta(minutes=service.duration_min)
            ),
            "price_cents": service.price_cents,
            "currency": practitioner.currency,
            "scheduled_at": self.clock(),
            "created_at": self.clock(),
            "updated_at": self.clock(),
        }
        return await self.save(Appointment(practitioner_id=practitioner.id, **defaults | fields))

    async def create_payment(self, appointment, **fields):
        """By default: the full price in cash, approved, without a receipt."""
        defaults = {
            "practitioner_id": appointment.practitioner_id,
            "appointment_id": appointment.id,
            "client_id": appointment.client_id,
            "amount_cents": appointment.price_cents,
            "currency": appointment.currency,
            "method": PaymentMethod.CASH,
            "status": PaymentStatus.APPROVED,
            "paid_at": self.clock(),
            "created_at": self.clock(),
        }
        return await self.save(Payment(**defaults | fields))


def build_auth_headers(tokens):
    return {"Authorization": f"Bearer {tokens['access_token']}"}

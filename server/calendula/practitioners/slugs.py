"""The slugs of booking links."""

from itertools import count
from uuid import UUID

from slugify import slugify
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.errors import ConflictError, ErrorCode, NotFoundError
from calendula.locks import acquire_lock
from calendula.practitioners.models import Practitioner, ReservedSlug

MIN_SLUG_LENGTH = 3
MAX_SLUG_LENGTH = 50

_MAX_SUFFIX_LENGTH = 6
_LOCK_NAME = "slugs"


def derive_slug(display_name: str) -> str:
    # iOS types a typographic apostrophe, which must give the same slug as a straight one.
    slug = slugify(display_name.replace("’", "'"), max_length=MAX_SLUG_LENGTH - _MAX_SUFFIX_LENGTH)
    return slug if len(slug) >= MIN_SLUG_LENGTH else slugify(f"{slug} practice")


async def find_available_slug(session: AsyncSession, display_name: str) -> str:
    """Return the name's slug, numbered if it is taken. It stays free until the transaction ends."""
    await acquire_lock(session, _LOCK_NAME)
    base = derive_slug(display_name)
    reserved = set(
        await session.scalars(select(ReservedSlug.slug).where(ReservedSlug.slug.startswith(base)))
    )
    candidates = (base if number == 1 else f"{base}-{number}" for number in count(1))
    return next(slug for slug in candidates if slug not in reserved)


async def reserve_slug(session: AsyncSession, practitioner_id: UUID, slug: str) -> None:
    await acquire_lock(session, _LOCK_NAME)
    reservation = await session.get(ReservedSlug, slug)
    if reservation is None:
        session.add(ReservedSlug(slug=slug, practitioner_id=practitioner_id))
    elif reservation.practitioner_id != practitioner_id:
        raise ConflictError(ErrorCode.SLUG_TAKEN, "The slug belongs to another practitioner.")


async def get_practitioner_by_slug(session: AsyncSession, slug: str) -> Practitioner:
    """Load the owner of a current or earlier slug, in any letter case."""
    practitioner = await session.scalar(
        select(Practitioner).join(ReservedSlug).where(ReservedSlug.slug == slug.lower())
    )
    if practitioner is None:
        raise NotFoundError("Practitioner")
    return practitioner

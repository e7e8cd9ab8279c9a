from datetime import date, datetime
from http import HTTPStatus
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter

from calendula.auth.dependencies import CurrentPractitioner
from calendula.availability.wall_clock import get_local_date
from calendula.clients.deletion import erase_client
from calendula.clients.email_change import revoke_previous_address
from calendula.clients.lookup import get_active_client
from calendula.clients.models import Client
from calendula.clients.schemas import ClientCreate, ClientPage, ClientResponse, ClientUpdate
from calendula.clients.summaries import load_client_page, load_client_response
from calendula.dependencies import DatabaseSession, Now
from calendula.errors import FieldCode, InvalidFieldsError
from calendula.events.publishing import publish_data_change
from calendula.events.schemas import Resource
from calendula.locks import lock_schedule
from calendula.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from calendula.practitioners.models import Practitioner
from calendula.records import find_replayed_record
from calendula.updates import apply_changes, get_changed_fields

router = APIRouter(prefix="/clients", tags=["clients"])


def check_birth_date(birth_date: date | None, practitioner: Practitioner, now: datetime) -> None:
    if birth_date and birth_date > get_local_date(now, ZoneInfo(practitioner.timezone)):
        raise InvalidFieldsError({"birth_date": FieldCode.FUTURE_DATE})


@router.get("")
async def list_clients(
    practitioner: CurrentPractitioner,
    session: DatabaseSession,
    now: Now,
    limit: PageSize = DEFAULT_PAGE_SIZE,
    cursor: Cursor = None,
) -> ClientPage:
    """List the clients, archived ones included, oldest first."""
    return await load_client_page(session, practitioner, now, limit, cursor)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_client(
    body: ClientCreate, practitioner: CurrentPractitioner, session: DatabaseSession, now: Now
) -> ClientResponse:
    if not await find_replayed_record(session, Client, practitioner.id, body.id):
        check_birth_date(body.birth_date, practitioner, now)
        session.add(Client(**body.model_dump(), practitioner_id=practitioner.id, created_at=now))
        await publish_data_change(session, practitioner.id, Resource.CLIENTS, body.id)
    return await load_client_response(session, practitioner, body.id, now)


@router.get("/{client_id}")
async def get_client(
    client_id: UUID, practitioner: CurrentPractitioner, session: DatabaseSession, now: Now
) -> ClientResponse:
    await get_active_client(session, practitioner.id, client_id)
    return await load_client_response(session, practitioner, client_id, now)


@router.patch("/{client_id}")
async def update_client(
    client_id: UUID,
    body: ClientUpdate,
    practitioner: CurrentPractitioner,
    session: DatabaseSession,
    now: Now,
) -> ClientResponse:
    """A new `email` replaces the cancel tokens of future appointments and drops queued mail."""
    if "email" in body:
        # A concurrent booking or move must not queue an email for the previous address.
        await lock_schedule(session, practitioner.id)
    client = await get_active_client(session, practitioner.id, client_id, for_update=True)
    changes = get_changed_fields(client, body)
    check_birth_date(changes.get("birth_date"), practitioner, now)
    apply_changes(client, changes)
    if "email" in changes:
        await revoke_previous_address(session, client_id, now)
    if changes:
        await publish_data_change(session, practitioner.id, Resource.CLIENTS, client_id)
    return await load_client_response(session, practitioner, client_id, now)


@router.delete("/{client_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_client(
    client_id: UUID, practitioner: CurrentPractitioner, session: DatabaseSession, now: Now
) -> None:
    """Erase the client's personal data and cancel their future appointments. Payments stay."""
    await lock_schedule(session, practitioner.id)
    client = await get_active_client(session, practitioner.id, client_id, for_update=True)
    await erase_client(session, client, now)
    await publish_data_change(session, practitioner.id, Resource.CLIENTS, client_id)

from http import HTTPStatus

from fastapi import APIRouter

from calendula.auth.accounts import delete_account
from calendula.auth.dependencies import CurrentIdentity, CurrentPractitioner
from calendula.auth.passwords import confirm_password
from calendula.auth.schemas import PasswordConfirmation
from calendula.dependencies import (
    AppSettings,
    ClientAddress,
    DatabaseSession,
    Now,
    OptionalPushSender,
)
from calendula.events.publishing import publish_data_change
from calendula.events.schemas import Resource
from calendula.practitioners.models import Practitioner
from calendula.practitioners.onboarding import create_practice
from calendula.practitioners.responses import build_practitioner_response
from calendula.practitioners.schemas import (
    OnboardingRequest,
    PractitionerResponse,
    PractitionerUpdate,
)
from calendula.practitioners.slugs import reserve_slug
from calendula.updates import apply_changes, get_changed_fields

router = APIRouter(tags=["practitioners"])


@router.post("/onboarding", status_code=HTTPStatus.CREATED)
async def complete_onboarding(
    body: OnboardingRequest,
    identity: CurrentIdentity,
    session: DatabaseSession,
    settings: AppSettings,
    push_sender: OptionalPushSender,
    now: Now,
) -> PractitionerResponse:
    """A repeated request returns the stored practitioner and changes nothing."""
    practitioner = await create_practice(session, identity.account, body, now)
    return build_practitioner_response(practitioner, settings, push_sender)


@router.get("/practitioner")
async def get_practitioner(
    practitioner: CurrentPractitioner, settings: AppSettings, push_sender: OptionalPushSender
) -> PractitionerResponse:
    return build_practitioner_response(practitioner, settings, push_sender)


@router.patch("/practitioner")
async def update_practitioner(
    body: PractitionerUpdate,
    practitioner: CurrentPractitioner,
    session: DatabaseSession,
    settings: AppSettings,
    push_sender: OptionalPushSender,
) -> PractitionerResponse:
    """409 `slug_taken`. An earlier slug still leads to the booking page."""
    await session.refresh(practitioner, with_for_update={"key_share": True, "of": Practitioner})
    if changes := get_changed_fields(practitioner, body):
        if "slug" in changes:
            await reserve_slug(session, practitioner.id, changes["slug"])
        apply_changes(practitioner, changes)
        await publish_data_change(session, practitioner.id, Resource.PRACTITIONER, practitioner.id)
    return build_practitioner_response(practitioner, settings, push_sender)


@router.delete("/practitioner", status_code=HTTPStatus.NO_CONTENT)
async def delete_practitioner(
    body: PasswordConfirmation,
    identity: CurrentIdentity,
    session: DatabaseSession,
    client_address: ClientAddress,
    now: Now,
) -> None:
    """Deletes the account and all of its data, also before onboarding. 403 `invalid_password`."""
    await confirm_password(session, identity.account, body.password, client_address, now)
    await delete_account(session, identity.account)

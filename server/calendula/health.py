from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from calendula.dependencies import DatabaseSession
from calendula.fields import ResponseSchema

router = APIRouter(tags=["health"])


class HealthResponse(ResponseSchema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(session: DatabaseSession) -> HealthResponse:
    await session.execute(text("SELECT 1"))
    return HealthResponse()

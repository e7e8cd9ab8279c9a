"""The routes and their error handlers, without any process state."""

from fastapi import FastAPI
from starlette.types import Lifespan

from calendula.appointments.router import router as appointments_router
from calendula.auth.router import router as auth_router
from calendula.availability.router import router as availability_router
from calendula.booking.router import router as booking_router
from calendula.calendar_feed.router import router as calendar_feed_router
from calendula.clients.router import router as clients_router
from calendula.error_handlers import register_error_handlers
from calendula.errors import ErrorBody
from calendula.events.router import router as events_router
from calendula.exports.router import router as exports_router
from calendula.health import router as health_router
from calendula.imports.router import router as imports_router
from calendula.notifications.router import router as notifications_router
from calendula.payments.router import router as payments_router
from calendula.practitioners.router import router as practitioners_router
from calendula.series.router import router as series_router
from calendula.services.router import router as services_router

_ROUTERS = (
    health_router,
    booking_router,
    appointments_router,
    imports_router,
    clients_router,
    auth_router,
    practitioners_router,
    services_router,
    availability_router,
    series_router,
    payments_router,
    exports_router,
    calendar_feed_router,
    notifications_router,
    events_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    api = FastAPI(
        title="Calendula",
        version="1.0.0",
        lifespan=lifespan,
        # The interactive pages load scripts from a CDN. The reference is server/openapi.json.
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
    )
    register_error_handlers(api)
    for router in _ROUTERS:
        api.include_router(router)
    return api

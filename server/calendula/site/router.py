"""Serves the exported site from the API's origin."""

import logging
from http import HTTPStatus
from pathlib import Path

from fastapi import APIRouter, FastAPI, Request
from fastapi.responses import HTMLResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.routing import Route

from calendula.dependencies import DatabaseSession, Now
from calendula.errors import NotFoundError
from calendula.site.initial_data import fetch_initial_data
from calendula.site.shell import HtmlShell
from calendula.site.static_files import PrecompressedFiles

logger = logging.getLogger(__name__)

# Listed rather than mounted at "/", so that an unknown API path keeps its JSON error.
_FILE_PATHS = (
    "/_expo/{path:path}",
    "/assets/{path:path}",
    "/fonts/{path:path}",
    "/favicon.ico",
    "/link-preview.png",
    "/prepare-intl.js",
)
_METHODS = ["GET", "HEAD"]

router = APIRouter(include_in_schema=False)


def _get_shell(request: Request) -> HtmlShell:
    shell: HtmlShell = request.app.state.site_shell
    return shell


@router.api_route("/book/{slug}", methods=_METHODS)
@router.api_route("/book/{slug}/details", methods=_METHODS)
async def get_booking_page(
    slug: str, request: Request, session: DatabaseSession, now: Now
) -> HTMLResponse:
    """Without its data the page is still served, and shows the error in the visitor's language."""
    shell = _get_shell(request)
    try:
        initial_data = await fetch_initial_data(session, slug, now)
    except NotFoundError:
        return shell.build_response(request.headers, HTTPStatus.NOT_FOUND)
    except (OperationalError, PoolTimeoutError):
        logger.exception("The booking page is served without its initial data")
        await session.rollback()
        return shell.build_response(request.headers, HTTPStatus.SERVICE_UNAVAILABLE)
    return shell.build_response(request.headers, initial_data=initial_data)


@router.api_route("/booking/{path:path}", methods=_METHODS)
@router.api_route("/reset-password/{path:path}", methods=_METHODS)
async def get_token_page(request: Request) -> HTMLResponse:
    """Mail scanners and link previews fetch these pages, so their HTML holds no data."""
    return _get_shell(request).build_response(request.headers)


@router.api_route("/", methods=_METHODS)
@router.api_route("/book/{slug}/{step}", methods=_METHODS)
async def get_unknown_page(request: Request) -> HTMLResponse:
    return _get_shell(request).build_response(request.headers, HTTPStatus.NOT_FOUND)


def add_site_routes(app: FastAPI, directory: Path, public_url: str) -> None:
    app.state.site_shell = HtmlShell(directory, public_url)
    app.include_router(router)
    files = PrecompressedFiles(directory)
    for path in _FILE_PATHS:
        app.router.routes.append(Route(path, files))

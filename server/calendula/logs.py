"""Logging that cannot leak personal data through request paths or exception messages."""

import logging
import traceback
from types import TracebackType

import psycopg
from typing_extensions import override

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(logging.Formatter):
    """Prints an exception's type and frames without its message.

    Messages quote values: PostgreSQL names the failing row, Pydantic the input, SMTP the recipient.
    """

    @override
    def formatException(self, ei: ExceptionInfo) -> str:
        return "".join(_describe_exception(ei[1], set())).rstrip()


def _describe_exception(error: BaseException | None, seen_ids: set[int]) -> list[str]:
    if error is None or id(error) in seen_ids:
        return []
    seen_ids.add(id(error))
    lines = _describe_exception(error.__cause__ or error.__context__, seen_ids)
    lines += ["Traceback (most recent call last):\n", *traceback.format_tb(error.__traceback__)]
    lines.append(f"{type(error).__module__}.{type(error).__qualname__}{_get_safe_detail(error)}\n")
    if isinstance(error, BaseExceptionGroup):
        for member in error.exceptions:
            lines += _describe_exception(member, seen_ids)
    return lines


def _get_safe_detail(error: BaseException) -> str:
    if isinstance(error, psycopg.Error) and error.sqlstate:
        return f": SQLSTATE {error.sqlstate} {error.diag.constraint_name or ''}".rstrip()
    # Without a SQLSTATE it is a connection failure, which names only the host and the cause.
    if isinstance(error, psycopg.OperationalError):
        return f": {error}"
    return ""


def configure_logging() -> None:
    """Send every logger through `RedactingFormatter`, and turn off uvicorn's access log."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s: %(message)s"))
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    for name, propagates in (("uvicorn", True), ("uvicorn.access", False)):
        logger = logging.getLogger(name)
        logger.handlers.clear()
        logger.propagate = propagates

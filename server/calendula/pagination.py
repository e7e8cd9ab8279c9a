"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import TypeAdapter

from calendula.errors import FieldCode, InvalidFieldsError
from calendula.fields import Instant, ResponseSchema

DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 500

ItemT = TypeVar("ItemT")
SortKey = tuple[Instant, UUID]
PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]
Cursor = Annotated[str | None, Query(max_length=200)]

_sort_key_adapter: TypeAdapter[SortKey] = TypeAdapter(SortKey)


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def decode_cursor(cursor: str) -> SortKey:
    try:
        return _sort_key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidFieldsError({"cursor": FieldCode.INVALID}) from None


def split_page(
    rows: Sequence[ItemT], limit: int, get_sort_key: Callable[[ItemT], SortKey]
) -> tuple[Sequence[ItemT], str | None]:
    """Split the result of a `LIMIT limit + 1` query into a page and the next page's cursor."""
    if len(rows) <= limit:
        return rows, None
    sort_key = _sort_key_adapter.dump_json(get_sort_key(rows[limit - 1]))
    return rows[:limit], urlsafe_b64encode(sort_key).decode()

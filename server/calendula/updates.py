"""PATCH semantics: only the sent fields change, guarded by their `expected` values."""

from collections.abc import Collection, Mapping
from typing import Any

from calendula.errors import ConflictError, ErrorCode


def get_changed_fields(
    record: object, update: Mapping[str, Any], *, options: Collection[str] = ()
) -> dict[str, Any]:
    """Return the fields of `update` that differ from `record`, which the caller has locked.

    `options` names the keys of `update` that are not attributes of `record`. A field conflicts
    when its stored value equals neither its expected value nor its new one.
    """
    changes = {
        name: value
        for name, value in update.items()
        if name != "expected" and name not in options and getattr(record, name) != value
    }
    expected = update.get("expected", {})
    conflicts = [
        name for name in changes if name in expected and getattr(record, name) != expected[name]
    ]
    if conflicts:
        raise ConflictError(
            ErrorCode.EDIT_CONFLICT, f"Stored values differ from expected: {', '.join(conflicts)}."
        )
    return changes


def apply_changes(record: object, changes: Mapping[str, Any]) -> None:
    for name, value in changes.items():
        setattr(record, name, value)

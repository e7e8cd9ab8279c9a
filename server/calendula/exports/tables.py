"""The CSV files of the practice archive, one for each table."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, Select, Text, Uuid, cast, select, true
from sqlalchemy.orm import InstrumentedAttribute

from calendula.appointments.models import Appointment
from calendula.availability.models import AvailabilityRule, ExtraHours, TimeOff
from calendula.clients.models import Client
from calendula.database import Base, OwnedRecord
from calendula.payments.models import Payment
from calendula.series.models import Series
from calendula.services.models import Service

# Tokens grant access, so they must not leave with a file.
OMITTED_COLUMNS = frozenset(
    {"practitioner_id", "deleted_at", "cancel_token", "calendar_feed_token"}
)


def get_headers(model: type[Base]) -> tuple[str, ...]:
    return tuple(column.name for column in model.__table__.c if column.name not in OMITTED_COLUMNS)


def select_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Leave the formatting to PostgreSQL where Python would only parse a value to print it."""
    # An anonymous label keeps ORDER BY on the column instead of its text.
    return cast(column, Text).label(None) if isinstance(column.type, JSON | Uuid) else column


@dataclass(frozen=True)
class ExportedTable:
    model: type[OwnedRecord]
    sort_column: InstrumentedAttribute[Any]
    condition: ColumnElement[bool] = field(default_factory=true)

    def build_query(self, practitioner_id: UUID) -> Select[*tuple[Any, ...]]:
        columns = [select_column(self.model.__table__.c[name]) for name in get_headers(self.model)]
        return (
            select(*columns)
            .where(self.model.practitioner_id == practitioner_id, self.condition)
            .order_by(self.sort_column, self.model.id)
        )


CLIENT_HEADERS = get_headers(Client)
EXPORTED_TABLES = (
    ExportedTable(Client, Client.created_at, Client.deleted_at.is_(None)),
    ExportedTable(Appointment, Appointment.starts_at),
    ExportedTable(Series, Series.created_at),
    ExportedTable(Payment, Payment.paid_at),
    ExportedTable(Service, Service.created_at),
    ExportedTable(AvailabilityRule, AvailabilityRule.weekday),
    ExportedTable(ExtraHours, ExtraHours.date),
    ExportedTable(TimeOff, TimeOff.starts_at),
)

from datetime import datetime

from sqlalchemy import CheckConstraint, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from calendula.database import OwnedRecord


class Service(OwnedRecord):
    __tablename__ = "services"
    __table_args__ = (
        UniqueConstraint("practitioner_id", "id"),
        CheckConstraint("duration_min BETWEEN 5 AND 480", name="duration"),
        CheckConstraint("price_cents >= 0", name="price"),
    )

    name: Mapped[str]
    duration_min: Mapped[int]
    price_cents: Mapped[int]
    colour: Mapped[str] = mapped_column(String(7))
    online_bookable: Mapped[bool] = mapped_column(default=True)
    archived: Mapped[bool] = mapped_column(default=False)
    location: Mapped[str | None]
    created_at: Mapped[datetime]

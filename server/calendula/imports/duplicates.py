"""The duplicate rule: the same name, and no email, phone or birth date that differs."""

from dataclasses import dataclass
from datetime import date
from itertools import product

from calendula.clients.names import build_name_key

ANY_VALUE = object()


@dataclass(frozen=True)
class ClientIdentity:
    first_name: str
    last_name: str
    email: str | None
    phone: str | None
    birth_date: date | None

    @property
    def name_key(self) -> str:
        return build_name_key(self.first_name, self.last_name)

    @property
    def details(self) -> tuple[str | date | None, ...]:
        return self.email and self.email.lower(), self.phone, self.birth_date


class DuplicateIndex:
    """Applies the duplicate rule in constant time, however many clients share a name.

    A client is indexed under each combination of its details and `ANY_VALUE`. A lookup accepts
    an equal or missing value for each detail that it has, and any value for the others.
    """

    def __init__(self) -> None:
        self.keys: set[tuple[object, ...]] = set()

    def add_client(self, client: ClientIdentity) -> None:
        choices = [(detail, ANY_VALUE) for detail in client.details]
        self.keys.update(product([client.name_key], *choices))

    def has_duplicate(self, client: ClientIdentity) -> bool:
        choices = [(detail, None) if detail else (ANY_VALUE,) for detail in client.details]
        return not self.keys.isdisjoint(product([client.name_key], *choices))

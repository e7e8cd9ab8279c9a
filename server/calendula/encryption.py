"""Column encryption at rest."""

from collections.abc import Sequence
from weakref import WeakKeyDictionary

from cryptography.fernet import Fernet, MultiFernet
from pydantic import SecretStr
from sqlalchemy import Dialect, Text, TypeDecorator

# A column type receives only the dialect, of which each engine has its own instance.
_ciphers: WeakKeyDictionary[Dialect, MultiFernet] = WeakKeyDictionary()


def register_encryption_keys(dialect: Dialect, keys: Sequence[SecretStr]) -> None:
    """Set an engine's keys. The first key encrypts; every key can decrypt."""
    _ciphers[dialect] = MultiFernet([Fernet(key.get_secret_value()) for key in keys])


class EncryptedText(TypeDecorator[str]):
    """Text stored as a Fernet token. SQL can test it for NULL but cannot compare it."""

    impl = Text
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> str | None:
        return None if value is None else _ciphers[dialect].encrypt(value.encode()).decode()

    def process_result_value(self, value: str | None, dialect: Dialect) -> str | None:
        return None if value is None else _ciphers[dialect].decrypt(value).decode()

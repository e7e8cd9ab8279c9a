"""Development defaults. These secrets are public, so they must never protect real data."""

from base64 import urlsafe_b64encode
from os import environ

from calendula.config import Settings

_DEFAULTS = {
    "database_pool_size": "5",
    "public_url": "http://localhost:8081",
    "api_url": "http://localhost:8000",
    "jwt_secret": "development-only-jwt-secret-0123456789",
    "encryption_keys": urlsafe_b64encode(b"development-only-encryption-key!").decode(),
    # The browser tests and the screenshots create hundreds of accounts from one address.
    "signup_limit_per_hour": "100000",
    "smtp_host": "127.0.0.1",
    "smtp_port": "1025",
    "smtp_security": "none",
    "mail_from": "bookings@calendula.example",
}


def load_dev_settings() -> Settings:
    """Read the environment, with development defaults for the variables that are unset."""
    for name, value in _DEFAULTS.items():
        environ.setdefault(name.upper(), value)
    return Settings()

from base64 import urlsafe_b64encode

from calendula.config import Settings

ENVIRONMENT = {
    "DATABASE_POOL_SIZE": "5",
    "PUBLIC_URL": "https://calendula.example",
    "API_URL": "https://calendula.example",
    "JWT_SECRET": "test-jwt-secret-of-at-least-32-characters",
    "ENCRYPTION_KEYS": urlsafe_b64encode(b"t" * 32).decode(),
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SECURITY": "none",
    "MAIL_FROM": "bookings@calendula.example",
}


def build_settings(database_url, **overrides):
    values = {name.lower(): value for name, value in ENVIRONMENT.items()}
    return Settings(**{**values, "database_url": database_url, **overrides})

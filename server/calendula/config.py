"""Process settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from cryptography.fernet import Fernet
from pydantic import AfterValidator, Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/calendula"

DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
Origin = Annotated[
    str, Field(pattern=r"^https?://[^/\s]+/?$"), AfterValidator(lambda url: url.rstrip("/"))
]


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl = DEFAULT_DATABASE_URL


class Settings(DatabaseSettings):
    database_pool_size: int = Field(default=10, ge=1)

    public_url: Origin
    api_url: Origin | None = None
    site_directory: Path | None = None

    jwt_secret: SecretStr = Field(min_length=32)
    encryption_keys: Annotated[list[SecretStr], NoDecode] = Field(min_length=1)
    signup_limit_per_hour: int = Field(default=10, ge=1)

    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str = Field(pattern=r"^[^@\s<>]+@[^@\s<>]+$")
    broker_url: str | None = Field(default=None, repr=False)

    @field_validator("site_directory")
    @classmethod
    def require_exported_site(cls, directory: Path | None) -> Path | None:
        if directory is not None and not (directory / "index.html").is_file():
            raise ValueError("must contain the index.html that `npm run build:site` writes")
        return directory

    @field_validator("encryption_keys", mode="before")
    @classmethod
    def split_keys(cls, keys: object) -> object:
        return [key.strip() for key in keys.split(",")] if isinstance(keys, str) else keys

    @field_validator("encryption_keys")
    @classmethod
    def validate_keys(cls, keys: list[SecretStr]) -> list[SecretStr]:
        for key in keys:
            Fernet(key.get_secret_value())
        return keys


class ProductionSettings(Settings):
    @field_validator("public_url", "api_url")
    @classmethod
    def require_https(cls, url: str | None) -> str | None:
        if url is not None and not url.startswith("https://"):
            raise ValueError("must start with https://")
        return url


def load_production_settings() -> Settings:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return ProductionSettings()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(
            "\n".join(["Invalid settings (see docs/configuration.md):", *lines])
        ) from None

"""Configuration, read from environment variables of the same names in upper case."""

from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Literal
from urllib.parse import urlencode

from pydantic import Field, SecretStr, ValidationError, field_validator
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict
from pydantic_settings import SettingsError as SourceError
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

# asyncpg reads these libpq options only from a connection string, not as keyword arguments.
DSN_OPTIONS = {
    "application_name",
    "passfile",
    "sslcert",
    "sslcrl",
    "sslkey",
    "sslmode",
    "sslpassword",
    "sslrootcert",
    "target_session_attrs",
}
ADDRESS_OPTIONS = {"host", "port"}


class SettingsError(Exception):
    """The message is one line that names each variable, and never holds a value."""


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: SecretStr
    database_pool_size: int = Field(default=10, ge=1)
    # Signs session tokens, and keys the stored hashes of operator keys, device secrets and codes.
    signing_key: SecretStr = Field(min_length=32)
    photo_directory: Path = Path("/var/lib/amparo/photos")
    public_url: str = "http://localhost:8000"
    cors_origins: list[str] = []
    celery_broker_url: SecretStr | None = None
    bcrypt_rounds: int = Field(default=12, ge=4)
    loan_margin_percent: Decimal = Decimal(35)
    help_line_number: str = "135"
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str = "Amparo <amparo@localhost>"

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, database_url: SecretStr) -> SecretStr:
        try:
            url = make_url(database_url.get_secret_value())
        except (ArgumentError, ValueError):
            url = None
        if url is None or url.get_backend_name() not in {"postgres", "postgresql"}:
            raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE")
        if unknown_options := sorted(url.query.keys() - DSN_OPTIONS - ADDRESS_OPTIONS):
            raise ValueError(f"unsupported options {unknown_options}")
        return database_url

    def build_database_url(self, driver: Literal["asyncpg", "psycopg"]) -> URL:
        url = make_url(self.database_url.get_secret_value())
        url = url.set(drivername=f"postgresql+{driver}")
        dsn_options = {name: value for name, value in url.query.items() if name in DSN_OPTIONS}
        if driver == "psycopg" or not dsn_options:
            return url
        dsn = f"postgresql://?{urlencode(dsn_options)}"
        return url.difference_update_query(DSN_OPTIONS).update_query_dict({"dsn": dsn})


def describe_setting_error(details: ErrorDetails) -> str:
    variable_name = str(details["loc"][0]).upper()
    if details["type"] == "missing":
        return f"{variable_name} is not set"
    return f"{variable_name}: {details['msg'].removeprefix('Value error, ')}"


@cache
def get_settings() -> Settings:
    try:
        return Settings()
    except SourceError as error:
        raise SettingsError(f"A list setting must be JSON: {error}") from None
    except ValidationError as error:
        raise SettingsError("; ".join(map(describe_setting_error, error.errors()))) from None

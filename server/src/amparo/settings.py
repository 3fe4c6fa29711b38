"""Configuration, read from environment variables of the same names in upper case."""

from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: SecretStr
    database_pool_size: int = Field(default=10, ge=1)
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

    def build_database_url(self, driver: Literal["asyncpg", "psycopg"]) -> URL:
        url = make_url(self.database_url.get_secret_value())
        return url.set(drivername=f"postgresql+{driver}")


@cache
def get_settings() -> Settings:
    return Settings()

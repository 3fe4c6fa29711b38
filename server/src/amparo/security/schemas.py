from datetime import datetime
from typing import Any
from uuid import UUID

from amparo.accounts.passwords import NewPassword, Password
from amparo.schemas import RequestModel, ResponseModel


class PasswordConfirmation(RequestModel):
    password: Password


class PasswordChange(RequestModel):
    current_password: Password
    new_password: NewPassword


class DeviceCredentialGrant(ResponseModel):
    secret: str


class Device(ResponseModel):
    """A phone with a live session, a device credential, or both."""

    id: UUID
    name: str
    is_current: bool
    has_biometrics: bool
    last_active_at: datetime


class AccountExport(ResponseModel):
    exported_at: datetime
    tables: dict[str, list[dict[str, Any]]]

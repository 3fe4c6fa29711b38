from uuid import UUID

from amparo.accounts.identifiers import AccountIdentifier
from amparo.accounts.passwords import Password
from amparo.schemas import RequestModel, ResponseModel, ShortText


class SignInInput(RequestModel):
    identifier: AccountIdentifier
    password: Password
    device_name: ShortText


class DeviceSecretInput(RequestModel):
    secret: ShortText


class SessionGrant(ResponseModel):
    token: str
    user_id: UUID

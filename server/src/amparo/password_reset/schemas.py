from amparo.accounts.identifiers import AccountIdentifier
from amparo.accounts.passwords import NewPassword
from amparo.mailed_codes import TypedCode
from amparo.schemas import RequestModel


class PasswordResetInput(RequestModel):
    identifier: AccountIdentifier


class PasswordResetConfirmation(RequestModel):
    identifier: AccountIdentifier
    code: TypedCode
    new_password: NewPassword

from typing import Annotated

from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

from amparo.accounts.identifiers import AccountIdentifier
from amparo.accounts.passwords import NewPassword
from amparo.schemas import FieldErrorCode, RequestModel, remove_separators

CODE_LENGTH = 6


def parse_code(text: str) -> str:
    digits = remove_separators(text)
    if len(digits) != CODE_LENGTH or not digits.isdecimal():
        raise PydanticCustomError(FieldErrorCode.INVALID.value, "Code must have 6 digits")
    return digits


class PasswordResetInput(RequestModel):
    identifier: AccountIdentifier


class PasswordResetConfirmation(RequestModel):
    identifier: AccountIdentifier
    code: Annotated[str, StringConstraints(max_length=40), AfterValidator(parse_code)]
    new_password: NewPassword

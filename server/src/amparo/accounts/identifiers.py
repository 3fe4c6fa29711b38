"""The CPF or e-mail address by which a signed-out user names their account."""

from typing import Annotated

from pydantic import AfterValidator, StringConstraints, validate_email
from pydantic_core import PydanticCustomError
from sqlalchemy import Select, select

from amparo.accounts.models import User
from amparo.persons.models import InsuredPerson
from amparo.schemas import FieldErrorCode, parse_cpf, remove_invisible_marks


def parse_identifier(text: str) -> str:
    """Return the 11 digits of a CPF, or an e-mail address as the users table stores it."""
    if "@" not in text:
        return parse_cpf(text)
    try:
        _, email = validate_email(remove_invisible_marks(text))
    except PydanticCustomError as error:
        raise PydanticCustomError(
            FieldErrorCode.INVALID_EMAIL.value, "Value is not a valid e-mail address"
        ) from error
    return email.lower()


AccountIdentifier = Annotated[
    str, StringConstraints(max_length=300), AfterValidator(parse_identifier)
]


def select_user(identifier: str) -> Select[User]:
    if "@" in identifier:
        return select(User).where(User.email == identifier)
    return select(User).join(InsuredPerson).where(InsuredPerson.cpf == identifier)

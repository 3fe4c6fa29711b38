from datetime import date, datetime
from functools import partial
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from amparo.accounts.passwords import Password
from amparo.catalogue.formats import TextFormat, parse_formatted_text
from amparo.mailed_codes import TypedCode
from amparo.persons.models import Sex
from amparo.profile.contact_formats import parse_cep, parse_phone
from amparo.profile.models import BankAccountKind
from amparo.schemas import Email, RequestModel, ResponseModel, ShortText, StateCode

TypedNumber = Annotated[str, StringConstraints(max_length=40)]


def build_format_validator(text_format: TextFormat) -> AfterValidator:
    return AfterValidator(partial(parse_formatted_text, text_format=text_format))


class Address(ResponseModel):
    cep: str
    street: str
    number: str | None
    complement: str | None
    district: str
    city: str
    state: StateCode


class MaskedBankAccount(ResponseModel):
    bank_code: str
    account_kind: BankAccountKind
    account_suffix: str = Field(description="The last two digits and the check digit: `21-4`")


class Profile(ResponseModel):
    id: UUID
    cpf: str
    full_name: str
    social_name: str | None
    display_name: str
    sex: Sex
    birth_date: date
    mother_name: str | None
    birth_state: StateCode | None
    email: str
    phone: str | None
    address: Address | None
    bank_account: MaskedBankAccount | None
    verified_at: datetime
    created_at: datetime


class AddressInput(RequestModel):
    cep: Annotated[TypedNumber, AfterValidator(parse_cep)]
    street: ShortText
    number: ShortText | None = None
    complement: ShortText | None = None
    district: ShortText
    city: ShortText
    state: StateCode


class ProfileUpdate(RequestModel):
    """An omitted field is kept, and null clears it. Any other field is refused."""

    phone: Annotated[TypedNumber, AfterValidator(parse_phone)] | None = None
    address: AddressInput | None = None


class EmailChangeInput(RequestModel):
    email: Email
    password: Password


class EmailChangeConfirmation(RequestModel):
    email: Email
    code: TypedCode


class BankAccountInput(RequestModel):
    bank_code: Annotated[TypedNumber, build_format_validator(TextFormat.BANK_CODE)]
    branch: Annotated[TypedNumber, build_format_validator(TextFormat.BANK_BRANCH)]
    account: Annotated[TypedNumber, build_format_validator(TextFormat.BANK_ACCOUNT)]
    account_kind: BankAccountKind


class BankAccountRecord(ResponseModel):
    bank_code: str
    branch: str
    account: str
    account_kind: BankAccountKind

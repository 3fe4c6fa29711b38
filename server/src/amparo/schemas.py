"""Base classes and field types that every domain's schemas share."""

import unicodedata
from datetime import date
from decimal import Decimal
from enum import StrEnum
from functools import lru_cache
from typing import Annotated

from pydantic import (
    AfterValidator,
    AliasChoices,
    AliasGenerator,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    ValidationInfo,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError
from stdnum.br import cpf as cpf_numbers

from amparo.clock import get_brasilia_date

WITHOUT_NUL = r"^[^\x00]*$"  # PostgreSQL cannot store NUL in text.


def build_validation_alias(field_name: str) -> str | AliasChoices:
    """Try `field_name` before its camelCase form: each attribute that a row lacks is an exception.

    A one-word name stays a plain string, which a discriminator requires.
    """
    alias = to_camel(field_name)
    return alias if alias == field_name else AliasChoices(field_name, alias)


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=AliasGenerator(
            validation_alias=build_validation_alias, serialization_alias=to_camel
        ),
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")


class FieldErrorCode(StrEnum):
    """Why a field was refused. A validator raises one as `PydanticCustomError(code, message)`."""

    REQUIRED = "required"
    INVALID = "invalid"
    NOT_ALLOWED = "not_allowed"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    INVALID_CPF = "invalid_cpf"
    INVALID_EMAIL = "invalid_email"
    INVALID_PHONE = "invalid_phone"
    INVALID_DATE = "invalid_date"
    FUTURE_DATE = "future_date"
    END_BEFORE_START = "end_before_start"
    WEAK_PASSWORD = "weak_password"


class StateCode(StrEnum):
    AC = "AC"
    AL = "AL"
    AM = "AM"
    AP = "AP"
    BA = "BA"
    CE = "CE"
    DF = "DF"
    ES = "ES"
    GO = "GO"
    MA = "MA"
    MG = "MG"
    MS = "MS"
    MT = "MT"
    PA = "PA"
    PB = "PB"
    PE = "PE"
    PI = "PI"
    PR = "PR"
    RJ = "RJ"
    RN = "RN"
    RO = "RO"
    RR = "RR"
    RS = "RS"
    SC = "SC"
    SE = "SE"
    SP = "SP"
    TO = "TO"


def remove_invisible_marks(text: str) -> str:
    """Drop the direction marks and zero-width characters that chat apps add to copied text."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def remove_separators(text: str) -> str:
    """Drop spaces, punctuation and invisible marks, keeping letters and digits."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text)))


@lru_cache(maxsize=64)  # The rows of a batch repeat their CPFs.
def parse_cpf(text: str) -> str:
    """Return the 11 digits of a CPF in any usual spelling."""
    digits = remove_separators(text)
    if len(set(digits)) == 1 or not digits.isascii() or not cpf_numbers.is_valid(digits):
        raise PydanticCustomError(
            FieldErrorCode.INVALID_CPF.value, "CPF must have 11 digits with valid check digits"
        )
    return digits


def reject_future_date(value: date) -> date:
    if value > get_brasilia_date():
        raise PydanticCustomError(FieldErrorCode.FUTURE_DATE.value, "Date must not be after today")
    return value


def reject_end_before_start(end_date: date, info: ValidationInfo) -> date:
    """Compare with the model's `start_date`, which must be declared before this field."""
    if end_date < info.data.get("start_date", date.min):
        raise PydanticCustomError(
            FieldErrorCode.END_BEFORE_START.value, "endDate must not be before startDate"
        )
    return end_date


Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=WITHOUT_NUL)]
ShortText = Annotated[Text, StringConstraints(min_length=1, max_length=200)]
LongText = Annotated[Text, StringConstraints(min_length=1, max_length=2000)]
Cpf = Annotated[str, StringConstraints(max_length=40), AfterValidator(parse_cpf)]
Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2199, 12, 31))]
PastDate = Annotated[CalendarDate, AfterValidator(reject_future_date)]
Money = Annotated[
    Decimal,
    Field(max_digits=14, decimal_places=2),
    PlainSerializer(lambda amount: f"{amount:.2f}", return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^-?\d{1,12}(\.\d{1,2})?$"}),
]

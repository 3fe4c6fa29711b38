from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator
from pydantic_core import PydanticCustomError

from amparo.catalogue.formats import TextFormat, parse_formatted_text
from amparo.schemas import (
    CalendarDate,
    Cpf,
    FieldErrorCode,
    Money,
    RequestModel,
    ResponseModel,
    ShortText,
)

MAX_BATCH_ROW_COUNT = 2000


def parse_benefit_number(text: str) -> str:
    return parse_formatted_text(text, TextFormat.BENEFIT_NUMBER)


BenefitNumber = Annotated[
    str, StringConstraints(max_length=40), AfterValidator(parse_benefit_number)
]
NonNegativeMoney = Annotated[Money, Field(ge=0)]


class BenefitInput(RequestModel):
    """The whole record, keyed by number. An inactive benefit has an end date."""

    cpf: Cpf
    number: BenefitNumber
    kind: ShortText
    start_date: CalendarDate
    end_date: CalendarDate | None = None
    monthly_amount: NonNegativeMoney
    active: bool = True
    is_retirement: bool

    @model_validator(mode="after")
    def check_end_date(self) -> Self:
        if self.end_date is None and not self.active:
            raise PydanticCustomError(
                FieldErrorCode.REQUIRED.value, "endDate is required when active is false"
            )
        if self.end_date and self.end_date < self.start_date:
            raise PydanticCustomError(
                FieldErrorCode.END_BEFORE_START.value, "endDate must not be before startDate"
            )
        return self


class BenefitRecord(ResponseModel):
    id: UUID
    number: str
    kind: str
    start_date: date
    end_date: date | None
    monthly_amount: Money
    active: bool
    is_retirement: bool


class BatchResult(ResponseModel):
    changed_row_count: int

from datetime import date, datetime
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from amparo.pagination import Page
from amparo.schemas import FieldErrorCode, Money, PastDate, RequestModel, ResponseModel


class DeclarationInput(RequestModel):
    benefit_id: UUID
    period_from: PastDate
    period_to: PastDate

    @field_validator("period_to")
    @classmethod
    def check_period_order(cls, period_to: date, info: ValidationInfo) -> date:
        if period_to < info.data.get("period_from", period_to):
            raise PydanticCustomError(
                FieldErrorCode.END_BEFORE_START.value, "periodTo must not be before periodFrom"
            )
        return period_to


class DeclarationRecord(ResponseModel):
    """Everything that the PDF needs, as it was at `issuedAt`."""

    id: UUID
    benefit_id: UUID
    period_from: date
    period_to: date
    issued_at: datetime
    verification_code: str
    verification_url: str = Field(description="The public page where the code is typed")
    qr_code: str = Field(description="A PNG data URI that opens that page with the code")
    holder_name: str
    holder_social_name: str | None
    holder_cpf: str
    benefit_number: str
    benefit_kind: str
    benefit_start_date: date
    benefit_end_date: date | None
    benefit_active: bool
    monthly_amount: Money


class DeclarationPage(Page[DeclarationRecord]):
    pass

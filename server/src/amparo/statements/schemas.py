from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from amparo.retirement.models import ContributionCategory
from amparo.schemas import FieldErrorCode, Money, RequestModel, ResponseModel
from amparo.statements.models import StatementType
from amparo.statements.references import Reference, matches_type


class IncomeTaxGroup(StrEnum):
    TAXABLE = "taxable"
    WITHHELD = "withheld"
    EXEMPT = "exempt"
    THIRTEENTH = "thirteenth"


class CreditMeta(ResponseModel):
    kind: Literal["credit"]
    code: str


class DeductionMeta(ResponseModel):
    kind: Literal["deduction"]
    code: str
    creditor: str
    contract: str | None
    is_new: bool = Field(default=False, description="It was absent the month before")


class IncomeTaxMeta(ResponseModel):
    kind: Literal["income_tax"]
    group: IncomeTaxGroup


class ContributionMeta(ResponseModel):
    """The entry's `description` is the employer, and its `amount` the monthly base."""

    kind: Literal["contribution"]
    start_date: date
    end_date: date | None
    category: ContributionCategory
    indicator: str | None


class PayrollLoanMeta(ResponseModel):
    """The entry's `amount` is the monthly instalment."""

    kind: Literal["payroll_loan"]
    bank: str
    contract: str
    principal: Money
    paid_instalment_count: int
    instalment_count: int
    monthly_rate_percent: Decimal


class StatementEntry(ResponseModel):
    id: UUID
    benefit_id: UUID | None
    type: StatementType
    reference: str
    description: str
    amount: Money = Field(description="Never negative: `meta.kind` tells a deduction from a credit")
    meta: Annotated[
        CreditMeta | DeductionMeta | IncomeTaxMeta | ContributionMeta | PayrollLoanMeta,
        Field(discriminator="kind"),
    ]


class ReferenceRange(ResponseModel):
    """Both ends are included."""

    first: str
    last: str


class LoanMargin(ResponseModel):
    """The most that loan instalments may take each month."""

    percent: Decimal
    amount: Money


class Statement(ResponseModel):
    range: ReferenceRange | None = Field(description="What `entries` covers")
    available_range: ReferenceRange | None = Field(description="The oldest and newest on record")
    entries: list[StatementEntry]
    loan_margin: LoanMargin | None = None


class LatestPayment(ResponseModel):
    benefit_id: UUID
    benefit_kind: str
    reference: str
    net_amount: Money
    new_deduction_count: int


class StatementQuery(RequestModel):
    type: StatementType
    benefit_id: UUID | None = Field(default=None, description="Default: every benefit")
    first: Reference | None = Field(default=None, description="YYYY for income tax, else YYYY-MM")
    last: Reference | None = Field(default=None, description="Default: the newest on record")

    @model_validator(mode="after")
    def check_range(self) -> Self:
        if not all(matches_type(end, self.type) for end in (self.first, self.last) if end):
            raise PydanticCustomError(
                FieldErrorCode.INVALID.value,
                "first and last must be YYYY for income_tax, and YYYY-MM for other types",
            )
        if self.first and self.last and self.last < self.first:
            raise PydanticCustomError(
                FieldErrorCode.END_BEFORE_START.value, "last must not be before first"
            )
        return self

from decimal import Decimal
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, StringConstraints, model_validator
from pydantic_core import PydanticCustomError

from amparo.benefits.schemas import BenefitNumber, NonNegativeMoney
from amparo.schemas import Cpf, FieldErrorCode, RequestModel, ShortText
from amparo.statements.models import StatementType
from amparo.statements.references import Reference, matches_type
from amparo.statements.schemas import IncomeTaxGroup

MAX_INSTALMENT_COUNT = 600

TYPES_BY_META_KIND = {
    "credit": StatementType.BENEFIT_PAYMENT,
    "deduction": StatementType.BENEFIT_PAYMENT,
    "income_tax": StatementType.INCOME_TAX,
    "payroll_loan": StatementType.PAYROLL_LOAN,
}


def pad_decimal_places(value: Decimal) -> Decimal:
    """Give `1.8` and `1.80` one spelling, so that their JSON compares equal."""
    return value.quantize(Decimal("0.01"))


LineCode = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{1,6}$")]
Percent = Annotated[
    Decimal, Field(ge=0, le=100, decimal_places=2), AfterValidator(pad_decimal_places)
]


class CreditMetaInput(RequestModel):
    kind: Literal["credit"]
    code: LineCode


class DeductionMetaInput(RequestModel):
    kind: Literal["deduction"]
    code: LineCode
    creditor: ShortText
    contract: ShortText | None = None


class IncomeTaxMetaInput(RequestModel):
    kind: Literal["income_tax"]
    group: IncomeTaxGroup


class PayrollLoanMetaInput(RequestModel):
    kind: Literal["payroll_loan"]
    bank: ShortText
    contract: ShortText
    principal: NonNegativeMoney
    paid_instalment_count: int = Field(ge=0, le=MAX_INSTALMENT_COUNT)
    instalment_count: int = Field(ge=1, le=MAX_INSTALMENT_COUNT)
    monthly_rate_percent: Percent

    @model_validator(mode="after")
    def check_instalment_counts(self) -> Self:
        if self.paid_instalment_count > self.instalment_count:
            raise PydanticCustomError(
                FieldErrorCode.INVALID.value, "paidInstalmentCount must not exceed instalmentCount"
            )
        return self


class StatementEntryInput(RequestModel):
    """One line. A loan's `amount` is its instalment, and its `reference` the month described."""

    cpf: Cpf
    benefit_number: BenefitNumber
    type: StatementType
    reference: Reference
    description: ShortText
    amount: NonNegativeMoney
    meta: Annotated[
        CreditMetaInput | DeductionMetaInput | IncomeTaxMetaInput | PayrollLoanMetaInput,
        Field(discriminator="kind"),
    ]

    @model_validator(mode="after")
    def check_type(self) -> Self:
        if TYPES_BY_META_KIND[self.meta.kind] is not self.type:
            raise PydanticCustomError(
                FieldErrorCode.INVALID.value,
                "meta.kind {kind} does not belong to type {type}",
                {"kind": self.meta.kind, "type": self.type.value},
            )
        if not matches_type(self.reference, self.type):
            raise PydanticCustomError(
                FieldErrorCode.INVALID.value,
                "reference must be YYYY for income_tax, and YYYY-MM for other types",
            )
        return self

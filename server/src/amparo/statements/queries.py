"""Reads one statement."""

from collections.abc import Sequence
from decimal import ROUND_DOWN, Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select

from amparo.benefits.schemas import BenefitRecord
from amparo.benefits.service import load_benefits
from amparo.database import Executor
from amparo.errors import FieldError, InvalidFieldsError, NotFoundError
from amparo.schemas import FieldErrorCode
from amparo.settings import get_settings
from amparo.statements.contributions import load_contribution_statement
from amparo.statements.models import StatementLine, StatementType
from amparo.statements.payments import mark_new_deductions
from amparo.statements.references import shift_reference
from amparo.statements.schemas import (
    LoanMargin,
    ReferenceRange,
    Statement,
    StatementEntry,
    StatementQuery,
)

MAX_RANGE_LENGTH = 120
DEFAULT_RANGE_LENGTHS = {
    StatementType.BENEFIT_PAYMENT: 6,
    StatementType.INCOME_TAX: 1,
    StatementType.PAYROLL_LOAN: 1,
}

IS_IN_SCOPE = (
    (StatementLine.person_id == bindparam("person_id"))
    & (StatementLine.type == bindparam("type"))
    & (StatementLine.benefit_id == any_(bindparam("benefit_ids", type_=ARRAY(Uuid))))
)
# With min() and max(), PostgreSQL reads every line of the person instead of only the two ends.
ONE_REFERENCE = select(StatementLine.reference).where(IS_IN_SCOPE).limit(1)
SELECT_AVAILABLE_RANGE = select(
    ONE_REFERENCE.order_by(StatementLine.reference).label("first"),
    ONE_REFERENCE.order_by(StatementLine.reference.desc()).label("last"),
)
SELECT_LINES = (
    select(StatementLine.__table__)
    .where(IS_IN_SCOPE, StatementLine.reference.between(bindparam("first"), bindparam("last")))
    .order_by(StatementLine.reference.desc(), StatementLine.benefit_id, StatementLine.line_index)
)


async def load_statement(
    executor: Executor, *, person_id: UUID, query: StatementQuery
) -> Statement:
    if query.type is StatementType.CONTRIBUTION:
        return await load_contribution_statement(executor, person_id=person_id)

    benefits = await load_benefits(executor, person_id=person_id)
    if query.benefit_id:
        benefits = [benefit for benefit in benefits if benefit.id == query.benefit_id]
        if not benefits:
            raise NotFoundError("Benefit does not exist")

    benefit_ids = [benefit.id for benefit in benefits]
    scope = {"person_id": person_id, "type": query.type, "benefit_ids": benefit_ids}
    bounds = (await executor.execute(SELECT_AVAILABLE_RANGE, scope)).one()
    if bounds.first is None:
        return Statement(range=None, available_range=None, entries=[])
    available_range = ReferenceRange.model_validate(bounds)
    selected_range = resolve_range(query, available_range)

    # The month before the range decides which deductions of its first month are new.
    lines = await executor.execute(
        SELECT_LINES,
        scope | {"first": shift_reference(selected_range.first, -1), "last": selected_range.last},
    )
    entries = [StatementEntry.model_validate(line) for line in lines]
    mark_new_deductions(entries)
    is_loan_statement = query.type is StatementType.PAYROLL_LOAN
    return Statement(
        range=selected_range,
        available_range=available_range,
        entries=[entry for entry in entries if entry.reference >= selected_range.first],
        loan_margin=compute_loan_margin(benefits) if is_loan_statement else None,
    )


def resolve_range(query: StatementQuery, available_range: ReferenceRange) -> ReferenceRange:
    """Fill in the ends that `query` omits, and refuse a range beyond MAX_RANGE_LENGTH."""
    last = query.last or max(available_range.last, query.first or "")
    default_first = shift_reference(last, 1 - DEFAULT_RANGE_LENGTHS[query.type])
    first = query.first or min(max(default_first, available_range.first), last)
    if first <= shift_reference(last, -MAX_RANGE_LENGTH):
        raise InvalidFieldsError(
            FieldError(
                field="first",
                code=FieldErrorCode.TOO_LONG,
                message=f"Range from first to last exceeds {MAX_RANGE_LENGTH} references",
            )
        )
    return ReferenceRange(first=first, last=last)


def compute_loan_margin(benefits: Sequence[BenefitRecord]) -> LoanMargin:
    """Only active benefits give a margin. It rounds down, so that it never exceeds the percent."""
    percent = get_settings().loan_margin_percent
    income = sum(benefit.monthly_amount for benefit in benefits if benefit.active)
    amount = (income * percent / 100).quantize(Decimal("0.01"), ROUND_DOWN)
    return LoanMargin(percent=percent, amount=amount)

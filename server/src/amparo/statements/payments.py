"""What is derived from payment lines: new deductions, and the latest net amount."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select, tuple_

from amparo.benefits.models import Benefit
from amparo.database import Executor
from amparo.statements.models import StatementLine, StatementType
from amparo.statements.references import shift_reference
from amparo.statements.schemas import DeductionMeta, LatestPayment, StatementEntry

IS_PERSON_PAYMENT = (StatementLine.person_id == bindparam("person_id")) & (
    StatementLine.type == StatementType.BENEFIT_PAYMENT
)
SELECT_LATEST_MONTHS = (
    select(
        Benefit.id,
        Benefit.kind,
        # With max(), PostgreSQL reads every line of the person instead of only the last.
        select(StatementLine.reference)
        .where(IS_PERSON_PAYMENT, StatementLine.benefit_id == Benefit.id)
        .order_by(StatementLine.reference.desc())
        .limit(1)
        .scalar_subquery()
        .label("reference"),
    )
    .where(Benefit.person_id == bindparam("person_id"), Benefit.active)
    .order_by(Benefit.start_date.desc(), Benefit.number)
)
SELECT_LINES_OF_MONTHS = select(StatementLine.__table__).where(
    IS_PERSON_PAYMENT,
    tuple_(StatementLine.reference, StatementLine.benefit_id).in_(
        bindparam("months", expanding=True)
    ),
)


def identify_deduction(meta: DeductionMeta) -> tuple[str, str]:
    """A deduction with no contract, such as income tax, is identified by its line code."""
    return meta.creditor.casefold(), meta.contract or meta.code


def mark_new_deductions(entries: Sequence[StatementEntry]) -> None:
    """Set `is_new` on each deduction. It is right for a month whose predecessor is in `entries`."""
    deductions = [(entry, entry.meta) for entry in entries if isinstance(entry.meta, DeductionMeta)]
    charged = {
        (entry.benefit_id, entry.reference, identify_deduction(meta)) for entry, meta in deductions
    }
    for entry, meta in deductions:
        previous_month = shift_reference(entry.reference, -1)
        meta.is_new = (entry.benefit_id, previous_month, identify_deduction(meta)) not in charged


def compute_net_amount(entries: Sequence[StatementEntry]) -> Decimal:
    return sum(
        (-entry.amount if entry.meta.kind == "deduction" else entry.amount for entry in entries),
        Decimal(0),
    )


async def load_latest_payments(executor: Executor, *, person_id: UUID) -> list[LatestPayment]:
    rows = await executor.execute(SELECT_LATEST_MONTHS, {"person_id": person_id})
    paid_benefits = [benefit for benefit in rows if benefit.reference]
    if not paid_benefits:
        return []

    months = [
        (month, benefit.id)
        for benefit in paid_benefits
        for month in (shift_reference(benefit.reference, -1), benefit.reference)
    ]
    lines = await executor.execute(
        SELECT_LINES_OF_MONTHS, {"person_id": person_id, "months": months}
    )
    entries = [StatementEntry.model_validate(line) for line in lines]
    mark_new_deductions(entries)

    payments = []
    for benefit in paid_benefits:
        latest_entries = [
            entry
            for entry in entries
            if (entry.benefit_id, entry.reference) == (benefit.id, benefit.reference)
        ]
        payments.append(
            LatestPayment(
                benefit_id=benefit.id,
                benefit_kind=benefit.kind,
                reference=benefit.reference,
                net_amount=compute_net_amount(latest_entries),
                new_deduction_count=sum(
                    entry.meta.kind == "deduction" and entry.meta.is_new for entry in latest_entries
                ),
            )
        )
    return payments

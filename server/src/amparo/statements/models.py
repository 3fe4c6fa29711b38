from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, PrimaryKey

LINE_KEY_COLUMNS = ("person_id", "type", "reference", "benefit_id", "line_index")


class StatementType(StrEnum):
    INCOME_TAX = "income_tax"
    BENEFIT_PAYMENT = "benefit_payment"
    CONTRIBUTION = "contribution"
    PAYROLL_LOAN = "payroll_loan"


class StatementLine(Base):
    """A stored entry. Contribution entries are derived from the contribution periods instead."""

    __tablename__ = "statement_entries"
    # The constraint's index also serves every read: one person, one type, a range of references.
    __table_args__ = (UniqueConstraint(*LINE_KEY_COLUMNS, name="uq_statement_entries_line_key"),)

    id: Mapped[PrimaryKey]
    person_id: Mapped[UUID] = mapped_column(ForeignKey("insured_persons.id"))
    benefit_id: Mapped[UUID] = mapped_column(ForeignKey("benefits.id"))
    type: Mapped[StatementType]
    reference: Mapped[str]  # YYYY for income tax, YYYY-MM otherwise.
    line_index: Mapped[int]
    description: Mapped[str]
    amount: Mapped[Decimal]
    meta: Mapped[dict[str, Any]] = mapped_column(JSONB)

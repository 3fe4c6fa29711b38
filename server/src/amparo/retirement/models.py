from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, PrimaryKey


class ContributionCategory(StrEnum):
    EMPLOYEE = "employee"
    SELF_EMPLOYED = "self-employed"
    OPTIONAL = "optional"
    DOMESTIC = "domestic"


class ContributionPeriod(Base):
    __tablename__ = "contribution_periods"
    __table_args__ = (CheckConstraint("end_date >= start_date", name="end_not_before_start"),)

    id: Mapped[PrimaryKey]
    source_id: Mapped[str] = mapped_column(unique=True)  # The id in the agency's own system.
    person_id: Mapped[UUID] = mapped_column(ForeignKey("insured_persons.id"), index=True)
    employer_name: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    category: Mapped[ContributionCategory]
    monthly_base: Mapped[Decimal]
    indicator: Mapped[str | None]

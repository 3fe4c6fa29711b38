from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, PrimaryKey
from amparo.persons.models import Sex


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


class RetirementRule(Base):
    """What the steps of a rule share, so that a rule is never active with some of its steps."""

    __tablename__ = "retirement_rules"

    code: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    position: Mapped[int] = mapped_column(Identity())  # The order of creation.
    active: Mapped[bool] = mapped_column(default=True)


class RetirementRuleStep(Base):
    """A rule's conditions for one sex, from `effective_from` until its next step."""

    __tablename__ = "retirement_rule_steps"
    __table_args__ = (UniqueConstraint("code", "sex", "effective_from"),)

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(ForeignKey("retirement_rules.code"))
    sex: Mapped[Sex]
    effective_from: Mapped[date]
    min_age: Mapped[int]
    min_age_months: Mapped[int]
    min_contribution_years: Mapped[int]
    min_points: Mapped[int | None]
    toll_percent: Mapped[int | None]
    min_years_at_cutoff: Mapped[int | None]
    cutoff_date: Mapped[date | None]
    counts_reduced_rate: Mapped[bool]

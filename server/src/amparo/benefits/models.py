from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, PrimaryKey


class Benefit(Base):
    __tablename__ = "benefits"
    __table_args__ = (CheckConstraint("end_date >= start_date", name="end_not_before_start"),)

    id: Mapped[PrimaryKey]
    person_id: Mapped[UUID] = mapped_column(ForeignKey("insured_persons.id"), index=True)
    number: Mapped[str] = mapped_column(unique=True)
    kind: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    monthly_amount: Mapped[Decimal]
    active: Mapped[bool]
    is_retirement: Mapped[bool]

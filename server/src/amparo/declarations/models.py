from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, CreationTime, PrimaryKey


class Declaration(Base):
    """It copies every fact that it states, so later changes to the records do not alter it."""

    __tablename__ = "declarations"
    __table_args__ = (Index(None, "person_id", "issued_at", "id"),)

    id: Mapped[PrimaryKey]
    person_id: Mapped[UUID] = mapped_column(ForeignKey("insured_persons.id"))
    benefit_id: Mapped[UUID] = mapped_column(ForeignKey("benefits.id"))
    period_from: Mapped[date]
    period_to: Mapped[date]
    issued_at: Mapped[CreationTime]
    verification_code: Mapped[str] = mapped_column(unique=True)
    verification_url: Mapped[str]
    qr_code: Mapped[str]  # Stored, because encoding one for each row would slow the list.

    holder_name: Mapped[str]
    holder_social_name: Mapped[str | None]
    holder_cpf: Mapped[str]
    benefit_number: Mapped[str]
    benefit_kind: Mapped[str]
    benefit_start_date: Mapped[date]
    benefit_end_date: Mapped[date | None]
    benefit_active: Mapped[bool]
    monthly_amount: Mapped[Decimal]

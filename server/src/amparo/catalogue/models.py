from enum import StrEnum
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, PrimaryKey


class ServiceCategory(StrEnum):
    BENEFITS = "benefits"
    RETIREMENT = "retirement"
    STATEMENTS = "statements"
    MEDICAL_ASSESSMENT = "medical_assessment"
    REGISTRATION = "registration"
    OTHER = "other"


class ServiceScreen(StrEnum):
    """The screen that a catalogue entry opens instead of the request form."""

    PAYMENTS_STATEMENT = "payments_statement"
    INCOME_TAX_STATEMENT = "income_tax_statement"
    CONTRIBUTION_STATEMENT = "contribution_statement"
    LOANS_STATEMENT = "loans_statement"
    DECLARATION = "declaration"
    ASSESSMENT_BOOKING = "assessment_booking"


class ServiceType(Base):
    __tablename__ = "service_types"

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    category: Mapped[ServiceCategory]
    description: Mapped[str] = mapped_column(default="")
    needed_items: Mapped[list[str]] = mapped_column(JSONB, default=list)
    search_terms: Mapped[list[str]] = mapped_column(JSONB, default=list)
    icon: Mapped[str] = mapped_column(default="description")
    position: Mapped[int] = mapped_column(default=0)
    estimated_minutes: Mapped[int] = mapped_column(default=5)
    screen: Mapped[ServiceScreen | None]
    form_title: Mapped[str | None]
    form_fields: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    requires_assessment: Mapped[bool] = mapped_column(default=False)
    requires_period_review: Mapped[bool] = mapped_column(default=False)
    requires_appealed_request: Mapped[bool] = mapped_column(default=False)
    requires_password: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)

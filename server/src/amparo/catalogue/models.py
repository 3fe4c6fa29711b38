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


class ServiceType(Base):
    __tablename__ = "service_types"

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    category: Mapped[ServiceCategory]
    description: Mapped[str] = mapped_column(default="")
    form_fields: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    requires_assessment: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)

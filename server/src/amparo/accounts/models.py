from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, CreationTime


class User(Base):
    """The login of an InsuredPerson. It shares the person's id, so a CPF has one account."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(ForeignKey("insured_persons.id"), primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    phone: Mapped[str | None]
    address: Mapped[dict[str, str | None] | None] = mapped_column(JSONB(none_as_null=True))
    verified_at: Mapped[datetime]
    terms_accepted_at: Mapped[datetime]
    created_at: Mapped[CreationTime]

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base
from amparo.mailed_codes import MailedCode


class BankAccountKind(StrEnum):
    CHECKING = "checking"
    SAVINGS = "savings"


class BankAccount(Base):
    """Where the agency pays a person. It outlives the login."""

    __tablename__ = "bank_accounts"

    person_id: Mapped[UUID] = mapped_column(ForeignKey("insured_persons.id"), primary_key=True)
    bank_code: Mapped[str]
    branch: Mapped[str]
    account: Mapped[str]  # With its check digit: 12345-X.
    account_kind: Mapped[BankAccountKind]


class EmailChangeCode(MailedCode):
    __tablename__ = "email_change_codes"

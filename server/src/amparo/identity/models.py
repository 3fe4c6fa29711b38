from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Text, UniqueConstraint, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, PrimaryKey


class IdentityQuestion(Base):
    """The question about one fact of a person's record.

    It is kept after it was asked: if the distractors changed, the one option that two versions
    have in common would be the answer.
    """

    __tablename__ = "identity_questions"
    __table_args__ = (UniqueConstraint("person_id", "fact_key"),)

    id: Mapped[PrimaryKey]
    person_id: Mapped[UUID] = mapped_column(ForeignKey("insured_persons.id"))
    fact_key: Mapped[str]
    text: Mapped[str]
    options: Mapped[list[str]] = mapped_column(ARRAY(Text))
    correct_index: Mapped[int]


class IdentityVerification(Base):
    """A person's attempts and latest question set. Its row lock serialises their submissions."""

    __tablename__ = "identity_verifications"

    person_id: Mapped[UUID] = mapped_column(ForeignKey("insured_persons.id"), primary_key=True)
    answered_set_count: Mapped[int] = mapped_column(default=0)
    failure_count: Mapped[int] = mapped_column(default=0)  # Since the last lock or pass.
    locked_until: Mapped[datetime | None]
    question_set_id: Mapped[UUID | None] = mapped_column(unique=True)
    question_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    question_set_expires_at: Mapped[datetime | None]  # None once the set is answered.


class RegistrationCode(Base):
    """Issued by an operator who checked the person's documents. A new one replaces the last."""

    __tablename__ = "registration_codes"

    person_id: Mapped[UUID] = mapped_column(ForeignKey("insured_persons.id"), primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class RegistrationToken(Base):
    """Proof of identity, which POST /accounts takes."""

    __tablename__ = "registration_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    person_id: Mapped[UUID] = mapped_column(ForeignKey("insured_persons.id"))
    code_hash: Mapped[str | None]  # Of the RegistrationCode. None: earned by answering questions.
    used_at: Mapped[datetime | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)

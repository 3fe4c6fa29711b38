from datetime import date
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, PrimaryKey
from amparo.schemas import StateCode


class Sex(StrEnum):
    FEMALE = "female"
    MALE = "male"


class InsuredPerson(Base):
    """The agency's record of a person. It exists before the account, and outlives it."""

    __tablename__ = "insured_persons"

    id: Mapped[PrimaryKey]
    cpf: Mapped[str] = mapped_column(unique=True)
    full_name: Mapped[str]
    social_name: Mapped[str | None]
    sex: Mapped[Sex]
    birth_date: Mapped[date]
    mother_name: Mapped[str | None]
    birth_state: Mapped[StateCode | None]  # None: born abroad.

    @property
    def display_name(self) -> str:
        return self.social_name or self.full_name

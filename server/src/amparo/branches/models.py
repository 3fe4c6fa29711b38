from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, PrimaryKey
from amparo.schemas import StateCode


class Branch(Base):
    __tablename__ = "branches"

    id: Mapped[PrimaryKey]
    code: Mapped[str] = mapped_column(unique=True)  # The agency's own identifier.
    name: Mapped[str]
    state: Mapped[StateCode]
    city: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    hours: Mapped[str]
    time_zone: Mapped[str]
    offers_assessment: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)


class Municipality(Base):
    __tablename__ = "municipalities"

    ibge_code: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    state: Mapped[StateCode] = mapped_column(index=True)
    lat: Mapped[float]
    lng: Mapped[float]


class Dataset(StrEnum):
    BRANCHES = "branches"
    MUNICIPALITIES = "municipalities"
    SLOTS = "slots"


class DatasetVersion(Base):
    """Changes with every operator write to a dataset, so that each API process can cache it."""

    __tablename__ = "dataset_versions"

    dataset: Mapped[Dataset] = mapped_column(primary_key=True)
    version: Mapped[UUID]

from datetime import datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from amparo.clock import get_current_time
from amparo.database import Base, CreationTime, PrimaryKey


class Job(Base):
    """An outbox row. It is deleted in the transaction in which its handler succeeds."""

    __tablename__ = "jobs"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    arguments: Mapped[dict[str, str]] = mapped_column(JSONB)
    failure_count: Mapped[int] = mapped_column(default=0)
    run_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    created_at: Mapped[CreationTime]

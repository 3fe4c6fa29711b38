from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, CreationTime, PrimaryKey


class Upload(Base):
    """A photo in the photo directory. `purge_unused_uploads` deletes the row with its file."""

    __tablename__ = "uploads"
    __table_args__ = (
        UniqueConstraint("person_id", "idempotency_key"),
        Index(None, "expires_at", postgresql_where=text("NOT attached")),
    )

    id: Mapped[PrimaryKey]
    person_id: Mapped[UUID] = mapped_column(ForeignKey("insured_persons.id"))
    idempotency_key: Mapped[UUID]
    attached: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]  # Applies until the upload is attached to a request.

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base


class PasswordResetCode(Base):
    """The last code sent to a user. A new one replaces it."""

    __tablename__ = "password_reset_codes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)

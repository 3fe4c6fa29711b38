from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from amparo.database import Base, CreationTime, PrimaryKey


class UserSession(Base):
    """A signed-in device. Deleting the row ends the session."""

    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_name: Mapped[str]
    device_credential_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("device_credentials.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]
    last_active_at: Mapped[CreationTime]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class DeviceCredential(Base):
    """A secret that a device exchanges for a new session after a biometric check."""

    __tablename__ = "device_credentials"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    secret_hash: Mapped[str] = mapped_column(unique=True)
    device_name: Mapped[str]
    created_at: Mapped[CreationTime]
    last_used_at: Mapped[CreationTime]
    expires_at: Mapped[datetime] = mapped_column(index=True)

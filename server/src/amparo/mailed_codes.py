"""Six-digit, single-use codes that prove access to a mailbox."""

import secrets
from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError
from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from amparo.accounts.models import User
from amparo.clock import get_current_time
from amparo.database import Base
from amparo.digit_codes import generate_digits, parse_digits
from amparo.hashing import hash_secret
from amparo.mail.service import send_mail
from amparo.persons.models import InsuredPerson
from amparo.schemas import FieldErrorCode

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5


class MailedCode(Base):
    """The last code sent to a user for one purpose. Each purpose is a subclass with a table."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


def parse_code(text: str) -> str:
    digits = parse_digits(text, length=CODE_LENGTH)
    if digits is None:
        raise PydanticCustomError(FieldErrorCode.INVALID.value, "Code must have 6 digits")
    return digits


TypedCode = Annotated[str, StringConstraints(max_length=40), AfterValidator(parse_code)]


def hash_code(*, user: User, recipient: str, code: str) -> str:
    """Bind the code to its recipient and to the login, so that changing the login revokes it."""
    return hash_secret(f"{recipient}:{user.email}:{user.password_hash}:{code}")


async def send_code(
    session: AsyncSession, model: type[MailedCode], *, user: User, recipient: str, template: str
) -> None:
    """Replace the user's code. Call it from a job, so that the lifetime starts at delivery."""
    code = generate_digits(CODE_LENGTH)
    values = {
        "code_hash": hash_code(user=user, recipient=recipient, code=code),
        "failure_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    await session.execute(
        insert(model)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[model.user_id], set_=values)
    )
    person = await session.get_one(InsuredPerson, user.id)
    await send_mail(
        recipient=recipient,
        template_name=template,
        name=person.display_name,
        code=code,
        lifetime_minutes=CODE_LIFETIME // timedelta(minutes=1),
    )


async def consume_code(
    session: AsyncSession, model: type[MailedCode], *, user: User, recipient: str, code: str
) -> bool:
    """Return False if `code` is refused. The caller still commits, to keep the failure count."""
    stored_code = await session.get(model, user.id, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.failure_count >= MAX_CODE_ATTEMPTS
    ):
        return False
    code_hash = hash_code(user=user, recipient=recipient, code=code)
    if not secrets.compare_digest(stored_code.code_hash, code_hash):
        stored_code.failure_count += 1
        return False
    await session.delete(stored_code)
    return True

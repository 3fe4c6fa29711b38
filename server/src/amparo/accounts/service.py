"""Creates, recovers and closes accounts, and replaces passwords."""

from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.errors import AccountExistsError, EmailInUseError
from amparo.accounts.models import User
from amparo.clock import get_current_time
from amparo.identity.registration import consume_token
from amparo.identity.service import clear_lock
from amparo.jobs.service import enqueue_job
from amparo.sessions.models import DeviceCredential
from amparo.sessions.service import Caller, end_sessions, load_caller
from amparo.sessions.sign_in import reset_sign_in_attempts

EMAIL_IN_USE_DETAIL = "email belongs to another account"


async def register_user(
    session: AsyncSession, *, registration_token: str, email: str, password_hash: str
) -> UUID:
    """Create the token's account, or recover it if it exists and the token is the agency's."""
    token = await consume_token(session, token=registration_token)
    user = await session.get(User, token.person_id, with_for_update=True)
    if user is not None and token.code_hash is not None:
        await recover_user(session, user=user, email=email, password_hash=password_hash)
    else:
        await insert_user(
            session, person_id=token.person_id, email=email, password_hash=password_hash
        )
    await clear_lock(session, person_id=token.person_id)
    return token.person_id


async def insert_user(
    session: AsyncSession, *, person_id: UUID, email: str, password_hash: str
) -> None:
    now = get_current_time()
    user_id = await session.scalar(
        insert(User)
        .values(
            id=person_id,
            email=email,
            password_hash=password_hash,
            verified_at=now,
            terms_accepted_at=now,
        )
        .on_conflict_do_nothing()
        .returning(User.id)
    )
    if user_id is not None:
        return
    if await session.scalar(select(User.id).where(User.id == person_id)):
        raise AccountExistsError("This CPF already has an account")
    raise EmailInUseError(EMAIL_IN_USE_DETAIL)


async def recover_user(
    session: AsyncSession, *, user: User, email: str, password_hash: str
) -> None:
    await replace_email(session, user=user, email=email, notice_template="account_recovered")
    user.verified_at = user.terms_accepted_at = get_current_time()
    await replace_password(
        session, user_id=user.id, password_hash=password_hash, except_session_id=None
    )


async def replace_email(
    session: AsyncSession, *, user: User, email: str, notice_template: str
) -> None:
    """Set the address, and mail `notice_template` to the previous one."""
    enqueue_notice(session, user_id=user.id, recipient=user.email, template=notice_template)
    user.email = email
    try:
        await session.flush()
    except IntegrityError as error:
        raise EmailInUseError(EMAIL_IN_USE_DETAIL) from error


async def lock_own_account(session: AsyncSession, *, caller: Caller) -> None:
    """Raise if a password reset or a closure has ended the session since it was authenticated."""
    await session.execute(select(User.id).where(User.id == caller.user_id).with_for_update())
    await load_caller(session, session_id=caller.session_id)


async def replace_password(
    session: AsyncSession, *, user_id: UUID, password_hash: str, except_session_id: UUID | None
) -> None:
    """Set the password, end the other sessions and every device credential, and tell the user."""
    result = await session.execute(
        update(User)
        .where(User.id == user_id)
        .values(password_hash=password_hash)
        .returning(User.email)
    )
    email = result.scalar_one()
    await session.execute(delete(DeviceCredential).where(DeviceCredential.user_id == user_id))
    await end_sessions(session, user_id=user_id, except_session_id=except_session_id)
    await reset_sign_in_attempts(session, user_id=user_id)
    enqueue_notice(session, user_id=user_id, recipient=email, template="password_changed")


def enqueue_notice(session: AsyncSession, *, user_id: UUID, recipient: str, template: str) -> None:
    enqueue_job(
        session,
        "send_account_notice",
        person_id=str(user_id),
        recipient=recipient,
        template_name=template,
    )


async def close_account(session: AsyncSession, *, user_id: UUID) -> None:
    """Delete the login, with every row that has its user_id. The person's records stay."""
    email = await session.scalar(delete(User).where(User.id == user_id).returning(User.email))
    if email is not None:
        enqueue_notice(session, user_id=user_id, recipient=email, template="account_closed")

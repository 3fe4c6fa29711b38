"""Registration tokens, and the agency's codes that yield one without questions."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.errors import AccountExistsError
from amparo.clock import get_current_time
from amparo.hashing import hash_secret
from amparo.identity.errors import InvalidRegistrationCodeError, RegistrationExpiredError
from amparo.identity.models import RegistrationCode, RegistrationToken
from amparo.identity.schemas import IssuedRegistrationCode, RegistrationGrant
from amparo.persons.models import InsuredPerson
from amparo.persons.service import get_person_by_id
from amparo.schemas import remove_separators

TOKEN_LIFETIME = timedelta(minutes=30)
CODE_LIFETIME = timedelta(hours=72)
CODE_ALPHABET = "34679ACDEFGHJKMNPQRTUWXY"  # Omits look-alikes such as 0 and O, or 5 and S.
CODE_GROUP_LENGTH = 4


def hash_code(code: str) -> str:
    return hash_secret(remove_separators(code).upper())


def generate_code_group() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH))


async def issue_code(session: AsyncSession, *, person_id: UUID) -> IssuedRegistrationCode:
    person = await get_person_by_id(session, person_id=person_id)
    code = f"{generate_code_group()}-{generate_code_group()}"
    expires_at = get_current_time() + CODE_LIFETIME
    values = {"code_hash": hash_code(code), "expires_at": expires_at}
    await session.execute(
        insert(RegistrationCode)
        .values(person_id=person.id, **values)
        .on_conflict_do_update(index_elements=[RegistrationCode.person_id], set_=values)
    )
    return IssuedRegistrationCode(code=code, expires_at=expires_at)


async def redeem_code(session: AsyncSession, *, cpf: str, code: str) -> RegistrationGrant:
    """Exchange a code for a token.

    The code is spent together with the token, so that a lost response or an interrupted form does
    not cost another visit to the agency.
    """
    code_hash = hash_code(code)
    person_id = await session.scalar(
        select(RegistrationCode.person_id)
        .join(InsuredPerson)
        .where(
            InsuredPerson.cpf == cpf,
            RegistrationCode.code_hash == code_hash,
            RegistrationCode.expires_at > get_current_time(),
        )
    )
    if person_id is None:
        raise InvalidRegistrationCodeError("cpf and code do not match an unexpired code")
    person = await get_person_by_id(session, person_id=person_id)
    return issue_token(
        session, person_id=person_id, code_hash=code_hash, is_recovery=person.has_account
    )


def issue_token(
    session: AsyncSession,
    *,
    person_id: UUID,
    code_hash: str | None = None,
    is_recovery: bool = False,
) -> RegistrationGrant:
    token = secrets.token_urlsafe(32)
    expires_at = get_current_time() + TOKEN_LIFETIME
    session.add(
        RegistrationToken(
            token_hash=hash_secret(token),
            person_id=person_id,
            code_hash=code_hash,
            expires_at=expires_at,
        )
    )
    return RegistrationGrant(
        registration_token=token, expires_at=expires_at, is_recovery=is_recovery
    )


async def consume_token(session: AsyncSession, *, token: str) -> RegistrationToken:
    """Spend `token` and the code that it came from. A rollback restores both."""
    now = get_current_time()
    stored_token = await session.get(RegistrationToken, hash_secret(token), with_for_update=True)
    if stored_token is None or stored_token.expires_at <= now:
        raise RegistrationExpiredError("registrationToken is unknown or has expired")
    if stored_token.used_at is not None:
        raise AccountExistsError("registrationToken has already been used for an account")
    stored_token.used_at = now

    if stored_token.code_hash is not None:
        deleted_id = await session.scalar(
            delete(RegistrationCode)
            .where(
                RegistrationCode.person_id == stored_token.person_id,
                RegistrationCode.code_hash == stored_token.code_hash,
            )
            .returning(RegistrationCode.person_id)
        )
        if deleted_id is None:
            raise RegistrationExpiredError("The code of registrationToken was used or replaced")
    return stored_token

"""The password rule, hashing, and the re-check that sensitive actions ask for."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import cache
from typing import Annotated
from uuid import UUID

from passlib.context import CryptContext
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError
from sqlalchemy import select

from amparo.accounts.models import User
from amparo.database import database
from amparo.errors import ApiError
from amparo.schemas import WITHOUT_NUL, FieldErrorCode
from amparo.settings import get_settings
from amparo.throttling.service import Throttle

MIN_PASSWORD_LENGTH = 8
CONFIRMATION_THROTTLE = Throttle("password_confirmation", 5, timedelta(minutes=15))

# One thread for each process, so that a burst of sign-ins queues here and leaves CPU for reads.
hashing_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="bcrypt")


class WrongPasswordError(ApiError):
    status = 403
    code = "wrong_password"


def normalize_password(password: str) -> str:
    """Keyboards encode an accented letter in more than one way."""
    return unicodedata.normalize("NFC", password)


def reject_weak_password(password: str) -> str:
    has_letter = any(map(str.isalpha, password))
    has_digit = any(map(str.isdecimal, password))
    if len(password) < MIN_PASSWORD_LENGTH or not has_letter or not has_digit:
        raise PydanticCustomError(
            FieldErrorCode.WEAK_PASSWORD.value,
            "Password must have at least 8 characters, with a letter and a digit",
        )
    return password


Password = Annotated[
    str, StringConstraints(max_length=256, pattern=WITHOUT_NUL), AfterValidator(normalize_password)
]
NewPassword = Annotated[Password, AfterValidator(reject_weak_password)]


@cache
def get_crypt_context() -> CryptContext:
    return CryptContext(["bcrypt_sha256"], bcrypt_sha256__rounds=get_settings().bcrypt_rounds)


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(hashing_executor, get_crypt_context().hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time whether or not there is a `password_hash`."""
    loop = asyncio.get_running_loop()
    verify = get_crypt_context().verify
    return await loop.run_in_executor(hashing_executor, verify, password, password_hash)


async def confirm_password(*, user_id: UUID, password: str) -> None:
    """Raise unless `password` is the user's. Call this before the request's first query."""
    await CONFIRMATION_THROTTLE.count_attempt(str(user_id))
    async with database.connect() as connection:
        password_hash = await connection.scalar(
            select(User.password_hash).where(User.id == user_id)
        )
    if not await verify_password(password, password_hash):
        raise WrongPasswordError("password does not match the account")
    async with database.connect() as connection:
        await CONFIRMATION_THROTTLE.reset_attempts(connection, str(user_id))

from datetime import timedelta

from fastapi import APIRouter

from amparo.accounts.passwords import hash_password
from amparo.database import Transaction, database
from amparo.password_reset import service
from amparo.password_reset.schemas import PasswordResetConfirmation, PasswordResetInput
from amparo.throttling.service import ClientAddress, Throttle

ADDRESS_THROTTLE = Throttle("password_reset_by_address", 300, timedelta(minutes=15))
# Keyed by the identifier as given, so that known and unknown accounts are throttled alike.
RESEND_THROTTLE = Throttle("password_reset_resend", 1, timedelta(minutes=1))
DAILY_THROTTLE = Throttle("password_reset_daily", 10, timedelta(days=1))

router = APIRouter(tags=["password_reset"])


@router.post("/password-reset", status_code=204)
async def request_password_reset(
    address: ClientAddress, session: Transaction, body: PasswordResetInput
) -> None:
    """Send a 6-digit code, if the account exists. The response is the same if it does not.

    Errors: throttled (with unlockAt), beyond one request a minute or ten a day.
    """
    await ADDRESS_THROTTLE.count_attempt(address)
    await RESEND_THROTTLE.count_attempt(body.identifier)
    await DAILY_THROTTLE.count_attempt(body.identifier)
    await service.request_reset(session, identifier=body.identifier)


@router.post("/password-reset/confirmation", status_code=204)
async def confirm_password_reset(address: ClientAddress, body: PasswordResetConfirmation) -> None:
    """Replace the password and end every session. Errors: invalid_reset_code, throttled."""
    await ADDRESS_THROTTLE.count_attempt(address)
    password_hash = await hash_password(body.new_password)
    async with database.begin() as session:
        is_reset = await service.reset_password(
            session, identifier=body.identifier, code=body.code, password_hash=password_hash
        )
    if not is_reset:
        raise service.InvalidResetCodeError("code is wrong, expired, used or out of attempts")

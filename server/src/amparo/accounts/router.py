from datetime import timedelta

from fastapi import APIRouter

from amparo.accounts import service
from amparo.accounts.passwords import hash_password
from amparo.accounts.schemas import AccountInput
from amparo.database import Transaction
from amparo.sessions.schemas import SessionGrant
from amparo.sessions.service import open_session
from amparo.throttling.service import ClientAddress, Throttle

ADDRESS_THROTTLE = Throttle("registration_by_address", 300, timedelta(minutes=15))
# Limits how many addresses one token can test for email_in_use.
TOKEN_THROTTLE = Throttle("registration_by_token", 20, timedelta(minutes=30))

router = APIRouter(tags=["accounts"])


@router.post("/accounts", status_code=201)
async def create_account(
    address: ClientAddress, session: Transaction, body: AccountInput
) -> SessionGrant:
    """Create the account, or recover it with a token from an agency code, and sign in.

    Errors: email_in_use (the token stays valid), account_exists, registration_expired, throttled.
    """
    await ADDRESS_THROTTLE.count_attempt(address)
    await TOKEN_THROTTLE.count_attempt(body.registration_token)
    password_hash = await hash_password(body.password)
    user_id = await service.register_user(
        session,
        registration_token=body.registration_token,
        email=body.email,
        password_hash=password_hash,
    )
    return await open_session(session, user_id=user_id, device_name=body.device_name)

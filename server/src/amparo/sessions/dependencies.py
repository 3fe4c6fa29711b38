from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from amparo.database import database
from amparo.errors import UnauthenticatedError
from amparo.sessions.service import Caller, decode_session_id, load_caller, record_activity

session_token_scheme = HTTPBearer(scheme_name="SessionToken", auto_error=False)


async def authenticate_caller(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(session_token_scheme)],
) -> Caller:
    if credentials is None:
        raise UnauthenticatedError("Authorization header with a bearer token is required")
    session_id = decode_session_id(credentials.credentials)
    async with database.connect() as connection:
        caller = await load_caller(connection, session_id=session_id)
        await record_activity(connection, caller=caller)
    return caller


CurrentCaller = Annotated[Caller, Depends(authenticate_caller)]

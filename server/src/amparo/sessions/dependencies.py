from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPBearer

from amparo.database import ReadConnection, database
from amparo.errors import UnauthenticatedError
from amparo.sessions.service import Caller, decode_session_id, load_caller, record_activity


class SessionTokenScheme(HTTPBearer):
    """Decodes the token itself, because each further dependency costs CPU in every request."""

    async def __call__(self, request: Request) -> UUID:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthenticatedError("Authorization header with a bearer token is required")
        return decode_session_id(credentials.credentials)


SessionId = Annotated[
    UUID, Depends(SessionTokenScheme(scheme_name="SessionToken", auto_error=False))
]


async def authenticate_reader(session_id: SessionId, connection: ReadConnection) -> Caller:
    caller = await load_caller(connection, session_id=session_id)
    await record_activity(connection, caller=caller)
    return caller


async def authenticate_caller(session_id: SessionId) -> Caller:
    async with database.connect() as connection:
        return await authenticate_reader(session_id, connection)


# For a route with a ReadConnection, which it shares.
ReadingCaller = Annotated[Caller, Depends(authenticate_reader)]
# For any other route. It holds no connection while the route hashes a password or reads a body.
CurrentCaller = Annotated[Caller, Depends(authenticate_caller)]

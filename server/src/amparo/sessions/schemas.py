from uuid import UUID

from amparo.schemas import ResponseModel


class SessionGrant(ResponseModel):
    token: str
    user_id: UUID

from datetime import datetime
from uuid import UUID

from pydantic import Field

from amparo.schemas import ResponseModel


class UploadReceipt(ResponseModel):
    id: UUID
    expires_at: datetime = Field(description="The last moment at which a request may name `id`")

from datetime import datetime
from uuid import UUID

from pydantic import Field

from amparo.pagination import Page
from amparo.schemas import RequestModel, ResponseModel, ShortText


class AuditFilters(RequestModel):
    operator_name: ShortText | None = None
    record_key: ShortText | None = Field(default=None, description="One of `recordKeys`")
    cursor: str | None = Field(default=None, max_length=200)


class AuditRecord(ResponseModel):
    id: UUID
    at: datetime
    operator_name: str = Field(description="The key's name, or `cli:` and the system user")
    action: str = Field(description="The method and the path, or the command")
    record_keys: list[str] = Field(description="The ids, numbers and codes that the call named")


class AuditPage(Page[AuditRecord]):
    pass

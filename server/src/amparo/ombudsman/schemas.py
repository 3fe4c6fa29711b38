from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, StringConstraints

from amparo.ombudsman.models import OmbudsmanKind, OmbudsmanStatus
from amparo.pagination import Page
from amparo.requests.operator_schemas import Protocol
from amparo.schemas import WITHOUT_NUL, RequestModel, ResponseModel, Text

# What JavaScript's String.trim() removes. Python and Pydantic each strip a different set, which
# would make the app's character counter disagree with the limits here.
JAVASCRIPT_WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)


def trim_text(value: object) -> object:
    return value.strip(JAVASCRIPT_WHITESPACE) if isinstance(value, str) else value


def join_lines(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


class OmbudsmanMessageInput(RequestModel):
    """Lengths are in code points, after trimming."""

    kind: OmbudsmanKind
    subject: Annotated[
        str,
        StringConstraints(min_length=1, max_length=100, pattern=WITHOUT_NUL),
        BeforeValidator(join_lines),
        BeforeValidator(trim_text),
    ]
    text: Annotated[
        str,
        StringConstraints(min_length=20, max_length=2000, pattern=WITHOUT_NUL),
        BeforeValidator(trim_text),
    ]
    request_id: UUID | None = Field(default=None, description="One of the caller's requests")


class OmbudsmanSummary(ResponseModel):
    id: UUID
    protocol: str
    kind: OmbudsmanKind
    subject: str
    status: OmbudsmanStatus
    due_date: date = Field(description="The last day for the answer")
    created_at: datetime


class OmbudsmanPage(Page[OmbudsmanSummary]):
    pass


class OmbudsmanDetail(OmbudsmanSummary):
    text: str
    request_id: UUID | None
    request_protocol: str | None
    request_service_name: str | None
    answer: str | None
    answered_at: datetime | None
    closed_at: datetime | None


class OmbudsmanQueueFilters(RequestModel):
    status: OmbudsmanStatus | None = None
    kind: OmbudsmanKind | None = None
    person_id: UUID | None = None
    protocol: Protocol | None = None
    cursor: str | None = Field(default=None, max_length=200)


class OmbudsmanQueueEntry(OmbudsmanDetail):
    person_id: UUID
    person_name: str


class OmbudsmanQueuePage(Page[OmbudsmanQueueEntry]):
    pass


class OmbudsmanAnswer(RequestModel):
    answer: Annotated[Text, StringConstraints(min_length=1, max_length=8000)]

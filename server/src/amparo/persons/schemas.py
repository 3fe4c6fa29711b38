from datetime import date
from uuid import UUID

from amparo.persons.models import Sex
from amparo.schemas import Cpf, PastDate, RequestModel, ResponseModel, ShortText, StateCode


class PersonInput(RequestModel):
    """The whole record, keyed by CPF. An omitted optional field is cleared."""

    cpf: Cpf
    full_name: ShortText
    social_name: ShortText | None = None
    sex: Sex
    birth_date: PastDate
    mother_name: ShortText | None = None
    birth_state: StateCode | None = None


class PersonSearch(RequestModel):
    cpf: Cpf


class PersonRecord(ResponseModel):
    id: UUID
    cpf: str
    full_name: str
    social_name: str | None
    sex: Sex
    birth_date: date
    mother_name: str | None
    birth_state: StateCode | None
    has_account: bool

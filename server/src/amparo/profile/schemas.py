from datetime import date, datetime
from uuid import UUID

from amparo.persons.models import Sex
from amparo.schemas import ResponseModel, StateCode


class Profile(ResponseModel):
    id: UUID
    cpf: str
    full_name: str
    social_name: str | None
    display_name: str
    sex: Sex
    birth_date: date
    mother_name: str | None
    birth_state: StateCode | None
    email: str
    phone: str | None
    verified_at: datetime

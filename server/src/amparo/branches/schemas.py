from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from amparo.schemas import RequestModel, ResponseModel, ShortText, StateCode, Text

MAX_BATCH_SIZE = 6000

# The first two digits of a municipality's IBGE code.
STATES_BY_IBGE_PREFIX = {
    "11": "RO", "12": "AC", "13": "AM", "14": "RR", "15": "PA", "16": "AP", "17": "TO",
    "21": "MA", "22": "PI", "23": "CE", "24": "RN", "25": "PB", "26": "PE", "27": "AL",
    "28": "SE", "29": "BA", "31": "MG", "32": "ES", "33": "RJ", "35": "SP", "41": "PR",
    "42": "SC", "43": "RS", "50": "MS", "51": "MT", "52": "GO", "53": "DF",
}  # fmt: skip


def check_state_prefix(ibge_code: str) -> str:
    if ibge_code[:2] not in STATES_BY_IBGE_PREFIX:
        raise ValueError(f"ibgeCode starts with {ibge_code[:2]}, which is not the code of a state")
    return ibge_code


# Brazil's bounding box, which also rejects a missing minus sign and most swapped coordinates.
Latitude = Annotated[float, Field(ge=-34, le=6)]
Longitude = Annotated[float, Field(ge=-75, le=-28)]
BranchCode = Annotated[Text, StringConstraints(min_length=1, max_length=40)]
IbgeCode = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{7}$"),
    AfterValidator(check_state_prefix),
]
TimeZoneName = Literal[
    "America/Araguaina",
    "America/Bahia",
    "America/Belem",
    "America/Boa_Vista",
    "America/Campo_Grande",
    "America/Cuiaba",
    "America/Eirunepe",
    "America/Fortaleza",
    "America/Maceio",
    "America/Manaus",
    "America/Noronha",
    "America/Porto_Velho",
    "America/Recife",
    "America/Rio_Branco",
    "America/Santarem",
    "America/Sao_Paulo",
]


class BranchInput(RequestModel):
    """The whole record, keyed by `code`."""

    code: BranchCode
    name: ShortText
    state: StateCode
    city: ShortText
    address: ShortText
    lat: Latitude
    lng: Longitude
    hours: ShortText = Field(description="Opening hours as the user reads them")
    time_zone: TimeZoneName
    offers_assessment: bool
    active: bool = Field(default=True, description="False hides the branch and its free slots")


class MunicipalityInput(RequestModel):
    """The whole record, keyed by `ibgeCode`, which also determines the state."""

    ibge_code: IbgeCode
    name: ShortText
    lat: Latitude
    lng: Longitude

    @property
    def state(self) -> StateCode:
        return StateCode(STATES_BY_IBGE_PREFIX[self.ibge_code[:2]])


class BranchBatch(RequestModel):
    branches: list[BranchInput] = Field(max_length=MAX_BATCH_SIZE)


class MunicipalityBatch(RequestModel):
    municipalities: list[MunicipalityInput] = Field(max_length=MAX_BATCH_SIZE)


class DirectoryUpdateResult(ResponseModel):
    changed_count: int = Field(description="Rows that were created or whose values changed")


class BranchView(ResponseModel):
    id: UUID
    name: str
    state: StateCode
    city: str
    address: str
    lat: float
    lng: float
    hours: str
    offers_assessment: bool


class BranchRecord(BranchView):
    code: str
    time_zone: str
    active: bool


class MunicipalityView(ResponseModel):
    ibge_code: str
    name: str
    lat: float
    lng: float

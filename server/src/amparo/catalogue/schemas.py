from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from amparo.catalogue.fields import FormField, FormFields
from amparo.catalogue.models import ServiceCategory, ServiceScreen
from amparo.schemas import RequestModel, ResponseModel, ShortText

IconName = Annotated[str, StringConstraints(pattern=r"^[a-z0-9-]+$", max_length=60)]


class ServiceTypeView(ResponseModel):
    id: UUID
    code: str
    name: str
    category: ServiceCategory
    description: str
    needed_items: list[str]
    search_terms: list[str]
    icon: str = Field(description="A Material Icons name")
    position: int
    estimated_minutes: int
    screen: ServiceScreen | None
    form_title: str | None
    form_fields: list[FormField]
    requires_assessment: bool
    requires_period_review: bool
    requires_appealed_request: bool
    requires_password: bool
    active: bool


class ServiceTypeDefinition(RequestModel):
    name: ShortText
    category: ServiceCategory
    description: ShortText
    needed_items: list[ShortText] = Field(default=[], max_length=20)
    search_terms: list[ShortText] = Field(default=[], max_length=40)
    icon: IconName = "description"
    position: int = Field(default=1000, ge=0, le=100_000)
    estimated_minutes: int = Field(default=5, ge=1, le=120)
    screen: ServiceScreen | None = None
    form_title: ShortText | None = None
    form_fields: FormFields = Field(default=[])
    requires_assessment: bool = False
    requires_period_review: bool = False
    requires_appealed_request: bool = False
    requires_password: bool = False
    active: bool = True

    @model_validator(mode="after")
    def check_screen_has_no_form(self) -> Self:
        if self.screen and self.form_fields:
            raise ValueError("A service with a screen has no formFields")
        return self

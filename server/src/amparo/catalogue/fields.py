"""The fields of a request form. Their rules are data, which the app and the server both apply."""

from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    ConfigDict,
    Field,
    StringConstraints,
    TypeAdapter,
    model_validator,
)
from pydantic.alias_generators import to_camel

from amparo.catalogue.formats import FORMAT_RULES, TextFormat
from amparo.schemas import ResponseModel, ShortText

MAX_ANSWER_LENGTH = 2000
MAX_FIELD_COUNT = 30
MAX_PHOTO_COUNT = 5

FieldKey = Annotated[str, StringConstraints(pattern=r"^[a-z][A-Za-z0-9]*$", max_length=40)]
Code = Annotated[str, StringConstraints(pattern=r"^[a-z][a-z0-9_]*$", max_length=60)]
AnswerLength = Annotated[int, Field(ge=1, le=MAX_ANSWER_LENGTH)]
IntegerLimit = Annotated[int, Field(ge=0, le=999_999_999)]


class BaseFormField(ResponseModel):
    # Operators also send these models, so OpenAPI must give their input names in camelCase.
    model_config = ConfigDict(extra="forbid", alias_generator=to_camel)

    key: FieldKey
    label: ShortText
    hint: ShortText | None = None
    required: bool = True


class TextFormField(BaseFormField):
    """Lengths count the code points of the canonical form. Value limits apply to `integer`."""

    type: Literal["text"]
    format: TextFormat = TextFormat.PLAIN
    min_length: AnswerLength = 1
    max_length: AnswerLength = 200
    min_value: IntegerLimit = 0
    max_value: IntegerLimit = 999_999_999
    pattern: ShortText | None = Field(
        default=None, description="What the canonical form matches. The server sets it by `format`"
    )

    @model_validator(mode="after")
    def derive_pattern(self) -> Self:
        self.pattern = FORMAT_RULES[self.format].pattern
        return self

    @model_validator(mode="after")
    def check_limits(self) -> Self:
        if self.min_length > self.max_length or self.min_value > self.max_value:
            raise ValueError("minLength and minValue must not exceed maxLength and maxValue")
        return self


class DateFormField(BaseFormField):
    type: Literal["date"]
    past_only: bool = Field(default=True, description="Refuses a date after today in Brasília")
    not_before: FieldKey | None = Field(default=None, description="An earlier date field's key")


class ChoiceOption(ResponseModel):
    value: Code
    label: ShortText


class ChoiceFormField(BaseFormField):
    type: Literal["choice"]
    options: list[ChoiceOption] = Field(min_length=2, max_length=30)

    @model_validator(mode="after")
    def check_unique_values(self) -> Self:
        if len({option.value for option in self.options}) < len(self.options):
            raise ValueError("options must have unique values")
        return self


class PhotoFormField(BaseFormField):
    type: Literal["photo"]


AnswerFormField = TextFormField | DateFormField | ChoiceFormField
FormField = Annotated[AnswerFormField | PhotoFormField, Field(discriminator="type")]


def check_form_consistency(fields: list[FormField]) -> list[FormField]:
    earlier_fields: dict[str, FormField] = {}
    for field in fields:
        if field.key in earlier_fields:
            raise ValueError(f"key {field.key!r} is repeated")
        if (
            isinstance(field, DateFormField)
            and field.not_before
            and not isinstance(earlier_fields.get(field.not_before), DateFormField)
        ):
            raise ValueError(f"notBefore of {field.key!r} must name an earlier date field")
        earlier_fields[field.key] = field
    if sum(isinstance(field, PhotoFormField) for field in fields) > MAX_PHOTO_COUNT:
        raise ValueError(f"A form has at most {MAX_PHOTO_COUNT} photo fields")
    return fields


FormFields = Annotated[
    list[FormField], Field(max_length=MAX_FIELD_COUNT), AfterValidator(check_form_consistency)
]
form_fields_adapter: TypeAdapter[list[FormField]] = TypeAdapter(FormFields)

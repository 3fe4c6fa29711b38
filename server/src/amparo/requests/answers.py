"""Validates a submitted form against its service's fields."""

from collections.abc import Mapping, Sequence
from datetime import date
from uuid import UUID

from pydantic_core import PydanticCustomError

from amparo.catalogue.fields import (
    AnswerFormField,
    ChoiceFormField,
    DateFormField,
    FormField,
    PhotoFormField,
    TextFormField,
)
from amparo.catalogue.formats import (
    TextFormat,
    normalize_line,
    parse_formatted_text,
    parse_typed_date,
)
from amparo.errors import FieldError, InvalidFieldsError
from amparo.requests.schemas import AnswerLabel
from amparo.schemas import FieldErrorCode, reject_future_date


def parse_text_answer(field: TextFormField, text: str) -> str:
    value = parse_formatted_text(text, field.format)
    if len(value) < field.min_length:
        raise PydanticCustomError(FieldErrorCode.TOO_SHORT.value, "Value is shorter than minLength")
    if len(value) > field.max_length:
        raise PydanticCustomError(FieldErrorCode.TOO_LONG.value, "Value is longer than maxLength")
    if field.format is TextFormat.INTEGER and not field.min_value <= int(value) <= field.max_value:
        raise PydanticCustomError(
            FieldErrorCode.INVALID.value, "Value is not between minValue and maxValue"
        )
    if field.format is TextFormat.MONTH:
        reject_future_date(date.fromisoformat(f"{value}-01"))
    return value


def parse_date_answer(field: DateFormField, text: str, earlier_answers: Mapping[str, str]) -> str:
    value = parse_typed_date(text)
    if field.past_only:
        reject_future_date(value)
    earliest_date = field.not_before and earlier_answers.get(field.not_before)
    if earliest_date and value < date.fromisoformat(earliest_date):
        raise PydanticCustomError(
            FieldErrorCode.END_BEFORE_START.value, "Date is before the field named in notBefore"
        )
    return value.isoformat()


def parse_answer(field: AnswerFormField, text: str, earlier_answers: Mapping[str, str]) -> str:
    if isinstance(field, TextFormField):
        return parse_text_answer(field, text)
    if isinstance(field, DateFormField):
        return parse_date_answer(field, text, earlier_answers)
    if all(option.value != text for option in field.options):
        raise PydanticCustomError(FieldErrorCode.INVALID.value, "Value is not one of the options")
    return text


def find_key_errors(
    group: str, fields: Sequence[FormField], filled_keys: Sequence[str]
) -> list[FieldError]:
    """Report the required fields that are empty, and the keys that are not fields."""
    known_keys = {field.key for field in fields}
    missing_errors = [
        FieldError(
            field=f"{group}.{field.key}", code=FieldErrorCode.REQUIRED, message="Field required"
        )
        for field in fields
        if field.required and field.key not in filled_keys
    ]
    unknown_errors = [
        FieldError(
            field=f"{group}.{key}",
            code=FieldErrorCode.NOT_ALLOWED,
            message="The service has no such field",
        )
        for key in filled_keys
        if key not in known_keys
    ]
    return missing_errors + unknown_errors


def parse_form(
    fields: Sequence[FormField], *, answers: Mapping[str, str], photos: Mapping[str, list[UUID]]
) -> dict[str, str]:
    """Return the canonical answers by key, or raise one error that names every invalid field."""
    answer_fields = [field for field in fields if not isinstance(field, PhotoFormField)]
    photo_fields = [field for field in fields if isinstance(field, PhotoFormField)]
    answered_keys = [key for key, text in answers.items() if normalize_line(text)]
    errors = find_key_errors("answers", answer_fields, answered_keys)
    errors += find_key_errors("photos", photo_fields, [key for key in photos if photos[key]])

    values: dict[str, str] = {}
    for field in answer_fields:
        if field.key not in answered_keys:
            continue
        try:
            values[field.key] = parse_answer(field, answers[field.key], values)
        except PydanticCustomError as error:
            code = FieldErrorCode(error.type)
            errors.append(
                FieldError(field=f"answers.{field.key}", code=code, message=error.message())
            )
    if errors:
        raise InvalidFieldsError(*errors)
    return values


def build_answer_label(field: AnswerFormField, value: str) -> AnswerLabel:
    if isinstance(field, ChoiceFormField):
        label = next(option.label for option in field.options if option.value == value)
        return AnswerLabel(key=field.key, label=field.label, format="choice", choice_label=label)
    if isinstance(field, DateFormField):
        return AnswerLabel(key=field.key, label=field.label, format="date")
    return AnswerLabel(key=field.key, label=field.label, format=field.format)


def build_answer_labels(
    fields: Sequence[FormField], answers: Mapping[str, str]
) -> list[dict[str, str]]:
    """Return what `ServiceRequest.answer_labels` stores, in form order."""
    return [
        build_answer_label(field, answers[field.key]).model_dump(mode="json", exclude_none=True)
        for field in fields
        if not isinstance(field, PhotoFormField) and field.key in answers
    ]

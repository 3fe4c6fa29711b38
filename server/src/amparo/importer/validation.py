"""Turns the cells of one line into a row that the API's schema accepts."""

from typing import Any

from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails

from amparo.importer.cells import clean_cell
from amparo.importer.errors import InvalidFileError, describe_cell_error
from amparo.importer.kinds import ImportKind, Values
from amparo.importer.reader import Header

REASONS_BY_ERROR_TYPE = {
    "missing": "A value is required",
    "union_tag_not_found": "A value is required",
    "extra_forbidden": "Must be empty in this type of line",
}


def get_header_name(kind: ImportKind[Any], header: Header, field: str) -> str:
    """Return the column's name as the file spells it, or its usual name if the file lacks it."""
    index = header.find_index(field)
    if index is not None:
        return header.names[index]
    return next(column.headers[0] for column in kind.columns if column.field == field)


def check_cell_count(header: Header, line_number: int, cells: list[str]) -> None:
    if len(cells) == len(header.names):
        return
    is_short = any(header.names[len(cells) :])
    # With commas, even an empty surplus cell may come from an unquoted decimal comma.
    is_long = len(cells) > len(header.names) and (
        header.delimiter == "," or any(cells[len(header.names) :])
    )
    if is_short or is_long:
        cause = (
            "the row is incomplete"
            if is_short
            else f"a value with {header.delimiter!r} needs quotes"
        )
        raise InvalidFileError(
            f"line {line_number}: Expected {len(header.names)} cells, found {len(cells)}; {cause}"
        )


def parse_cells(header: Header, line_number: int, cells: list[str]) -> Values:
    check_cell_count(header, line_number, cells)
    values = {}
    messages = []
    for index, column in header.columns_by_index.items():
        try:
            if text := clean_cell(cells[index]):
                values[column.field] = column.parse(text)
        except ValueError as error:
            messages.append(
                describe_cell_error(
                    line_number=line_number,
                    header=header.names[index],
                    value=cells[index],
                    reason=str(error),
                )
            )
    if messages:
        raise InvalidFileError(*messages)
    return values


def validate_line(
    kind: ImportKind[Any], header: Header, line_number: int, cells: list[str]
) -> tuple[str, Any]:
    """Return the key and the validated row, or raise InvalidFileError for its refused cells."""

    def describe_error(details: ErrorDetails) -> str:
        location = to_snake(str(details["loc"][-1])) if details["loc"] else ""
        field = kind.fields_by_model_location.get(location, location)
        index = header.find_index(field)
        is_missing = details["input"] is None
        reason = REASONS_BY_ERROR_TYPE.get("missing" if is_missing else details["type"])
        return describe_cell_error(
            line_number=line_number,
            header=get_header_name(kind, header, field),
            value="" if index is None else cells[index],
            reason=reason or details["msg"].removeprefix("Value error, "),
        )

    values = parse_cells(header, line_number, cells)
    try:
        row = kind.validate_row(values)
    except ValidationError as error:
        raise InvalidFileError(*dict.fromkeys(map(describe_error, error.errors()))) from error
    return " ".join(getattr(row, field) for field in kind.key_fields), row

"""Streams the rows of a CSV file, whatever its encoding, delimiter and title rows."""

import csv
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import TextIO

from charset_normalizer import from_bytes

from amparo.importer.cells import normalize_name
from amparo.importer.columns import Column
from amparo.importer.errors import InvalidFileError

ENCODINGS = ["utf_8", "cp1252"]
ENCODING_ADVICE = "Save the file as CSV, in UTF-8 or Windows-1252."
ENCODING_SAMPLE_LINE_COUNT = 1000
DELIMITERS = ";,\t|"
HEADER_SEARCH_LINE_COUNT = 50


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    names: list[str]
    columns_by_index: dict[int, Column]

    @property
    def unknown_names(self) -> list[str]:
        return [
            name
            for index, name in enumerate(self.names)
            if name and index not in self.columns_by_index
        ]

    def find_index(self, field: str) -> int | None:
        indexes = (
            index for index, column in self.columns_by_index.items() if column.field == field
        )
        return next(indexes, None)


def open_text(path: Path) -> TextIO:
    # Only lines outside ASCII tell the encodings apart, and the first may come late in the file.
    with path.open("rb") as binary_file:
        lines = (line for line in binary_file if not line.isascii())
        sample = b"".join(islice(lines, ENCODING_SAMPLE_LINE_COUNT))
    match = from_bytes(sample, cp_isolation=ENCODINGS, threshold=1).best()
    if match is None:
        raise InvalidFileError(f"The file is not text in a supported encoding. {ENCODING_ADVICE}")
    return path.open(encoding="utf_8_sig" if match.bom else match.encoding, newline="")


def iterate_rows(
    file: TextIO, delimiter: str, first_line_number: int
) -> Iterator[tuple[int, list[str]]]:
    """Yield each row that is not blank, with the number of the line on which it starts."""
    file.seek(0)
    lines = islice(file, first_line_number - 1, None)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    line_number = first_line_number
    try:
        for cells in reader:
            if "".join(cells).strip():
                yield line_number, cells
            line_number = first_line_number + reader.line_num
    except csv.Error as error:
        raise InvalidFileError(f"line {line_number}: Malformed quotes ({error})") from error
    except UnicodeDecodeError as error:
        raise InvalidFileError(
            f"The encoding changes after line {line_number}. {ENCODING_ADVICE}"
        ) from error


def find_header(file: TextIO, columns: Sequence[Column]) -> Header:
    """Take the line and the delimiter that give the most known column names."""
    columns_by_name = {
        normalize_name(name): column
        for column in columns
        for name in (column.field, *column.headers)
    }

    def parse_header(line_number: int, line: str, delimiter: str) -> Header:
        cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True), [])
        names = [cell.strip() for cell in cells]
        columns_by_index = {
            index: column
            for index, name in enumerate(names)
            if (column := columns_by_name.get(normalize_name(name)))
        }
        return Header(line_number, delimiter, names, columns_by_index)

    try:
        candidates = [
            parse_header(line_number, line, delimiter)
            for line_number, line in enumerate(islice(file, HEADER_SEARCH_LINE_COUNT), start=1)
            for delimiter in DELIMITERS
        ]
    except (csv.Error, UnicodeDecodeError) as error:
        raise InvalidFileError(f"The file is not CSV. {ENCODING_ADVICE}") from error

    header = max(candidates, key=lambda candidate: len(candidate.columns_by_index), default=None)
    if header is None or not header.columns_by_index:
        expected = ", ".join(column.headers[0] for column in columns)
        raise InvalidFileError(
            f"No header in the first {HEADER_SEARCH_LINE_COUNT} lines. "
            f"Expected the columns {expected}. {ENCODING_ADVICE}"
        )
    check_header(header, columns)
    return header


def check_header(header: Header, columns: Sequence[Column]) -> None:
    found_columns = list(header.columns_by_index.values())
    reasons = []
    for column in columns:
        name = column.headers[0]
        if found_columns.count(column) > 1:
            reasons.append(f"Column {name!r} appears more than once")
        elif column not in found_columns and not column.optional:
            reasons.append(f"Column {name!r} is missing")
        elif column not in found_columns and header.unknown_names:
            # Reading a misspelt column as absent would clear that field in every record.
            reasons.append(
                f"Column {name!r} is missing, and may be one of the unknown columns "
                f"{header.unknown_names}; rename that one, or add {name!r} with empty cells"
            )
    if reasons:
        raise InvalidFileError(*(f"line {header.line_number}: {reason}" for reason in reasons))

from datetime import date

import pytest
from pydantic_core import PydanticCustomError

from amparo.catalogue.formats import TextFormat, parse_formatted_text, parse_typed_date


@pytest.mark.parametrize(
    ("text_format", "text", "expected"),
    [
        ("plain", " Maria \n d’Ávila\u200e ", "Maria d’Ávila"),
        ("multiline", " Linha um\r\nLinha dois ", "Linha um\nLinha dois"),
        ("cpf", "\u202a111.444.777–35\u202c", "11144477735"),
        ("cpf", "012.345.678-90", "01234567890"),
        ("money", "R$\u00a01.234,56", "1234.56"),
        ("money", "1.234", "1234.00"),
        ("money", "1234.5", "1234.50"),
        ("money", "0", "0.00"),
        ("integer", "04", "4"),
        ("month", "3/2026", "2026-03"),
        ("month", "032026", "2026-03"),
        ("month", "2026-03", "2026-03"),
        ("benefit_number", "012.345.678-9", "0123456789"),
        ("bank_code", "1", "001"),
        ("bank_branch", "123", "0123"),
        ("bank_branch", "123-4", "0123-4"),
        ("bank_branch", "1234x", "1234-X"),
        ("bank_account", "12.345–x", "12345-X"),
        ("bank_account", "0012345", "001234-5"),
    ],
)
def test_typed_text_gives_its_canonical_form(text_format, text, expected):
    assert parse_formatted_text(text, TextFormat(text_format)) == expected


@pytest.mark.parametrize(
    ("text_format", "text"),
    [
        ("cpf", "111.111.111-11"),
        ("money", "1,234.56"),
        ("money", "-5,00"),
        ("money", "10,999"),
        ("money", "R$"),
        ("integer", "2,5"),
        ("integer", "²"),
        ("month", "13/2026"),
        ("benefit_number", "123456789"),
        ("bank_code", "-"),
        ("bank_code", "Caixa"),
        ("bank_branch", "123456"),
        ("bank_account", "12X45-6"),
        ("bank_account", "7"),
    ],
)
def test_malformed_text_is_refused(text_format, text):
    with pytest.raises(PydanticCustomError):
        parse_formatted_text(text, TextFormat(text_format))


@pytest.mark.parametrize("text", ["1966-03-01", "1/3/1966", "01031966", " 01.03.1966\u200e"])
def test_typed_date_is_parsed(text):
    assert parse_typed_date(text) == date(1966, 3, 1)


@pytest.mark.parametrize("text", ["31/02/1966", "1/3/66", "01/03/1066", "ontem"])
def test_malformed_date_is_refused(text):
    with pytest.raises(PydanticCustomError, match="not a calendar date"):
        parse_typed_date(text)

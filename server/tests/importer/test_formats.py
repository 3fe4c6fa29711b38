from datetime import date

import pytest

from amparo.persons.models import InsuredPerson
from tests.importer.files import collect_errors, import_lines, select_rows
from tests.support.factories import generate_cpf

HEADER = "cpf;nome;sexo;data_nascimento"
ROW = "012.345.678-90;Conceição d’Ávila;F;04/03/1961"


@pytest.mark.parametrize(
    ("lines", "options"),
    [
        (["cpf,fullName,sex,birthDate", "01234567890,Conceição d’Ávila,female,1961-03-04"], {}),
        ([HEADER, ROW], {"encoding": "utf-8-sig"}),
        ([HEADER, ROW], {"encoding": "cp1252", "newline": "\r\n"}),
        ([HEADER.replace(";", "\t"), ROW.replace(";", "\t")], {}),
        (["CPF;NOME COMPLETO;Sexo;Data de Nascimento", ROW], {}),
        (["Relação de segurados, por nome;;;", "", HEADER, ";;;", ROW, ""], {}),
        ([HEADER, "1234567890;Conceição d’Ávila;f;4/3/1961;"], {}),
    ],
    ids=["clean", "bom", "windows", "tabs", "headers", "title_and_blanks", "dropped_zero"],
)
async def test_office_file_gives_the_same_person(lines, options):
    await import_lines("persons", *lines, **options)

    rows = await select_rows(InsuredPerson.cpf, InsuredPerson.full_name, InsuredPerson.birth_date)
    assert rows == [("01234567890", "Conceição d’Ávila", date(1961, 3, 4))]


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
async def test_first_accent_may_come_late_in_the_file(encoding):
    ascii_rows = [f"{generate_cpf()};Ana Lima;F;04/03/1961" for _ in range(1100)]

    await import_lines("persons", HEADER, *ascii_rows, ROW, encoding=encoding)

    assert (await select_rows(InsuredPerson.full_name))[-1] == ("Conceição d’Ávila",)


async def test_error_names_the_line_column_and_value():
    errors = await collect_errors(
        "persons", "Título", HEADER, "", "012.345.678-91;Ana;F;04/03/1961"
    )

    assert errors == [
        "line 4, column 'cpf', value '012.345.678-91': "
        "CPF must have 11 digits with valid check digits"
    ]


async def test_reporting_stops_after_20_errors():
    errors = await collect_errors("persons", HEADER, *["01234567890;;F;04/03/1961"] * 30)

    assert errors[19:] == [
        "line 21, column 'nome', value '': A value is required",
        "Stopped after 20 errors.",
    ]


@pytest.mark.parametrize(
    ("lines", "expected_start"),
    [
        ([], "No header in the first 50 lines"),
        (["cpf;nome;sexo"], "line 1: Column 'data_nascimento' is missing"),
        ([f"{HEADER};CPF"], "line 1: Column 'cpf' appears more than once"),
        ([f"{HEADER};nome_socal"], "line 1: Column 'nome_social' is missing, and may be"),
        ([HEADER, "01234567890;Ana;F"], "line 2: Expected 4 cells, found 3"),
        ([HEADER, f"{ROW};MG"], "line 2: Expected 4 cells, found 5"),
        ([HEADER, '01234567890;"Ana;F;04/03/1961', ROW], "line 2: Malformed quotes"),
    ],
)
async def test_malformed_file_names_its_cause(lines, expected_start):
    errors = await collect_errors("persons", *lines)

    assert errors[0].startswith(expected_start)


async def test_unsupported_encoding_names_the_supported_ones():
    errors = await collect_errors("persons", HEADER, ROW, encoding="utf-16")

    assert errors[0].endswith("Save the file as CSV, in UTF-8 or Windows-1252.")

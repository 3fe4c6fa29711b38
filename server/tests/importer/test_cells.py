import pytest

from amparo.importer import cells


@pytest.mark.parametrize(
    ("parse", "text", "expected"),
    [
        (cells.parse_money, "1.234,56", "1234.56"),
        (cells.parse_money, "R$ 1.234,5", "1234.50"),
        (cells.parse_money, "1234.56", "1234.56"),
        (cells.parse_money, "1,234.56", "1234.56"),
        (cells.parse_money, "1.234.567", "1234567.00"),
        (cells.parse_date, "01/02/1985", "1985-02-01"),
        (cells.parse_date, "1/2/1985 00:00", "1985-02-01"),
        (cells.parse_date, "1985-02-01T00:00:00", "1985-02-01"),
        (cells.parse_cpf, "012.345.678-90", "01234567890"),
        (cells.parse_cpf, "1234567890", "01234567890"),
        (cells.parse_cpf, "1234567890.0", "01234567890"),
        (cells.parse_integer, "3.106.200", "3106200"),
        (cells.parse_decimal, "-19,919", "-19.919"),
        (cells.parse_reference, "3/2026", "2026-03"),
        (cells.parse_reference, "01/03/2026", "2026-03"),
        (cells.parse_reference, "2026-01", "2026-01"),
        (cells.parse_reference, "2026", "2026"),
        (cells.parse_boolean, "NAO", False),
        (cells.clean_cell, " João\N{NO-BREAK SPACE} Silva\N{ZERO WIDTH SPACE}", "João Silva"),
        (cells.clean_cell, '="007"', "007"),
        (cells.clean_cell, "NULL", ""),
    ],
)
def test_office_spelling_is_converted(parse, text, expected):
    assert parse(text) == expected


@pytest.mark.parametrize(
    ("parse", "text", "expected_cause"),
    [
        (cells.parse_money, "1.234", "thousands or decimals"),
        (cells.parse_money, "1,234", "thousands or decimals"),
        (cells.parse_money, "-5,00", "without a sign"),
        (cells.parse_date, "14/03/61", "century"),
        (cells.parse_date, "03/14/1961", "dd/mm/yyyy"),
        (cells.parse_date, "22354", "dd/mm/yyyy"),
        (cells.parse_reference, "dez/26", "century"),
        (cells.parse_cpf, "5,29982E+10", "scientific notation"),
        (cells.parse_benefit_number, "842203317", "leading zeros"),
        (cells.parse_decimal, "-199.191.000", "one decimal separator"),
        (cells.parse_boolean, "talvez", "sim, não"),
        (cells.clean_cell, "#N/D", "error marker"),
        (cells.clean_cell, "Ana\x00", "control character"),
    ],
)
def test_ambiguous_or_damaged_value_names_its_cause(parse, text, expected_cause):
    with pytest.raises(ValueError, match=expected_cause):
        parse(text)

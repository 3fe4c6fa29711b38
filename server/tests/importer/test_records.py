from decimal import Decimal

import pytest

from amparo.branches.models import Municipality
from amparo.importer import service
from amparo.importer.kinds import KindName
from amparo.retirement.models import ContributionPeriod
from amparo.statements.models import StatementLine
from tests.importer.files import collect_errors, import_examples, import_lines, select_rows

PERIOD_HEADER = "id;cpf;empregador;data_inicio;categoria;salario_contribuicao;excluir"
ENTRY_HEADER = "cpf;nb;tipo;competencia;descricao;valor;rubrica"
UNKNOWN_CPF = "39053344705"


def build_period(source_id, cpf="01234567890", amount="1.000,00"):
    return f"{source_id};{cpf};Padaria Aurora;01/02/1985;empregado;{amount};"


def build_credit(month, description):
    return f"52998224725;1842203317;crédito;{month};{description};10,00;101"


@pytest.fixture(autouse=True)
def use_small_batches(monkeypatch):
    monkeypatch.setattr(service, "BATCH_SIZE", 2)


async def test_every_example_imports():
    results = await import_examples(*KindName)

    assert results == [(3, 3), (5, 4), (2, 2), (4, 4), (2, 2), (3, 3)]


async def test_second_run_changes_nothing():
    await import_examples(*KindName)

    results = await import_examples(*KindName)

    assert [result.changed_count for result in results] == [0, 0, 0, 0, 0, 0]


async def test_monthly_file_corrects_and_deletes_periods():
    await import_examples("persons")
    await import_lines("periods", PERIOD_HEADER, *map(build_period, "ABC"))

    await import_lines("periods", PERIOD_HEADER, "A;;;;;;sim", build_period("B", amount="1.234,56"))

    rows = await select_rows(ContributionPeriod.source_id, ContributionPeriod.monthly_base)
    assert rows == [("B", Decimal("1234.56")), ("C", Decimal("1000.00"))]


async def test_refused_row_undoes_the_batches_before_it():
    await import_examples("persons")

    await collect_errors(
        "periods", PERIOD_HEADER, *map(build_period, "ABCD"), build_period("E", UNKNOWN_CPF)
    )

    assert await select_rows(ContributionPeriod.source_id) == []


async def test_unknown_cpf_after_a_deletion_names_its_own_line():
    errors = await collect_errors(
        "periods", PERIOD_HEADER, "A;;;;;;sim", build_period("B", UNKNOWN_CPF)
    )

    assert errors == ["line 3, column 'cpf', value '39053344705': No insured person has this CPF"]


async def test_repeated_key_with_equal_values_counts_once():
    await import_examples("persons")

    result = await import_lines("periods", PERIOD_HEADER, *map(build_period, "ABCB"))

    assert result.changed_count == 3


async def test_repeated_key_with_other_values_names_both_lines():
    await import_examples("persons")

    errors = await collect_errors(
        "periods", PERIOD_HEADER, *map(build_period, "ABC"), build_period("B", amount="9,00")
    )

    assert errors == ["line 5, column 'id', value 'B': Line 3 has the same key with other values"]


async def test_scattered_statement_group_larger_than_a_batch_keeps_its_order():
    await import_examples("persons", "benefits")
    lines = [("12/2026", "z"), ("11/2026", "other"), ("12/2026", "y"), ("12/2026", "x")]

    await import_lines("statement-entries", ENTRY_HEADER, *(build_credit(*line) for line in lines))

    assert await select_rows(
        StatementLine.reference, StatementLine.line_index, StatementLine.description
    ) == [("2026-11", 0, "other"), ("2026-12", 0, "z"), ("2026-12", 1, "y"), ("2026-12", 2, "x")]


async def test_statement_group_is_replaced_whole_and_other_groups_stay():
    await import_examples("persons", "benefits", "statement-entries")

    await import_lines("statement-entries", ENTRY_HEADER, build_credit("12/2026", "Corrigido"))

    assert await select_rows(StatementLine.type, StatementLine.description) == [
        ("benefit_payment", "Corrigido"),
        ("income_tax", "Total dos rendimentos"),
        ("payroll_loan", "Empréstimo consignado"),
    ]


@pytest.mark.parametrize(
    ("line", "expected_start"),
    [
        (build_credit("2026", "Valor"), "line 2, column 'competencia', value '2026': reference"),
        (build_credit("12/2026", "Valor"), "line 2, column 'nb', value '1842203317': This CPF"),
        (
            "52998224725;1842203317;desconto;12/2026;Valor;10,00;216",
            "line 2, column 'credor', value '': A value is required",
        ),
        (
            "52998224725;1842203317;;12/2026;Valor;10,00;216",
            "line 2, column 'tipo', value '': A value is required",
        ),
    ],
)
async def test_refused_statement_line_names_its_column(line, expected_start):
    (error,) = await collect_errors("statement-entries", ENTRY_HEADER, line)

    assert error.startswith(expected_start)


async def test_rule_over_two_fields_names_a_column():
    errors = await collect_errors(
        "benefits",
        "cpf;nb;especie;inicio;fim;valor_mensal;aposentadoria",
        "52998224725;1842203317;Pensão;02/01/2021;01/01/2021;10,00;não",
    )

    assert errors == [
        "line 2, column 'fim', value '01/01/2021': endDate must not be before startDate"
    ]


async def test_municipality_takes_its_state_from_its_code():
    await import_lines(
        "municipalities",
        "codigo_ibge,nome,latitude,longitude,codigo_uf",
        "2704302,Maceió,-9.6,-35.7,27",
    )

    assert await select_rows(Municipality.name, Municipality.state) == [("Maceió", "AL")]


async def test_progress_is_reported_in_both_passes(monkeypatch):
    monkeypatch.setattr(service, "PROGRESS_ROW_INTERVAL", 2)
    await import_examples("persons")
    messages = []

    await import_lines(
        "periods", PERIOD_HEADER, *map(build_period, "ABC"), report_progress=messages.append
    )

    assert messages == ["Checked 2 rows", "Writing row 2 of 3"]

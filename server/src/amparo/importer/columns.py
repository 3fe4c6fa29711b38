"""The columns of each kind of file."""

from typing import NamedTuple

from amparo.importer import cells
from amparo.importer.cells import CellParser, build_choice_parser
from amparo.persons.models import Sex
from amparo.retirement.models import ContributionCategory
from amparo.statements.schemas import IncomeTaxGroup


class Column(NamedTuple):
    field: str
    """The name in the API's schema, which is also accepted as a header."""
    headers: tuple[str, ...]
    """Portuguese headers. Messages and the docs use the first."""
    parse: CellParser = str
    optional: bool = False
    """Whether the header may lack the column."""


parse_sex = build_choice_parser({Sex.FEMALE: ("F", "feminino"), Sex.MALE: ("M", "masculino")})
parse_category = build_choice_parser(
    {
        ContributionCategory.EMPLOYEE: ("empregado", "empregada"),
        ContributionCategory.SELF_EMPLOYED: ("individual", "contribuinte individual", "autônomo"),
        ContributionCategory.OPTIONAL: ("facultativo", "facultativa"),
        ContributionCategory.DOMESTIC: ("doméstico", "doméstica", "empregado doméstico"),
    }
)
parse_line_kind = build_choice_parser(
    {
        "credit": ("crédito",),
        "deduction": ("desconto",),
        "income_tax": ("imposto de renda",),
        "payroll_loan": ("empréstimo", "consignado"),
    }
)
parse_income_tax_group = build_choice_parser(
    {
        IncomeTaxGroup.TAXABLE: ("tributável",),
        IncomeTaxGroup.WITHHELD: ("retido",),
        IncomeTaxGroup.EXEMPT: ("isento",),
        IncomeTaxGroup.THIRTEENTH: ("décimo terceiro", "13"),
    }
)

CPF = Column("cpf", ("cpf",), cells.parse_cpf)
START_DATE = Column("start_date", ("data_inicio", "data de início", "início"), cells.parse_date)
END_DATE = Column("end_date", ("data_fim", "data de fim", "fim"), cells.parse_date, optional=True)
LATITUDE = Column("lat", ("latitude",), cells.parse_decimal)
LONGITUDE = Column("lng", ("longitude",), cells.parse_decimal)
ACTIVE = Column("active", ("ativo", "ativa"), cells.parse_boolean, optional=True)
BENEFIT_NUMBER_HEADERS = ("numero_beneficio", "número do benefício", "nb")

PERSON_COLUMNS = (
    CPF,
    Column("full_name", ("nome", "nome completo")),
    Column("social_name", ("nome_social",), optional=True),
    Column("sex", ("sexo",), parse_sex),
    Column("birth_date", ("data_nascimento", "data de nascimento", "nascimento"), cells.parse_date),
    Column("mother_name", ("nome_mae", "nome da mãe"), optional=True),
    Column("birth_state", ("uf_nascimento", "UF de nascimento"), str.upper, optional=True),
)

PERIOD_COLUMNS = (
    Column("source_id", ("id_origem", "id"), cells.parse_identifier),
    CPF,
    Column("employer_name", ("empregador",)),
    START_DATE,
    END_DATE,
    Column("category", ("categoria",), parse_category),
    Column("monthly_base", ("salario_contribuicao", "salário de contribuição"), cells.parse_money),
    Column("indicator", ("indicador",), optional=True),
    Column("delete", ("excluir",), cells.parse_boolean, optional=True),
)

BENEFIT_COLUMNS = (
    CPF,
    Column("number", BENEFIT_NUMBER_HEADERS, cells.parse_benefit_number),
    Column("kind", ("especie",)),
    START_DATE,
    END_DATE,
    Column("monthly_amount", ("valor_mensal",), cells.parse_money),
    ACTIVE,
    Column("is_retirement", ("aposentadoria",), cells.parse_boolean),
)

STATEMENT_META_COLUMNS = (
    Column("kind", ("tipo",), parse_line_kind),
    Column("code", ("rubrica",), cells.parse_integer, optional=True),
    Column("creditor", ("credor",), optional=True),
    Column("contract", ("contrato",), cells.parse_identifier, optional=True),
    Column("group", ("grupo",), parse_income_tax_group, optional=True),
    Column("bank", ("banco",), optional=True),
    Column("principal", ("valor_emprestado",), cells.parse_money, optional=True),
    Column("paid_instalment_count", ("parcelas_pagas",), cells.parse_integer, optional=True),
    Column("instalment_count", ("total_parcelas",), cells.parse_integer, optional=True),
    Column("monthly_rate_percent", ("juros_mensais",), cells.parse_decimal, optional=True),
)

STATEMENT_ENTRY_COLUMNS = (
    CPF,
    Column("benefit_number", BENEFIT_NUMBER_HEADERS, cells.parse_benefit_number),
    Column("reference", ("competencia", "referência"), cells.parse_reference),
    Column("description", ("descricao",)),
    Column("amount", ("valor",), cells.parse_money),
    *STATEMENT_META_COLUMNS,
)

BRANCH_COLUMNS = (
    Column("code", ("codigo",), cells.parse_identifier),
    Column("name", ("nome",)),
    Column("state", ("uf",), str.upper),
    Column("city", ("municipio", "cidade")),
    Column("address", ("endereco",)),
    LATITUDE,
    LONGITUDE,
    Column("hours", ("horario",)),
    Column("time_zone", ("fuso_horario",)),
    Column("offers_assessment", ("pericia",), cells.parse_boolean),
    ACTIVE,
)

MUNICIPALITY_COLUMNS = (
    Column("ibge_code", ("codigo_ibge",), cells.parse_integer),
    Column("name", ("nome", "município")),
    LATITUDE,
    LONGITUDE,
)

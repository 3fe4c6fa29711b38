"""Builds the options of a question."""

from collections.abc import Sequence
from itertools import product
from secrets import SystemRandom
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.identity.facts import Fact
from amparo.identity.names import format_employer_name
from amparo.identity.schemas import OPTION_COUNT
from amparo.retirement.models import ContributionCategory, ContributionPeriod

NONE_OF_THESE = "Nenhuma destas"
DISTRACTOR_COUNT = OPTION_COUNT - 1
EMPLOYER_SAMPLE_SIZE = 100

# Combined into company names while the database has too few employers to draw from.
TRADES = (
    "Auto Peças",
    "Comercial",
    "Confecções",
    "Construtora",
    "Distribuidora",
    "Drogaria",
    "Gráfica",
    "Hospital",
    "Laticínios",
    "Metalúrgica",
    "Padaria",
    "Supermercado",
    "Tecelagem",
    "Transportes",
)
TRADE_NAMES = (
    "Aliança",
    "Alvorada",
    "Bandeirantes",
    "Boa Vista",
    "Central",
    "Estrela do Sul",
    "Guarani",
    "Monte Azul",
    "Nova Era",
    "Planalto",
    "Progresso",
    "Santa Luzia",
    "São Jorge",
    "Três Irmãos",
    "União",
    "Vale Verde",
)

random = SystemRandom()


async def sample_employer_names(session: AsyncSession, *, excluded_names: set[str]) -> list[str]:
    """Return distinct names, real employers first: nothing tells those from the person's own."""
    # Ids are random, so the rows that follow a random id are a random sample, read by index.
    recorded_names = await session.scalars(
        select(ContributionPeriod.employer_name)
        .where(
            ContributionPeriod.id >= uuid4(),
            ContributionPeriod.category == ContributionCategory.EMPLOYEE,
        )
        .order_by(ContributionPeriod.id)
        .limit(EMPLOYER_SAMPLE_SIZE)
    )
    generated_names = [" ".join(parts) for parts in product(TRADES, TRADE_NAMES)]
    random.shuffle(generated_names)
    names = dict.fromkeys(map(format_employer_name, [*recorded_names, *generated_names]))
    return [name for name in names if name and name not in excluded_names]


def build_options(fact: Fact, *, employer_names: Sequence[str]) -> tuple[list[str], int]:
    """Return the options and the index of the correct one.

    The answer and five distractors make six values, and NONE_OF_THESE stands for a random one of
    them. It is therefore correct as often as any other option.
    """
    if fact.possible_values is None:
        values = [fact.answer, *employer_names[:DISTRACTOR_COUNT]]
        random.shuffle(values)
    else:
        wrong_values = [value for value in fact.possible_values if value != fact.answer]
        values = [fact.answer, *random.sample(wrong_values, DISTRACTOR_COUNT)]
        values.sort(key=fact.possible_values.index)

    hidden_value = values.pop(random.randrange(OPTION_COUNT))
    options = [*values, NONE_OF_THESE]
    return options, options.index(NONE_OF_THESE if hidden_value == fact.answer else fact.answer)

from collections import Counter
from datetime import UTC, date, datetime
from uuid import UUID

import pytest
from sqlalchemy import select, update

from amparo.database import database
from amparo.identity.facts import MONTH_NAMES, Fact, compute_year_options, list_facts
from amparo.identity.models import IdentityQuestion
from amparo.identity.names import format_employer_name
from amparo.identity.options import build_options, sample_employer_names
from amparo.retirement.models import ContributionCategory, ContributionPeriod
from tests.identity.helpers import create_worker, fail_attempts, open_question_set, submit_answers
from tests.support.factories import create_period, create_person

BIRTH_DATE = date(1966, 3, 1)


def build_period(employer_name, start_date, end_date=None, category=ContributionCategory.EMPLOYEE):
    return ContributionPeriod(
        employer_name=employer_name, start_date=start_date, end_date=end_date, category=category
    )


def test_facts_come_from_the_periods():
    periods = [
        build_period("Cerâmica Ipê", date(1988, 3, 1), date(1999, 8, 31)),
        build_period("Viação Serrana", date(2015, 6, 1), date(2020, 11, 30)),
    ]

    facts = list_facts(birth_date=BIRTH_DATE, periods=periods)

    assert [fact.key for fact in facts] == [
        "first_year:1988",
        "employer:CERAMICA IPE",
        "employer:VIACAO SERRANA",
        "first_month:Março",
        "last_start_month:Junho",
        "last_end_month:Novembro",
    ]


def test_employer_question_names_no_year_that_is_an_option_of_the_first_year():
    periods = [
        build_period("Cerâmica Ipê", date(1988, 3, 1)),
        build_period("Moinho Dourado", date(1991, 3, 1)),
        build_period("Viação Serrana", date(2015, 6, 1)),
    ]

    facts = list_facts(birth_date=BIRTH_DATE, periods=periods)

    assert [fact.text for fact in facts if fact.topic == "employer"] == [
        "Em qual destas empresas você já trabalhou?",
        "Em qual destas empresas você já trabalhou?",
        "Em qual destas empresas você trabalhou em 2015?",
    ]


def test_two_spellings_of_an_employer_make_one_fact():
    periods = [
        build_period("Cerâmica Ipê Ltda.", date(1988, 3, 1)),
        build_period("CERAMICA IPE", date(2015, 6, 1)),
    ]

    facts = list_facts(birth_date=BIRTH_DATE, periods=periods)

    assert [fact.answer for fact in facts if fact.topic == "employer"] == ["CERAMICA IPE"]


def test_domestic_employer_is_not_asked():
    period = build_period("Ana Prado", date(1988, 3, 1), category=ContributionCategory.DOMESTIC)

    facts = list_facts(birth_date=BIRTH_DATE, periods=[period])

    assert [fact.topic for fact in facts] == ["first_year", "first_month"]


@pytest.mark.parametrize("year", [1986, 1988, 1991])
def test_year_options_do_not_move_with_the_answer(year):
    assert compute_year_options(year=year, birth_date=BIRTH_DATE) == range(1986, 1992)


def test_year_options_hold_no_future_year(time_machine):
    time_machine.move_to(datetime(2027, 1, 10, 12, tzinfo=UTC))

    assert compute_year_options(year=2026, birth_date=date(2005, 1, 1)) == range(2022, 2028)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Cerâmica  Ipê Ltda. - ME", "CERAMICA IPE"),
        ("MOINHO D'OURO S/A", "MOINHO DOURO"),
        ("Irmãos Prado & Cia Ltda", "IRMAOS PRADO"),
        ("Ana Prado 111.444.777-35", "ANA PRADO"),
    ],
)
def test_employer_names_have_one_style(name, expected):
    assert format_employer_name(name) == expected


def test_every_option_is_correct_equally_often():
    fact = Fact("employer", "?", "ANSWER")

    index_counts = Counter(build_options(fact, employer_names="ABCDE")[1] for _ in range(6000))

    # 200 is seven standard deviations.
    assert index_counts == pytest.approx(dict.fromkeys(range(6), 1000), abs=200)


def test_none_of_these_is_correct_only_when_the_answer_is_absent():
    fact = Fact("first_month", "?", "Maio", MONTH_NAMES)

    samples = [build_options(fact, employer_names=[]) for _ in range(300)]

    outcomes = {("Maio" in options, options[index]) for options, index in samples}
    assert outcomes == {(True, "Maio"), (False, "Nenhuma destas")}


async def test_real_employers_are_preferred_as_distractors():
    await create_period(await create_person(), id=UUID(int=2**128 - 1), employer_name="Usina Açu")

    async with database.begin() as session:
        names = await sample_employer_names(session, excluded_names=set())

    assert names[0] == "USINA ACU"


async def test_domestic_employer_is_never_a_distractor():
    await create_period(
        await create_person(),
        id=UUID(int=2**128 - 1),
        employer_name="Ana Prado",
        category=ContributionCategory.DOMESTIC,
    )

    async with database.begin() as session:
        names = await sample_employer_names(session, excluded_names=set())

    assert "ANA PRADO" not in names


async def test_no_option_appears_in_two_questions(anonymous_client):
    await create_worker()  # A colleague, whose employers are in the sample of distractors.
    await fail_attempts(anonymous_client, await create_worker(), 3)

    async with database.connect() as connection:
        option_lists = (await connection.scalars(select(IdentityQuestion.options))).all()

    option_counts = Counter(option for options in option_lists for option in options[:-1])
    assert set(option_counts.values()) == {1}


async def test_facts_keep_their_options_after_a_failure(anonymous_client):
    person = await create_person()
    await create_period(person)
    first_set = await open_question_set(anonymous_client, person)
    await submit_answers(anonymous_client, first_set, correct_count=0)

    second_set = await open_question_set(anonymous_client, person)

    assert all(question in first_set["questions"] for question in second_set["questions"])


async def test_answers_from_a_corrected_record_pass(anonymous_client):
    person = await create_person()
    await create_period(person)
    await fail_attempts(anonymous_client, person, 1)
    async with database.begin() as session:
        await session.execute(
            update(ContributionPeriod).values(
                employer_name="Usina Açu", start_date=date(2001, 7, 1), end_date=date(2009, 7, 31)
            )
        )
    question_set = await open_question_set(anonymous_client, person)
    true_values = {"USINA ACU", "2001", "Julho", "Nenhuma destas"}
    option_indexes = [
        next(index for index, option in enumerate(question["options"]) if option in true_values)
        for question in question_set["questions"]
    ]

    response = await anonymous_client.post(
        "/identity/answers",
        json={"questionSetId": question_set["id"], "optionIndexes": option_indexes},
    )

    assert response.status_code == 200

"""Chooses a person's questions, and stores each the first time that it is asked."""

from random import Random
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.hashing import hash_secret
from amparo.identity.errors import InsufficientRecordError
from amparo.identity.facts import Fact, list_facts
from amparo.identity.models import IdentityQuestion
from amparo.identity.names import format_employer_name
from amparo.identity.options import build_options, sample_employer_names
from amparo.identity.schemas import QUESTION_COUNT
from amparo.persons.models import InsuredPerson
from amparo.retirement.models import ContributionPeriod


def choose_facts(facts: list[Fact], *, person_id: UUID, answered_set_count: int) -> list[Fact]:
    """Only answering changes the choice, so a guesser cannot abandon sets to find an easier one."""
    if len(facts) < QUESTION_COUNT:
        raise InsufficientRecordError(f"Record has fewer than {QUESTION_COUNT} facts to ask about")
    random = Random(hash_secret(f"identity_questions:{person_id}:{answered_set_count}"))
    shuffled_facts = random.sample(facts, len(facts))
    return sorted(shuffled_facts, key=lambda fact: fact.is_hard_to_recall)[:QUESTION_COUNT]


async def prepare_questions(
    session: AsyncSession, *, person: InsuredPerson, answered_set_count: int
) -> list[IdentityQuestion]:
    """Return the person's next questions. The caller holds their IdentityVerification's lock."""
    periods = (
        await session.scalars(
            select(ContributionPeriod)
            .where(ContributionPeriod.person_id == person.id)
            .order_by(ContributionPeriod.start_date, ContributionPeriod.source_id)
        )
    ).all()
    facts = choose_facts(
        list_facts(birth_date=person.birth_date, periods=periods),
        person_id=person.id,
        answered_set_count=answered_set_count,
    )
    stored_questions = await session.scalars(
        select(IdentityQuestion).where(IdentityQuestion.person_id == person.id)
    )
    questions_by_key = {question.fact_key: question for question in stored_questions}

    # An employer that appears in two questions would be known to be wrong in both.
    excluded_names = {format_employer_name(period.employer_name) for period in periods}
    for question in questions_by_key.values():
        excluded_names.update(question.options)
    employer_names = await sample_employer_names(session, excluded_names=excluded_names)

    for fact in facts:
        if fact.key not in questions_by_key:
            options, correct_index = build_options(fact, employer_names=employer_names)
            employer_names = [name for name in employer_names if name not in options]
            questions_by_key[fact.key] = IdentityQuestion(
                person_id=person.id,
                fact_key=fact.key,
                options=options,
                correct_index=correct_index,
            )
        questions_by_key[fact.key].text = fact.text

    questions = [questions_by_key[fact.key] for fact in facts]
    session.add_all(questions)
    await session.flush()
    return questions


async def load_questions(
    session: AsyncSession, *, question_ids: list[UUID]
) -> list[IdentityQuestion]:
    questions = await session.scalars(
        select(IdentityQuestion).where(IdentityQuestion.id.in_(question_ids))
    )
    return sorted(questions, key=lambda question: question_ids.index(question.id))

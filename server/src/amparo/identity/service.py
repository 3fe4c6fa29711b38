"""The identity check: the fields of the record, then questions about it."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.errors import AccountExistsError
from amparo.accounts.models import User
from amparo.clock import get_current_time
from amparo.errors import ApiError
from amparo.identity.errors import (
    IdentityMismatchError,
    QuestionsExpiredError,
    RegistrationLockedError,
    WrongAnswersError,
)
from amparo.identity.models import IdentityVerification
from amparo.identity.names import is_same_name
from amparo.identity.questions import load_questions, prepare_questions
from amparo.identity.registration import issue_token
from amparo.identity.schemas import IdentityCheckInput, Question, QuestionSet, RegistrationGrant
from amparo.persons.models import InsuredPerson

QUESTION_SET_LIFETIME = timedelta(minutes=10)
LOCK_DURATION = timedelta(hours=24)
MAX_ATTEMPTS = 3
MIN_CORRECT_ANSWERS = 3


def matches_record(fields: IdentityCheckInput, person: InsuredPerson) -> bool:
    return (
        any(is_same_name(fields.full_name, name) for name in (person.full_name, person.social_name))
        and is_same_name(fields.mother_name, person.mother_name)
        and fields.birth_date == person.birth_date
        and fields.birth_state == person.birth_state
    )


async def match_person(session: AsyncSession, *, fields: IdentityCheckInput) -> InsuredPerson:
    person = await session.scalar(select(InsuredPerson).where(InsuredPerson.cpf == fields.cpf))
    if person is None or not matches_record(fields, person):
        raise IdentityMismatchError("The identity fields do not match a record")
    return person


async def open_question_set(session: AsyncSession, *, person: InsuredPerson) -> QuestionSet:
    """Return the person's open set, or a new one if there is none."""
    if await session.scalar(select(User.id).where(User.id == person.id)):
        raise AccountExistsError("This CPF already has an account")
    await session.execute(
        insert(IdentityVerification).values(person_id=person.id).on_conflict_do_nothing()
    )
    verification = await session.get_one(IdentityVerification, person.id, with_for_update=True)
    reject_if_locked(verification)

    if has_open_set(verification):
        questions = await load_questions(session, question_ids=verification.question_ids)
    else:
        questions = await prepare_questions(
            session, person=person, answered_set_count=verification.answered_set_count
        )
        verification.question_set_id = uuid4()
        verification.question_ids = [question.id for question in questions]
        verification.question_set_expires_at = get_current_time() + QUESTION_SET_LIFETIME
    return QuestionSet(
        id=verification.question_set_id,
        questions=[Question.model_validate(question) for question in questions],
        expires_at=verification.question_set_expires_at,
        attempts_left=MAX_ATTEMPTS - verification.failure_count,
    )


async def grade_answers(
    session: AsyncSession, *, question_set_id: UUID, option_indexes: list[int]
) -> RegistrationGrant | ApiError:
    """Close the set and grade it.

    The error of a failed attempt is returned, not raised: the caller commits the attempt first.
    """
    verification = await session.scalar(
        select(IdentityVerification)
        .where(IdentityVerification.question_set_id == question_set_id)
        .with_for_update()
    )
    if verification is not None:
        reject_if_locked(verification)
    if verification is None or not has_open_set(verification):
        raise QuestionsExpiredError("questionSetId is unknown, expired or already answered")
    verification.question_set_expires_at = None
    verification.answered_set_count += 1

    questions = await load_questions(session, question_ids=verification.question_ids)
    correct_count = sum(
        question.correct_index == option_index
        for question, option_index in zip(questions, option_indexes, strict=True)
    )
    if correct_count < MIN_CORRECT_ANSWERS:
        return record_failure(verification)
    verification.failure_count = 0
    return issue_token(session, person_id=verification.person_id)


async def clear_lock(session: AsyncSession, *, person_id: UUID) -> None:
    await session.execute(
        update(IdentityVerification)
        .where(IdentityVerification.person_id == person_id)
        .values(failure_count=0, locked_until=None, question_set_expires_at=None)
    )


def record_failure(verification: IdentityVerification) -> ApiError:
    verification.failure_count += 1
    if verification.failure_count < MAX_ATTEMPTS:
        return WrongAnswersError(
            f"Fewer than {MIN_CORRECT_ANSWERS} answers are correct",
            attempts_left=MAX_ATTEMPTS - verification.failure_count,
        )
    verification.failure_count = 0
    verification.locked_until = get_current_time() + LOCK_DURATION
    return build_lock_error(verification.locked_until)


def has_open_set(verification: IdentityVerification) -> bool:
    expires_at = verification.question_set_expires_at
    return expires_at is not None and expires_at > get_current_time()


def reject_if_locked(verification: IdentityVerification) -> None:
    if verification.locked_until is not None and verification.locked_until > get_current_time():
        raise build_lock_error(verification.locked_until)


def build_lock_error(locked_until: datetime) -> RegistrationLockedError:
    return RegistrationLockedError(
        f"Registration is locked after {MAX_ATTEMPTS} failed attempts", unlock_at=locked_until
    )

"""Rows that tests of several domains need. Each function commits."""

from datetime import date
from decimal import Decimal
from itertools import count
from uuid import uuid4

from stdnum.br import cpf

from amparo.accounts.models import User
from amparo.accounts.passwords import hash_password
from amparo.catalogue.models import ServiceCategory, ServiceType
from amparo.clock import get_current_time
from amparo.database import database
from amparo.persons.models import InsuredPerson, Sex
from amparo.requests.models import RequestStatus, ServiceRequest
from amparo.retirement.models import ContributionCategory, ContributionPeriod
from amparo.sessions.service import open_session

PASSWORD = "girassol42"
serial_numbers = count(100_000_001)


def generate_cpf():
    candidates = (f"{next_digits:02d}" for next_digits in range(100))
    base = str(next(serial_numbers))
    return next(base + digits for digits in candidates if cpf.is_valid(base + digits))


def build_idempotency_headers():
    return {"Idempotency-Key": str(uuid4())}


async def save_row(row):
    async with database.begin() as session:
        session.add(row)
    return row


async def reload_row(row):
    async with database.begin() as session:
        return await session.get(type(row), row.id)


async def create_person(**overrides):
    values = {
        "cpf": generate_cpf(),
        "full_name": "Maria d'Ávila Conceição",
        "sex": Sex.FEMALE,
        "birth_date": date(1966, 3, 1),
        "mother_name": "Lúcia Conceição",
        "birth_state": "MG",
    }
    return await save_row(InsuredPerson(**values | overrides))


async def create_user(person=None, **overrides):
    person = person or await create_person()
    values = {
        "id": person.id,
        "email": f"user{next(serial_numbers)}@example.com",
        "password_hash": await hash_password(PASSWORD),
        "verified_at": get_current_time(),
        "terms_accepted_at": get_current_time(),
    }
    return await save_row(User(**values | overrides))


async def sign_in_user(user, device_name="Test phone"):
    async with database.begin() as session:
        return (await open_session(session, user_id=user.id, device_name=device_name)).token


async def create_period(person, **overrides):
    values = {
        "source_id": str(next(serial_numbers)),
        "person_id": person.id,
        "employer_name": "Tecelagem Santa Rita",
        "start_date": date(2010, 1, 1),
        "end_date": date(2014, 12, 31),
        "category": ContributionCategory.EMPLOYEE,
        "monthly_base": Decimal("1800.00"),
    }
    return await save_row(ContributionPeriod(**values | overrides))


async def create_service_type(**overrides):
    values = {
        "code": f"service_{next(serial_numbers)}",
        "name": "Pensão por morte",
        "category": ServiceCategory.BENEFITS,
    }
    return await save_row(ServiceType(**values | overrides))


async def create_request(user, service_type=None, **overrides):
    service_type = service_type or await create_service_type()
    values = {
        "protocol": f"202{next(serial_numbers)}",
        "person_id": user.id,
        "service_type_id": service_type.id,
    }
    return await save_row(ServiceRequest(**values | overrides))


async def create_requirement(user, due_date, **overrides):
    return await create_request(
        user, status=RequestStatus.PENDING_REQUIREMENT, requirement_due_date=due_date, **overrides
    )

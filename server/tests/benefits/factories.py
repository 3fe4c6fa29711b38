from datetime import date
from decimal import Decimal

from amparo.benefits.models import Benefit
from tests.support.factories import save_row, serial_numbers


async def create_benefit(person, **overrides):
    values = {
        "person_id": person.id,
        "number": f"1{next(serial_numbers)}",
        "kind": "Aposentadoria por idade",
        "start_date": date(2020, 3, 1),
        "monthly_amount": Decimal("2418.00"),
        "active": True,
        "is_retirement": True,
    }
    return await save_row(Benefit(**values | overrides))

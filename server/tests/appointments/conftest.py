import pytest

from tests.appointments.helpers import (
    NOW,
    create_assessment_request,
    fetch_slots,
    post_booking,
    publish_slots,
)
from tests.branches.helpers import create_branch
from tests.support.factories import sign_in_user


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(NOW)


@pytest.fixture
async def branch_id(operator_client):
    return await create_branch(operator_client)


@pytest.fixture
async def slots(client, operator_client, branch_id):
    """08:00 and 09:00 in Brasília on 19 January 2027."""
    await publish_slots(operator_client, branch_id)
    return await fetch_slots(client, branch_id)


@pytest.fixture
async def service_request(user):
    return await create_assessment_request(user)


@pytest.fixture
async def appointment(client, service_request, slots):
    """A booking of `slots[0]`."""
    return (await post_booking(client, service_request, slots[0])).json()


@pytest.fixture
def sign_in_at(time_machine, create_client, user):
    """Moves the clock, and returns a client whose session began then."""

    async def sign_in(instant):
        time_machine.move_to(instant)
        return create_client(await sign_in_user(user))

    return sign_in

import pytest

from tests.contract.app_samples import APP_SAMPLES
from tests.contract.documents import OPERATOR_ROUTES, ROUTES
from tests.contract.operator_samples import OPERATOR_SAMPLES
from tests.contract.records import Records
from tests.support.factories import create_user, sign_in_user


@pytest.fixture
def route(operation_id):
    return ROUTES[operation_id]


@pytest.fixture
def sample(operation_id):
    return (APP_SAMPLES | OPERATOR_SAMPLES)[operation_id]


@pytest.fixture
def authorized_client(operation_id, client, operator_client):
    return operator_client if operation_id in OPERATOR_ROUTES else client


@pytest.fixture
def records(user, client, operator_client, mailbox):
    return Records(user=user, client=client, operator_client=operator_client, mailbox=mailbox)


@pytest.fixture
async def other_records(create_client, operator_client, mailbox):
    user = await create_user()
    client = create_client(await sign_in_user(user))
    return Records(user=user, client=client, operator_client=operator_client, mailbox=mailbox)

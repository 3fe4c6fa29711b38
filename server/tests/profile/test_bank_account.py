from uuid import uuid4

import pytest
from sqlalchemy import delete

from amparo.accounts.models import User
from amparo.catalogue.defaults import read_default_services
from amparo.database import database
from amparo.requests.models import RequestStatus
from tests.requests.calls import get_field_errors, get_problem, post_move, post_request
from tests.support.factories import PASSWORD, create_request, create_service_type, reload_row
from tests.uploads.photos import upload_photos

OLD_ACCOUNT = {
    "bankCode": "104",
    "branch": "0087",
    "account": "553021-4",
    "accountKind": "checking",
}
NEW_ACCOUNT = {
    "bankCode": "001",
    "branch": "1234-5",
    "account": "98765-X",
    "accountKind": "savings",
}
NOTICE_SUBJECT = "Sua conta de pagamento foi alterada"


@pytest.fixture
def account_path(user):
    return f"/operator/persons/{user.id}/bank-account"


@pytest.fixture
async def service_type():
    definition = read_default_services()["change_bank_account"]
    return await create_service_type(code="change_bank_account", **definition.model_dump())


@pytest.fixture
async def request_id(client, operator_client, account_path, service_type):
    """A change from OLD_ACCOUNT to NEW_ACCOUNT, sent on the default form and now in analysis."""
    await operator_client.put(account_path, json=OLD_ACCOUNT)
    photos = {"identityCard": await upload_photos(client, 1)}
    response = await post_request(
        client, service_type, answers=NEW_ACCOUNT, photos=photos, password=PASSWORD
    )
    await post_move(operator_client, response.json()["id"], "in_analysis")
    return response.json()["id"]


async def collect_notices(mailbox):
    messages = await mailbox.collect_messages()
    return [message.get_content() for message in messages if message["Subject"] == NOTICE_SUBJECT]


async def test_profile_shows_only_the_end_of_the_account(client, operator_client, account_path):
    await operator_client.put(account_path, json=OLD_ACCOUNT)

    response = await client.get("/profile")

    assert response.json()["bankAccount"] == {
        "bankCode": "104",
        "accountKind": "checking",
        "accountSuffix": "21-4",
    }


async def test_approval_replaces_the_account(operator_client, account_path, request_id):
    await post_move(operator_client, request_id, "approved")

    assert (await operator_client.get(account_path)).json() == NEW_ACCOUNT


async def test_approval_mails_the_masked_account(operator_client, mailbox, request_id):
    await post_move(operator_client, request_id, "approved")

    [notice] = await collect_notices(mailbox)

    assert "no banco 001, na conta com final 65-X" in notice


async def test_denial_keeps_the_account(operator_client, account_path, request_id):
    await post_move(operator_client, request_id, "denied", message="A conta não é sua.")

    assert (await operator_client.get(account_path)).json() == OLD_ACCOUNT


async def test_approval_applies_after_the_login_is_closed(
    operator_client, account_path, request_id
):
    async with database.connect() as connection:
        await connection.execute(delete(User))

    await post_move(operator_client, request_id, "approved")

    assert (await operator_client.get(account_path)).json() == NEW_ACCOUNT


async def test_approval_of_another_service_sets_no_account(operator_client, user, account_path):
    request = await create_request(user, status=RequestStatus.IN_ANALYSIS, answers=NEW_ACCOUNT)

    await post_move(operator_client, request.id, "approved")

    assert (await operator_client.get(account_path)).status_code == 404


async def test_request_without_bank_details_cannot_be_approved(operator_client, user, service_type):
    request = await create_request(user, service_type, status=RequestStatus.IN_ANALYSIS)

    response = await post_move(operator_client, request.id, "approved")

    assert get_problem(response) == (409, "incomplete_bank_details")
    assert (await reload_row(request)).status == "in_analysis"


@pytest.mark.parametrize(("account", "notice_count"), [(OLD_ACCOUNT, 0), (NEW_ACCOUNT, 1)])
async def test_operator_write_is_mailed_only_if_it_replaces_a_different_account(
    operator_client, account_path, mailbox, account, notice_count
):
    await operator_client.put(account_path, json=OLD_ACCOUNT)

    await operator_client.put(account_path, json=account)

    assert len(await collect_notices(mailbox)) == notice_count


async def test_blank_account_number_is_refused(operator_client, account_path):
    response = await operator_client.put(account_path, json=OLD_ACCOUNT | {"account": ""})

    assert get_field_errors(response) == {"account": "invalid"}


async def test_account_of_an_unknown_person_returns_404(operator_client):
    path = f"/operator/persons/{uuid4()}/bank-account"

    assert (await operator_client.put(path, json=OLD_ACCOUNT)).status_code == 404

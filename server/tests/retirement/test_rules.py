import pytest

from amparo.database import database
from amparo.retirement.defaults import load_default_rules

STEP = {
    "code": "general",
    "name": "Regra geral",
    "sex": "female",
    "effectiveFrom": "2019-11-13",
    "minAge": 63,
    "minContributionYears": 15,
}
STEPS_PATH = "/operator/retirement-rules/steps"


async def load_defaults():
    async with database.begin() as session:
        await load_default_rules(session)


async def list_rules(client):
    return (await client.get("/retirement-rules")).json()


async def list_general_ages(client):
    rules = await list_rules(client)
    return [
        rule["minAge"] for rule in rules if (rule["code"], rule["sex"]) == ("general", "female")
    ]


async def test_defaults_are_listed_with_the_general_rule_first(client):
    await load_defaults()

    rules = await list_rules(client)

    assert list(dict.fromkeys(rule["code"] for rule in rules)) == [
        "general",
        "age_transition",
        "points",
        "progressive_age",
        "toll_50",
        "toll_100",
    ]


async def test_loading_defaults_again_changes_nothing(client):
    await load_defaults()
    rules = await list_rules(client)

    await load_defaults()

    assert await list_rules(client) == rules


async def test_loading_defaults_keeps_an_operators_step(client, operator_client):
    await operator_client.put(STEPS_PATH, json=STEP)

    await load_defaults()

    assert await list_general_ages(client) == [63]


async def test_step_with_a_new_date_is_added(client, operator_client):
    await load_defaults()

    await operator_client.put(STEPS_PATH, json=STEP | {"effectiveFrom": "2035-01-01"})

    assert await list_general_ages(client) == [62, 63]


async def test_step_with_an_existing_date_is_replaced(client, operator_client):
    await load_defaults()

    await operator_client.put(STEPS_PATH, json=STEP)

    assert await list_general_ages(client) == [63]


async def test_deleted_step_is_not_listed(client, operator_client):
    step = (await operator_client.put(STEPS_PATH, json=STEP)).json()

    await operator_client.delete(f"{STEPS_PATH}/{step['id']}")

    assert await list_rules(client) == []


@pytest.mark.parametrize(
    "overrides", [{"tollPercent": 50}, {"minYearsAtCutoff": 28}, {"minAgeMonths": 12}]
)
async def test_inconsistent_step_returns_422(operator_client, overrides):
    response = await operator_client.put(STEPS_PATH, json=STEP | overrides)

    assert response.status_code == 422


async def test_deactivated_rule_is_listed_only_for_operators(client, operator_client):
    await operator_client.put(STEPS_PATH, json=STEP)

    await operator_client.post("/operator/retirement-rules/general/deactivate")

    operator_rules = (await operator_client.get("/operator/retirement-rules")).json()
    assert [rule["active"] for rule in operator_rules] == [False]
    assert await list_rules(client) == []


async def test_deactivated_rule_stays_inactive_when_it_gains_steps(client, operator_client):
    await operator_client.put(STEPS_PATH, json=STEP)
    await operator_client.post("/operator/retirement-rules/general/deactivate")

    await operator_client.put(STEPS_PATH, json=STEP | {"effectiveFrom": "2035-01-01"})
    await load_defaults()

    assert await list_general_ages(client) == []


async def test_activated_rule_is_listed_again(client, operator_client):
    await operator_client.put(STEPS_PATH, json=STEP)
    await operator_client.post("/operator/retirement-rules/general/deactivate")

    await operator_client.post("/operator/retirement-rules/general/activate")

    assert await list_general_ages(client) == [63]


async def test_deactivating_an_unknown_rule_returns_404(operator_client):
    response = await operator_client.post("/operator/retirement-rules/unknown/deactivate")

    assert response.status_code == 404

BRANCH = {
    "code": "11001",
    "name": "Agência Centro",
    "state": "MG",
    "city": "Belo Horizonte",
    "address": "Rua das Acácias, 120",
    "lat": -19.91,
    "lng": -43.94,
    "hours": "Seg. a sex., 7h às 17h",
    "timeZone": "America/Sao_Paulo",
    "offersAssessment": True,
}


async def put_branches(operator_client, *overrides):
    branches = [BRANCH | values for values in overrides]
    return await operator_client.put("/operator/branches", json={"branches": branches})


async def create_branch(operator_client, **overrides):
    """Return the id of the new branch."""
    await put_branches(operator_client, overrides)
    records = (await operator_client.get("/operator/branches")).json()
    code = (BRANCH | overrides)["code"]
    return next(record["id"] for record in records if record["code"] == code)

from tests.support.factories import build_idempotency_headers

COMPLAINT = {
    "kind": "complaint",
    "subject": "Demora na análise",
    "text": "Meu pedido está parado desde dezembro.",
}


async def post_message(client, headers=None, **overrides):
    headers = headers or build_idempotency_headers()
    return await client.post("/ombudsman", json=COMPLAINT | overrides, headers=headers)


async def list_subjects(client, path="/ombudsman", **params):
    return [item["subject"] for item in (await client.get(path, params=params)).json()["items"]]

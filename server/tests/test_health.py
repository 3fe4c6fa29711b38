async def test_readiness_returns_204_with_a_database(anonymous_client):
    response = await anonymous_client.get("/ready")

    assert response.status_code == 204


async def test_unknown_path_returns_problem_details(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert response.headers["content-type"] == "application/problem+json"
    assert response.json()["code"] == "not_found"

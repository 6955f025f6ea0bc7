def test_responses_forbid_caching(child_client):
    assert child_client.get("/memories").headers["Cache-Control"] == "no-store"

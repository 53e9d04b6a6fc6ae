def test_signed_in_response_must_not_be_cached(client):
    assert client.get("/me").headers["Cache-Control"] == "private, no-store"

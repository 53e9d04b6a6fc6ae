def test_body_above_one_mebibyte_is_refused(client):
    response = client.post("/searches", {"product": "flight", "criteria": {"note": "x" * 2**20}})

    assert (response.status_code, response.json["code"]) == (413, "request_entity_too_large")


def test_page_above_100_rows_is_refused_with_its_field(client):
    assert client.get("/bookings", limit=101).json["details"]["fields"] == {"limit": "less_than_equal"}

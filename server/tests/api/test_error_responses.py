def test_request_without_token_is_unauthorized(client):
    response = client.get("/mailboxes")

    assert (response.status_code, response.json["code"]) == (401, "invalid_token")


def test_malformed_token_is_unauthorized(client):
    response = client.get("/mailboxes", headers={"Authorization": "Bearer malformed"})

    assert (response.status_code, response.json["code"]) == (401, "invalid_token")


def test_unknown_path_has_the_common_error_shape(client):
    response = client.get("/unknown")

    assert response.json.keys() == {"code", "message", "details"}

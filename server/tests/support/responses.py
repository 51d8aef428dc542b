def read_json(response):
    assert response.is_success, response.text
    return response.json()


def get_refusal(response):
    return response.status_code, response.json().get("code")


def get_invalid_fields(response):
    assert response.status_code == 422, response.text
    return list(response.json()["fields"])

"""Readers of API responses that first check the status."""


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    """Return the status and the error code."""
    assert response.is_error, response.text
    return response.status_code, response.json()["code"]


def read_field_errors(response):
    assert response.status_code == 422, response.text
    return response.json()["fields"]

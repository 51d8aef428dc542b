import re

import pytest

from tests.access.table import OK, ROUTES

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")
ALLOWED_STATUSES = {200, 201, 202, 204, 409, 422}
LIST_PARAMS = {"week": "2027-03-01", "through": "2027-03-07", "query": "Riverside"}


def normalise_request(request):
    return PLACEHOLDER_PATTERN.sub("{}", request).partition("?")[0]


def fill_body(body, ids):
    if body is None:
        return None
    return {
        name: value.format(**ids) if isinstance(value, str) else value
        for name, value in body.items()
    }


def test_table_lists_every_route(app):
    documented_requests = {
        normalise_request(f"{method.upper()} {path}")
        for path, operations in app.openapi()["paths"].items()
        for method in operations
    }

    assert {normalise_request(route.request) for route in ROUTES} == documented_requests


@pytest.mark.parametrize("route", ROUTES, ids=lambda route: route.request)
async def test_route_answers_each_caller_as_listed(route, clients, create_object):
    placeholders = set(PLACEHOLDER_PATTERN.findall(f"{route.request} {route.body}"))
    ids = {placeholder: await create_object(placeholder) for placeholder in placeholders}
    method, url = route.request.format(**ids).split()
    expected_answers = route.access._asdict()

    answers = {}
    # Refused callers go first, while no allowed call has changed or deleted the object.
    for caller in sorted(clients, key=lambda caller: expected_answers[caller] == OK):
        response = await clients[caller].request(method, url, json=fill_body(route.body, ids))
        answers[caller] = OK if response.status_code in ALLOWED_STATUSES else response.status_code

    assert answers == expected_answers


@pytest.mark.parametrize("caller", ["colleague", "other_admin"])
async def test_no_list_shows_the_objects_of_the_worker(caller, clients, create_object):
    placeholders = [
        "member",
        "site",
        "auth_session",
        "passkey",
        "shift",
        "correction",
        "punch",
        "leave",
        "expense",
        "offsite",
        "notification",
    ]
    ids = [str(await create_object(placeholder)) for placeholder in placeholders]
    paths = [
        route.request.removeprefix("GET ")
        for route in ROUTES
        if route.request.startswith("GET ") and not PLACEHOLDER_PATTERN.search(route.request)
    ]

    bodies = {path: (await clients[caller].get(path, params=LIST_PARAMS)).text for path in paths}

    assert [path for path, body in bodies.items() if any(id in body for id in ids)] == []

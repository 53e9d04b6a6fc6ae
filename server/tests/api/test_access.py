import json
import re
from uuid import uuid4

import pytest

from safardesk.accounts.models import Role
from tests.api.routes import ACCESS_BY_ROUTE, PUBLIC_ROUTES
from tests.support.api import ApiClient
from tests.support.factories import create_agency, create_user

PARAMETER_PATTERN = re.compile(r"<(?:[^>]*:)?(\w+)>")


def list_routes(app):
    return [
        (method, PARAMETER_PATTERN.sub(r"<\1>", rule.rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]


def call_routes(user, record_ids):
    """Call every guarded route, each in a new session since one of them signs out."""

    def insert_ids(text):
        return PARAMETER_PATTERN.sub(lambda match: record_ids[match[1]], text)

    responses = {}
    for route, access in ACCESS_BY_ROUTE.items():
        method, path = route.split()
        body = json.loads(insert_ids(json.dumps(access.body)))
        client = ApiClient(user)
        responses[route] = client.send(
            method, insert_ids(access.path or path), json=body, query_string=access.query
        )
    return responses


def select_routes(responses, statuses):
    return {route for route, response in responses.items() if response.status_code in statuses}


def test_every_api_route_has_an_expectation(app):
    routes = {f"{method} {path}" for method, path in list_routes(app) if not path.startswith("/admin")}

    assert routes == PUBLIC_ROUTES | set(ACCESS_BY_ROUTE)


def test_guarded_routes_refuse_a_request_without_a_token(record_ids):
    assert select_routes(call_routes(None, record_ids), {401}) == set(ACCESS_BY_ROUTE)


@pytest.mark.parametrize("role", Role)
def test_role_is_refused_by_exactly_the_routes_that_exclude_it(record_ids, agency, role):
    responses = call_routes(create_user(agency, role=role), record_ids)

    excluded_routes = {route for route, access in ACCESS_BY_ROUTE.items() if role not in access.roles}
    assert select_routes(responses, {401, 403}) == excluded_routes


def test_owner_finds_the_records_that_the_requests_name(record_ids, owner):
    responses = call_routes(owner, record_ids)

    assert [
        route
        for route, access in ACCESS_BY_ROUTE.items()
        if responses[route].status_code == access.other_agency_status
    ] == []


def test_another_agency_cannot_use_a_record(record_ids):
    responses = call_routes(create_user(create_agency()), record_ids)

    expected_statuses = {
        route: access.other_agency_status
        for route, access in ACCESS_BY_ROUTE.items()
        if access.other_agency_status
    }
    assert {route: responses[route].status_code for route in expected_statuses} == expected_statuses


def test_another_agency_is_shown_no_record(record_ids, agency):
    responses = call_routes(create_user(create_agency()), record_ids)

    shown_text = "".join(responses[route].text for route in select_routes(responses, {200}))
    private_texts = [*record_ids.values(), str(agency.id), "Rohan", "UTR123456"]
    assert [text for text in private_texts if text in shown_text] == []


def test_agency_token_opens_no_console_page(app, client):
    console_routes = [
        (method, path)
        for method, path in list_routes(app)
        if path.startswith("/admin") and not re.search("/sign-in|/assets/|/static/", path)
    ]

    responses = [
        client.send(method, PARAMETER_PATTERN.sub(str(uuid4()), path)) for method, path in console_routes
    ]

    assert {(response.status_code, response.location) for response in responses} == {(302, "/admin/sign-in")}

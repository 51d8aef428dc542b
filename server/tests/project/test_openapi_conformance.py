"""Schemathesis sends valid and invalid generated input to every route of the production API."""

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.openapi import OPENAPI_PATH

pytestmark = pytest.mark.xdist_group("production")

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

# `schema.parametrize` gives every operation the same test id, and xdist would run only one of them.
OPERATIONS = [
    result.ok() for result in schemathesis.openapi.from_path(OPENAPI_PATH).get_all_operations()
]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@hypothesis.settings(max_examples=10, suppress_health_check=list(hypothesis.HealthCheck))
@hypothesis.given(data=st.data())
def test_response_is_documented_and_no_server_error(operation, api_url, admin_headers, data):
    case = data.draw(st.one_of(map(operation.as_strategy, schemathesis.GenerationMode)))

    case.call_and_validate(base_url=api_url, headers=admin_headers, checks=CHECKS)

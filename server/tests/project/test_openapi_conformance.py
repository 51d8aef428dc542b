"""Schemathesis sends valid and invalid generated input to every route of the production API."""

import hypothesis
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.openapi import OPENAPI_PATH

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

# The coverage phase enumerates every boundary value, which takes minutes.
config = schemathesis.Config.from_dict({"seed": 1, "phases": {"coverage": {"enabled": False}}})
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=config)


@schema.parametrize()
@hypothesis.settings(max_examples=10, suppress_health_check=list(hypothesis.HealthCheck))
def test_response_is_documented_and_no_server_error(case, api_url, admin_headers):
    case.call_and_validate(base_url=api_url, headers=admin_headers, checks=CHECKS)

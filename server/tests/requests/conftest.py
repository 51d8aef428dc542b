from collections import namedtuple

import pytest

from tests.requests.builders import create_expense, create_leave_request, create_offsite_request

Kind = namedtuple("Kind", "path create edit")

KINDS = {
    "offsite": Kind("/offsite", create_offsite_request, {"place": "North Clinic"}),
    "leave": Kind("/leave", create_leave_request, {"note": "Family visit"}),
    "expense": Kind("/expenses", create_expense, {"merchant": "Bar Sol"}),
}


@pytest.fixture(params=KINDS)
def kind(request):
    """Runs a test once for each kind of request."""
    return KINDS[request.param]


@pytest.fixture
async def pending_request(kind, worker_client):
    return await kind.create(worker_client)


@pytest.fixture
def request_url(kind, pending_request):
    return f"{kind.path}/{pending_request['id']}"

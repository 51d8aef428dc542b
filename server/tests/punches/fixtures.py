import pytest

from tests.punches.builders import Phone


@pytest.fixture
def phone(worker_client, site):
    return Phone(worker_client, site)

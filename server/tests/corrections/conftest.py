import pytest


@pytest.fixture
async def shift(phone):
    return await phone.record_shift("Mon 09:00", "Mon 17:00")

from hypothesis import settings

from shiftmark.core.garbage_collection import tune_garbage_collector

pytest_plugins = [
    "tests.support.database_fixtures",
    "tests.support.app_fixtures",
    "tests.support.member_fixtures",
    "tests.punches.fixtures",
]

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")


def pytest_collection_finish():
    tune_garbage_collector()

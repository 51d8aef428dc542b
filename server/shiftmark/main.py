"""The production API: `uvicorn shiftmark.main:app`."""

from shiftmark.app_factory import create_app
from shiftmark.core.garbage_collection import tune_garbage_collector
from shiftmark.core.logs import configure_logging
from shiftmark.core.settings import Settings
from shiftmark.services_factory import create_services

configure_logging()
settings = Settings.load()
app = create_app(settings, create_services(settings))
tune_garbage_collector()

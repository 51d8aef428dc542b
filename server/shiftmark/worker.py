"""The production jobs: `celery -A shiftmark.worker worker` and `… beat`."""

from shiftmark.core.logs import configure_logging
from shiftmark.core.settings import Settings
from shiftmark.services_factory import create_services
from shiftmark.worker_factory import create_worker

configure_logging()
settings = Settings.load()
app = create_worker(settings, create_services(settings))

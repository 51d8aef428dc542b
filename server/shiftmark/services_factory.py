from obstore.store import LocalStore, ObjectStore, S3Store

from shiftmark.core.celery import CeleryJobQueue
from shiftmark.core.database import create_database_engine
from shiftmark.core.services import Services
from shiftmark.core.settings import Settings
from shiftmark.core.smtp import SmtpMailSender
from shiftmark.events.publisher import RedisEventPublisher
from shiftmark.notifications.socket_push_sender import SocketPushSender


def create_services(settings: Settings) -> Services:
    """Build the production services. None of them connects before its first use."""
    event_publisher = RedisEventPublisher(settings)
    return Services(
        engine=create_database_engine(settings),
        mail_sender=SmtpMailSender(settings),
        push_sender=SocketPushSender(event_publisher),
        event_publisher=event_publisher,
        job_queue=CeleryJobQueue(settings),
        file_store=create_file_store(settings.file_storage_url),
    )


def create_file_store(url: str) -> ObjectStore:
    if url.startswith("file://"):
        return LocalStore.from_url(url, mkdir=True)
    return S3Store.from_url(url)

from dataclasses import replace

from dev.mail_sender import LoggingMailSender
from dev.push_sender import LoggingPushSender
from shiftmark.core.services import Services
from shiftmark.core.settings import Settings
from shiftmark.services_factory import create_services


def create_dev_services(settings: Settings) -> Services:
    services = create_services(settings)
    return replace(
        services,
        mail_sender=LoggingMailSender(),
        push_sender=LoggingPushSender(services.push_sender),
    )

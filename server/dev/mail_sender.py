from collections import deque

import structlog

from shiftmark.core.services import Mail

logger = structlog.get_logger()


class LoggingMailSender:
    def __init__(self) -> None:
        self.recent_mails: deque[Mail] = deque(maxlen=1000)

    async def send(self, mail: Mail) -> None:
        self.recent_mails.append(mail)
        logger.info("mail", recipient=mail.recipient, subject=mail.subject)

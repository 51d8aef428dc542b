import asyncio
from collections.abc import Sequence

from celery import Celery
from kombu import Queue

from shiftmark.core.jobs import DEFAULT_QUEUE, RECEIPTS_QUEUE
from shiftmark.core.redis import REDIS_TIMEOUT_S
from shiftmark.core.settings import Settings


def create_celery(settings: Settings, **transport_options: object) -> Celery:
    celery = Celery("shiftmark", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        task_queues=[Queue(name, routing_key=name) for name in (DEFAULT_QUEUE, RECEIPTS_QUEUE)],
        task_default_queue=DEFAULT_QUEUE,
        task_ignore_result=True,
        # A worker reserves no job in advance and empties the default queue first, so a backlog
        # of receipts does not delay reminders.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        broker_transport_options={
            "queue_order_strategy": "priority",
            "global_keyprefix": settings.redis_key_prefix,
            **transport_options,
        },
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
    )
    return celery


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        # Unlike a worker, a producer must give up at once when Redis is down.
        self._celery = create_celery(
            settings,
            max_retries=0,
            socket_timeout=REDIS_TIMEOUT_S,
            socket_connect_timeout=REDIS_TIMEOUT_S,
        )

    async def enqueue(self, name: str, arguments: Sequence[str], queue: str) -> None:
        await asyncio.to_thread(self._celery.send_task, name, arguments, queue=queue, retry=False)

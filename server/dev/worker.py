"""The development worker and scheduler in one process: `python -m dev.worker`."""

from dataclasses import replace
from threading import Thread

from celery.beat import Scheduler, Service
from redis import Redis, RedisError

from dev.services import create_dev_services
from dev.settings import DevSettings
from shiftmark.receipts.ocr_reader import OcrReceiptReader
from shiftmark.worker_factory import create_worker


def run_worker() -> None:
    settings = DevSettings.load()
    try:
        Redis.from_url(settings.redis_url, socket_connect_timeout=2).ping()
    except RedisError:
        print(
            f"Redis is unreachable at {settings.redis_url}, so jobs and live updates are off. "
            "Start Redis or set REDIS_URL, then restart."
        )
        return
    services = replace(create_dev_services(settings), receipt_reader=OcrReceiptReader())
    celery = create_worker(settings, services)
    celery.conf.worker_redirect_stdouts = False
    beat = Service(celery, scheduler_cls=Scheduler)
    Thread(target=beat.start, daemon=True).start()
    celery.worker_main(["--quiet", "worker", "--pool=solo", "--loglevel=WARNING"])


if __name__ == "__main__":
    run_worker()

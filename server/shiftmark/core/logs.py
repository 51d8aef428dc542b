import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def configure_logging() -> None:
    """Write the records of structlog and of libraries to stderr, one JSON object per line."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    structlog.configure(
        processors=[*processors, structlog.processors.JSONRenderer()],
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=processors
        )
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.getLogger("uvicorn").handlers = [handler]
    # uvicorn's access records hold client addresses and query strings. It writes those of
    # WebSockets to its error logger.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(
        lambda record: '"WebSocket ' not in str(record.msg)
    )


def format_exception(exc_info: ExcInfo) -> str:
    """Return the stack and the type without the message, which can quote personal data."""
    exception_class, _, stack = exc_info
    return "".join([*traceback.format_tb(stack), exception_class.__name__])

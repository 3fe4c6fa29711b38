"""JSON logs on standard error. No entry holds personal data."""

import logging
import sys
import traceback

import structlog

from amparo.settings import get_settings


class LibraryLogHandler(logging.Handler):
    """Logs a library's record by its template. The arguments may quote rows and addresses."""

    def emit(self, record: logging.LogRecord) -> None:
        template = record.msg if isinstance(record.msg, str) else type(record.msg).__qualname__
        event = template.partition("\n")[0]
        if record.exc_info and record.exc_info[1]:
            log_exception(event, record.exc_info[1], logger=record.name)
        else:
            structlog.get_logger().log(record.levelno, event, logger=record.name)


def configure_logging() -> None:
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.JSONRenderer(),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(get_settings().log_level),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
        cache_logger_on_first_use=True,
    )
    logging.basicConfig(handlers=[LibraryLogHandler()], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # Uvicorn's access log has the client's address, the path and the query.
    logging.getLogger("uvicorn.access").disabled = True


def log_exception(event: str, error: BaseException, **fields: object) -> None:
    """Log the type and stack of `error`. Its message is left out: drivers quote row values."""
    frames = traceback.extract_tb(error.__traceback__)
    structlog.get_logger().error(
        event,
        error_type=type(error).__qualname__,
        sqlstate=getattr(getattr(error, "orig", None), "sqlstate", None),
        stack=[f"{frame.filename}:{frame.lineno} {frame.name}" for frame in frames],
        **fields,
    )

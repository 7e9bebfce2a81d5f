"""JSON log lines that contain no password, token, subject or body.

Libraries and exceptions quote their input, so only the source location of a library's record and the type
and stack of an exception are written. This module imports nothing that gevent has to patch, because
gunicorn's master process loads it.
"""

import json
import logging
import logging.config
import os
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any

# These log about connections and processes, never about a request or a message.
LIFECYCLE_LOGGERS = (
    "celery.apps.worker",
    "celery.beat",
    "celery.worker.consumer.connection",
    "gunicorn.error",
)
MAX_CAUSE_COUNT = 5

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


def has_safe_message(record: logging.LogRecord) -> bool:
    # gunicorn quotes URLs in debug records, and the bytes of a request that it cannot handle.
    if record.name == "gunicorn.error":
        return record.levelno > logging.DEBUG and "request" not in str(record.msg)
    return record.name.startswith("kithmail.") or record.name in LIFECYCLE_LOGGERS


def describe_exceptions(error: BaseException | None) -> list[dict[str, Any]]:
    """Describe `error`, followed by its causes."""
    descriptions: list[dict[str, Any]] = []
    while error and len(descriptions) < MAX_CAUSE_COUNT:
        frames = traceback.extract_tb(error.__traceback__)
        descriptions.append(
            {
                "type": f"{type(error).__module__}.{type(error).__qualname__}",
                "stack": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
            }
        )
        error = error.__cause__ or error.__context__
    return descriptions


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "process_id": record.process,
            "request_id": request_id.get(),
            "message": record.getMessage()
            if has_safe_message(record)
            else f"{record.pathname}:{record.lineno}",
            "exceptions": describe_exceptions(record.exc_info[1]) if record.exc_info else None,
            **getattr(record, "request_fields", {}),
        }
        return json.dumps({name: value for name, value in entry.items() if value is not None})


def build_logging_config() -> dict[str, Any]:
    level = os.environ.get("LOG_LEVEL", "INFO").upper()
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"json": {"()": JsonFormatter}},
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
        "root": {"level": "WARNING", "handlers": ["stderr"]},
        "loggers": {
            "gunicorn.access": {"level": "WARNING"},
            **{name: {"level": level, "propagate": True} for name in ("kithmail", *LIFECYCLE_LOGGERS)},
        },
    }


def configure_logging() -> None:
    logging.config.dictConfig(build_logging_config())

"""One JSON object per line on stdout, for our events and for libraries' records alike."""

import logging.config
import re
from typing import Any

import structlog
from structlog.typing import EventDict, Processor

# PostgreSQL quotes the offending values, or the whole row, on this line of an error.
DATABASE_DETAIL_PATTERN = re.compile(r"^DETAIL: .*$", re.MULTILINE)


def _redact_database_details(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    return {
        key: DATABASE_DETAIL_PATTERN.sub("DETAIL: [redacted]", value) if isinstance(value, str) else value
        for key, value in event.items()
    }


CONTEXT_PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.stdlib.add_log_level,
    structlog.stdlib.add_logger_name,
    structlog.processors.TimeStamper(fmt="iso", utc=True),
    # Unlike `dict_tracebacks`, this omits local variables, which may hold a password.
    structlog.processors.format_exc_info,
]

LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "json": {
            "()": structlog.stdlib.ProcessorFormatter,
            "foreign_pre_chain": CONTEXT_PROCESSORS,
            "processors": [
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                _redact_database_details,
                structlog.processors.JSONRenderer(),
            ],
        }
    },
    "handlers": {
        "stdout": {"class": "logging.StreamHandler", "formatter": "json", "stream": "ext://sys.stdout"}
    },
    # Below WARNING, libraries log whole URLs, whose query strings hold what users type.
    "root": {"level": "WARNING", "handlers": ["stdout"]},
    "loggers": {
        "safardesk": {"level": "INFO"},
        "alembic.runtime.migration": {"level": "INFO"},
        "gunicorn.error": {"level": "INFO", "propagate": True},
        "gunicorn.access": {"level": "WARNING"},
    },
}


def configure_logging() -> None:
    logging.config.dictConfig(LOGGING_CONFIG)
    structlog.configure(
        processors=[*CONTEXT_PROCESSORS, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )

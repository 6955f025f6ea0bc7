"""Structured logs with a request id. Bodies and query strings are never logged."""

import logging
import sys
import time
import uuid

import structlog
from flask import Flask, Response, g, request
from structlog.typing import Processor

logger = structlog.get_logger()


def configure_logging(app: Flask) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(processors=[*processors, renderer])

    # Flask reports an unhandled exception through the standard library's logging.
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(renderer, foreign_pre_chain=processors)
    )
    app.logger.handlers = [handler]

    app.before_request(_start_request_log)
    app.after_request(_finish_request_log)


def _start_request_log() -> None:
    g.request_id = uuid.uuid4().hex
    g.request_start_time = time.perf_counter()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def _finish_request_log(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    logger.info(
        "request",
        method=request.method,
        route=str(request.url_rule),
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.request_start_time) * 1000, 1),
    )
    return response

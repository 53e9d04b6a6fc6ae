from collections.abc import Callable, Mapping
from datetime import timedelta
from typing import Any

from celery import Celery
from celery.schedules import crontab
from flask import Flask
from structlog.contextvars import bound_contextvars

from safardesk.core.jobs import enqueue_overdue_jobs, run_job

OVERDUE_CHECK_INTERVAL = timedelta(seconds=2)

Schedules = Mapping[Callable[[], object], timedelta | crontab]


def create_celery(app: Flask, redis_url: str, schedules: Schedules) -> Celery:
    """Create the Celery app, with one task that runs jobs and one for each scheduled function."""
    celery = Celery(app.name, broker=redis_url, set_as_current=False)
    celery.conf.update(
        task_default_queue="default",
        task_ignore_result=True,
        timezone="Asia/Kolkata",
        broker_pool_limit=50,
        broker_transport_options={"socket_connect_timeout": 1, "socket_timeout": 5, "max_retries": 0},
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        worker_hijack_root_logger=False,
        # Nothing uses `celery control`, and its listener crashes a greenlet when Redis restarts.
        worker_enable_remote_control=False,
    )

    def register_task(function: Callable[..., object]) -> None:
        @celery.task(name=function.__name__, shared=False)
        def run_in_app_context(*arguments: Any) -> None:
            with app.app_context(), bound_contextvars(task=function.__name__, task_arguments=arguments):
                function(*arguments)

    register_task(run_job)
    all_schedules: Schedules = {enqueue_overdue_jobs: OVERDUE_CHECK_INTERVAL, **schedules}
    for function in all_schedules:
        register_task(function)
    celery.conf.beat_schedule = {
        function.__name__: {"task": function.__name__, "schedule": schedule}
        for function, schedule in all_schedules.items()
    }
    return celery

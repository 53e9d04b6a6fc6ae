"""Prometheus metrics. The workers' backlog is read from PostgreSQL, so they need no exporter."""

from prometheus_client import CollectorRegistry, Histogram, generate_latest
from prometheus_client.metrics_core import GaugeMetricFamily
from prometheus_client.multiprocess import MultiProcessCollector
from prometheus_client.registry import Collector
from sqlalchemy import func, select

from safardesk.core.clock import get_now
from safardesk.core.jobs import get_jobs
from safardesk.extensions import db
from safardesk.reconciliation.models import ReconciliationCase

REQUEST_DURATION = Histogram(
    "safardesk_request_duration_seconds", "Time taken to answer a request", ["route", "status"]
)


class BacklogCollector(Collector):
    def collect(self) -> list[GaugeMetricFamily]:
        now = get_now()
        job_delay = GaugeMetricFamily(
            "safardesk_job_delay_seconds", "How long the oldest due job has waited", labels=["job"]
        )
        for table_name, job in get_jobs().items():
            due_at = db.session.scalar(select(func.min(job.model.next_attempt_at))) or now
            job_delay.add_metric([table_name], max(0, (now - due_at).total_seconds()))
        case_count = db.session.scalar(select(func.count()).where(ReconciliationCase.resolved_at.is_(None)))
        return [job_delay, GaugeMetricFamily("safardesk_open_cases", "Open reconciliation cases", case_count)]


def render_metrics() -> bytes:
    """Sum the metrics of every worker of this gunicorn instance."""
    registry = CollectorRegistry()
    MultiProcessCollector(registry)  # type: ignore[no-untyped-call]
    registry.register(BacklogCollector())
    return generate_latest(registry)

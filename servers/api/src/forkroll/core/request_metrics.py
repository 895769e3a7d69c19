"""The Prometheus metrics of one API process. `forkroll.metrics` serves them."""

from prometheus_client import Counter, Gauge, Histogram

REQUEST_COUNT = Counter("forkroll_requests", "HTTP requests", ["route", "status"])
REQUEST_DURATION = Histogram(
    "forkroll_request_duration_seconds", "Duration of HTTP requests", ["route"]
)
OPEN_SOCKET_COUNT = Gauge("forkroll_open_sockets", "Open WebSockets", multiprocess_mode="livesum")


def record_request(route_name: str | None, status: int, duration_seconds: float) -> None:
    route = route_name or "unmatched"
    REQUEST_COUNT.labels(route, status).inc()
    REQUEST_DURATION.labels(route).observe(duration_seconds)

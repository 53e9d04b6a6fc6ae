"""Serves the sandbox: `python -m dev.sandbox`."""

from gevent import monkey

# Must precede every import of socket and threading, so that a slow request costs only a greenlet.
monkey.patch_all()

from dev.sandbox.server import run_server  # noqa: E402

run_server()

"""Production entry point of the API and the `flask` command."""

import gc

from safardesk.app import create_app
from safardesk.config import Settings
from safardesk.monitoring.logs import configure_logging

configure_logging()
app = create_app(Settings())

# Keeps start-up objects out of every later collection, which otherwise stalls large responses.
gc.freeze()
# At the default of 700 new objects, every request runs several collections.
gc.set_threshold(20_000)

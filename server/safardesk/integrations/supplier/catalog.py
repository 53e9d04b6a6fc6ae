from collections.abc import Iterator

from safardesk.integrations.supplier.offers import CatalogPage
from safardesk.integrations.supplier.protocol import Supplier


def iterate_catalog_pages(supplier: Supplier, kind: str) -> Iterator[CatalogPage]:
    page = supplier.list_catalog(kind, None)
    yield page
    while page.next_cursor:
        page = supplier.list_catalog(kind, page.next_cursor)
        yield page

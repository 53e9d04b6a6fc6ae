from dev.sandbox.products.activities import SandboxActivities
from dev.sandbox.products.base import SandboxProduct
from dev.sandbox.products.buses.product import SandboxBuses
from dev.sandbox.products.flights.product import SandboxFlights
from dev.sandbox.products.hotels.product import SandboxHotels
from dev.sandbox.products.insurance import SandboxInsurance
from dev.sandbox.products.rides import SandboxCabs, SandboxTransfers
from safardesk.core.product import Product

PRODUCTS: list[SandboxProduct] = [
    SandboxFlights(),
    SandboxHotels(),
    SandboxBuses(),
    SandboxCabs(),
    SandboxTransfers(),
    SandboxActivities(),
    SandboxInsurance(),
]

PRODUCTS_BY_NAME: dict[Product, SandboxProduct] = {product.product: product for product in PRODUCTS}

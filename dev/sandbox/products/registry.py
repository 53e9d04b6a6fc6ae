from dev.sandbox.products.base import SandboxProduct
from dev.sandbox.products.buses.product import SandboxBuses
from dev.sandbox.products.flights.product import SandboxFlights
from dev.sandbox.products.hotels.product import SandboxHotels
from safardesk.core.product import Product

PRODUCTS: list[SandboxProduct] = [
    SandboxFlights(),
    SandboxHotels(),
    SandboxBuses(),
]

PRODUCTS_BY_NAME: dict[Product, SandboxProduct] = {product.product: product for product in PRODUCTS}

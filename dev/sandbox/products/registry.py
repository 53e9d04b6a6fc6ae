from dev.sandbox.products.base import SandboxProduct
from dev.sandbox.products.flights.product import SandboxFlights
from safardesk.core.product import Product

PRODUCTS: list[SandboxProduct] = [
    SandboxFlights(),
]

PRODUCTS_BY_NAME: dict[Product, SandboxProduct] = {product.product: product for product in PRODUCTS}

from enum import StrEnum


class Product(StrEnum):
    FLIGHT = "flight"
    HOTEL = "hotel"
    BUS = "bus"
    VISA = "visa"
    PACKAGE = "package"
    CAB = "cab"
    TRANSFER = "transfer"
    INSURANCE = "insurance"
    ACTIVITY = "activity"

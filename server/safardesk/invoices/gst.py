"""GST on amounts that already include it."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from safardesk.core.money import calculate_percent_paise, round_to_paise
from safardesk.core.product import Product
from safardesk.invoices.schemas import TaxBreakdown, TaxHead, TaxScheme

UNION_TERRITORY_CODES = {"04", "26", "31", "35", "38", "97"}
TOUR_OPERATOR_SAC = "998555"
OTHER_RESERVATION_SAC = "998559"
SERVICE_FEE_SACS = {
    **dict.fromkeys((Product.FLIGHT, Product.BUS, Product.CAB, Product.TRANSFER), "998551"),
    **dict.fromkeys((Product.HOTEL, Product.PACKAGE), "998552"),
}


@dataclass(frozen=True)
class TaxRate:
    scheme: TaxScheme
    effective_date: date
    percent: Decimal


# A new rate is a new row, so that earlier dates keep theirs.
TAX_RATES = [
    TaxRate(TaxScheme.SERVICE_FEE, date(2017, 7, 1), Decimal(18)),
    TaxRate(TaxScheme.WHOLE_PACKAGE, date(2017, 7, 1), Decimal(5)),
]


def get_tax_percent(scheme: TaxScheme, issue_date: date) -> Decimal:
    rates = [rate for rate in TAX_RATES if rate.scheme is scheme and rate.effective_date <= issue_date]
    return max(rates, key=lambda rate: rate.effective_date).percent


def get_sac(scheme: TaxScheme, product: Product) -> str:
    if scheme is TaxScheme.WHOLE_PACKAGE:
        return TOUR_OPERATOR_SAC
    return SERVICE_FEE_SACS.get(product, OTHER_RESERVATION_SAC)


def calculate_tax(
    inclusive_paise: int, percent: Decimal, *, sac: str, seller_state_code: str | None, place_of_supply: str
) -> TaxBreakdown:
    taxable_paise = round_to_paise(inclusive_paise * 100 / (100 + percent))
    if place_of_supply == seller_state_code:
        state_head = "UTGST" if place_of_supply in UNION_TERRITORY_CODES else "SGST"
        percents = {"CGST": percent / 2, state_head: percent / 2}
    else:
        percents = {"IGST": percent}
    heads = [
        TaxHead(name=name, percent=share, amount_paise=calculate_percent_paise(taxable_paise, share))
        for name, share in percents.items()
    ]
    return TaxBreakdown(
        place_of_supply=place_of_supply,
        sac=sac,
        percent=percent,
        inclusive_paise=inclusive_paise,
        taxable_paise=taxable_paise,
        heads=heads,
        round_off_paise=inclusive_paise - taxable_paise - sum(head.amount_paise for head in heads),
    )

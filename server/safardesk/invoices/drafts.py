"""Builds unnumbered invoices and credit notes."""

from uuid import uuid4

from safardesk.accounts.models import Agency
from safardesk.bookings.sale import Sale
from safardesk.core.clock import get_india_date
from safardesk.core.errors import ConflictError, InvalidFieldsError
from safardesk.core.product import Product
from safardesk.invoices.gst import calculate_tax, get_sac, get_tax_percent
from safardesk.invoices.models import Invoice, InvoiceKind, PriceMode
from safardesk.invoices.schemas import InvoiceLine, InvoiceRequest, Party, TaxBreakdown, TaxScheme

PENALTY_DESCRIPTION = "Change and cancellation charges"


def build_invoice(agency: Agency, sale: Sale, request: InvoiceRequest) -> Invoice:
    customer = _build_customer(request)
    state_code = agency.gstin[:2] if agency.gstin else agency.state_code
    seller = Party(name=agency.name, address=agency.address, gstin=agency.gstin, state_code=state_code)
    tax = None
    if request.price_mode is not PriceMode.MARKED_UP:
        kind, lines = InvoiceKind.STATEMENT, _list_lines(sale, request, sale.fare_paise)
    elif request.tax_scheme is None:
        kind, lines = InvoiceKind.INVOICE, _list_lines(sale, request, sale.fare_paise + sale.markup_paise)
    else:
        kind = InvoiceKind.TAX_INVOICE
        lines, tax = _itemize_tax(sale, request, request.tax_scheme, seller, customer)
    if request.price_mode is PriceMode.NONE:
        lines = [line.model_copy(update={"amount_paise": None}) for line in lines]
    return Invoice(
        id=uuid4(),
        request_hash="",
        agency_id=agency.id,
        booking_id=sale.booking.id,
        kind=kind,
        price_mode=request.price_mode,
        seller=seller.to_json_object(),
        customer=customer.to_json_object(),
        lines=[line.to_json_object() for line in lines],
        tax=tax.to_json_object() if tax else None,
        total_paise=sum(line.amount_paise or 0 for line in lines),
        request=request.to_json_object(),
    )


def build_credit_note(invoice: Invoice, amount_paise: int, reason: str) -> Invoice:
    """A credit comes out of the fare that passed through first, and only then reverses GST."""
    tax = None
    taxed_paise = 0
    if invoice.tax:
        original_tax = TaxBreakdown.model_validate(invoice.tax)
        reversed_paise = sum(
            TaxBreakdown.model_validate(note.tax).inclusive_paise for note in invoice.credit_notes
        )
        untaxed_paise = invoice.creditable_paise - (original_tax.inclusive_paise - reversed_paise)
        taxed_paise = max(0, amount_paise - untaxed_paise)
        tax = calculate_tax(
            taxed_paise,
            original_tax.percent,
            sac=original_tax.sac,
            seller_state_code=Party.model_validate(invoice.seller).state_code,
            place_of_supply=original_tax.place_of_supply,
        )
    note = InvoiceLine.model_validate(invoice.lines[0]).description
    lines = [
        InvoiceLine(description=reason, note=note, amount_paise=amount_paise - taxed_paise),
        InvoiceLine(
            description=reason, note="Including GST", sac=tax.sac if tax else None, amount_paise=taxed_paise
        ),
    ]
    return Invoice(
        id=uuid4(),
        request_hash="",
        agency_id=invoice.agency_id,
        booking_id=invoice.booking_id,
        kind=InvoiceKind.TAX_CREDIT_NOTE if tax else InvoiceKind.CREDIT_NOTE,
        price_mode=invoice.price_mode,
        seller=invoice.seller,
        customer=invoice.customer,
        lines=[line.to_json_object() for line in lines if line.amount_paise],
        tax=tax.to_json_object() if tax else None,
        total_paise=amount_paise,
        original_id=invoice.id,
    )


def _build_customer(request: InvoiceRequest) -> Party:
    gstin, state_code = request.customer_gstin, request.customer_state_code
    if gstin and state_code not in (None, gstin[:2]):
        raise InvalidFieldsError({"customerStateCode": "state_gstin_mismatch"})
    return Party(
        name=request.customer_name,
        address=request.customer_address.strip() or None,
        gstin=gstin,
        state_code=gstin[:2] if gstin else state_code,
    )


def _list_lines(
    sale: Sale,
    request: InvoiceRequest,
    trip_paise: int,
    *,
    trip_sac: str | None = None,
    extra_sac: str | None = None,
) -> list[InvoiceLine]:
    description = f"{sale.product.capitalize()}: {sale.title}"
    lines = [
        InvoiceLine(description=description, note=sale.describe_trip(), sac=trip_sac, amount_paise=trip_paise)
    ]
    if sale.penalty_paise:
        lines.append(
            InvoiceLine(description=PENALTY_DESCRIPTION, sac=trip_sac, amount_paise=sale.penalty_paise)
        )
    return lines + [InvoiceLine(**dict(line), sac=extra_sac) for line in request.extra_lines]


def _itemize_tax(
    sale: Sale, request: InvoiceRequest, scheme: TaxScheme, seller: Party, customer: Party
) -> tuple[list[InvoiceLine], TaxBreakdown]:
    if not (seller.gstin and seller.address and seller.state_code):
        raise ConflictError("a tax invoice needs the agency's GSTIN and address", code="agency_gstin_missing")
    if customer.address is None:
        raise InvalidFieldsError({"customerAddress": "missing"})
    if scheme is TaxScheme.WHOLE_PACKAGE and sale.product is not Product.PACKAGE:
        raise InvalidFieldsError({"taxScheme": "packages_only"})

    sac = get_sac(scheme, sale.product)
    if scheme is TaxScheme.WHOLE_PACKAGE:
        lines = _list_lines(sale, request, sale.fare_paise + sale.markup_paise, trip_sac=sac, extra_sac=sac)
    else:
        lines = _list_lines(sale, request, sale.fare_paise, extra_sac=sac)
        if sale.markup_paise:
            lines.append(InvoiceLine(description="Service fee", sac=sac, amount_paise=sale.markup_paise))
    tax = calculate_tax(
        sum(line.amount_paise or 0 for line in lines if line.sac),
        get_tax_percent(scheme, get_india_date()),
        sac=sac,
        seller_state_code=seller.state_code,
        place_of_supply=customer.state_code or seller.state_code,
    )
    return lines, tax

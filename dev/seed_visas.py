"""A sample visa catalogue. Its fees and processing times are illustrative."""

from sqlalchemy import select

from safardesk.extensions import db
from safardesk.products.visas.catalog import save_visa_type
from safardesk.products.visas.models import VisaType

# Country code, country, stay in days, fee in rupees, normal working days, express working days.
TOURIST_VISAS = [
    ("AE", "United Arab Emirates", 30, 6900, 4, 2),
    ("AM", "Armenia", 21, 1400, 5, None),
    ("AU", "Australia", 90, 12500, 20, 8),
    ("AZ", "Azerbaijan", 30, 2900, 4, 1),
    ("BH", "Bahrain", 14, 3200, 5, 2),
    ("BJ", "Benin", 30, 5400, 4, None),
    ("CO", "Colombia", 90, 12800, 20, None),
    ("DJ", "Djibouti", 30, 2800, 5, None),
    ("EG", "Egypt", 30, 3100, 7, 3),
    ("ET", "Ethiopia", 30, 6200, 4, 2),
    ("GA", "Gabon", 90, 8600, 5, None),
    ("GE", "Georgia", 30, 3600, 7, None),
    ("ID", "Indonesia", 30, 3300, 3, 1),
    ("JO", "Jordan", 30, 5600, 7, 3),
    ("JP", "Japan", 90, 2600, 8, None),
    ("KE", "Kenya", 90, 3500, 4, 2),
    ("KG", "Kyrgyzstan", 30, 5100, 7, 3),
    ("KH", "Cambodia", 30, 3200, 4, 2),
    ("LA", "Laos", 30, 4900, 4, 2),
    ("MA", "Morocco", 30, 7400, 4, 1),
    ("MD", "Moldova", 90, 7900, 15, None),
    ("MG", "Madagascar", 30, 3900, 5, None),
    ("MN", "Mongolia", 30, 2700, 4, None),
    ("NZ", "New Zealand", 90, 23500, 20, None),
    ("OM", "Oman", 30, 5200, 5, 2),
    ("QA", "Qatar", 30, 2900, 5, 2),
    ("RU", "Russia", 30, 5100, 5, None),
    ("RW", "Rwanda", 30, 4800, 4, None),
    ("SA", "Saudi Arabia", 90, 12400, 5, 2),
    ("SG", "Singapore", 30, 2900, 5, 3),
    ("TJ", "Tajikistan", 60, 3300, 5, 2),
    ("TR", "Türkiye", 30, 4600, 3, 1),
    ("TZ", "Tanzania", 90, 5000, 10, 4),
    ("UG", "Uganda", 90, 5000, 5, 2),
    ("UZ", "Uzbekistan", 30, 2400, 4, 2),
    ("VN", "Vietnam", 90, 2700, 5, 2),
]
BUSINESS_VISA_COUNTRIES = {"AE", "AU", "BH", "ID", "KH", "OM", "SA", "SG", "TZ", "VN"}
EXTRA_DOCUMENT_KINDS = {
    "AU": ["bank_statement"],
    "GE": ["return_ticket", "hotel_booking"],
    "JP": ["return_ticket", "bank_statement"],
    "KE": ["return_ticket", "hotel_booking"],
    "NZ": ["bank_statement"],
    "SG": ["return_ticket"],
}


def seed_visa_types() -> None:
    if db.session.scalar(select(VisaType).limit(1)):
        return
    for country, country_name, stay_day_count, fee_rupees, day_count, express_day_count in TOURIST_VISAS:
        document_kinds = EXTRA_DOCUMENT_KINDS.get(country, [])
        variants = [("Tourist visa", False, fee_rupees, document_kinds)]
        if country in BUSINESS_VISA_COUNTRIES:
            variants += [
                ("Tourist visa", True, fee_rupees * 2, document_kinds),
                ("Business visa", False, fee_rupees + 1500, [*document_kinds, "invitation_letter"]),
            ]
        for name, is_multiple_entry, net_rupees, extra_document_kinds in variants:
            save_visa_type(
                VisaType(
                    country=country,
                    country_name=country_name,
                    name=name,
                    stay_day_count=stay_day_count,
                    is_multiple_entry=is_multiple_entry,
                    extra_document_kinds=extra_document_kinds,
                    net_paise=net_rupees * 100,
                    commission_paise=net_rupees * 4,
                    working_day_count=day_count,
                    express_working_day_count=express_day_count,
                    express_surcharge_paise=150_000 if express_day_count else 0,
                    is_on_sale=True,
                )
            )

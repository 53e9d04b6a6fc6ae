"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "admin_users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("totp_secret", sa.Text(), nullable=False),
        sa.Column("last_totp_step", sa.BigInteger(), nullable=False),
        sa.Column("is_enabled", sa.Boolean(), nullable=False),
        sa.Column("session_version", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_admin_users")),
        sa.UniqueConstraint("email", name=op.f("uq_admin_users_email")),
    )
    op.create_table(
        "agencies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("gstin", sa.Text(), nullable=True),
        sa.Column("pan", sa.Text(), nullable=True),
        sa.Column("logo_url", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("state_code", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("invoice_header", sa.Text(), nullable=False),
        sa.Column(
            "kyc_status",
            sa.Enum("pending_kyc", "active", "suspended", name="kycstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("balance_paise", sa.BigInteger(), nullable=False),
        sa.Column("credit_limit_paise", sa.BigInteger(), nullable=False),
        sa.Column("settled_entry_count", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("credit_limit_paise >= 0", name=op.f("ck_agencies_credit_limit_not_negative")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agencies")),
    )
    op.create_table(
        "airlines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code", sa.String(length=2), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("country_name", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("check_in_url", sa.Text(), nullable=True),
        sa.Column("is_edited", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_airlines")),
        sa.UniqueConstraint("code", name=op.f("uq_airlines_code")),
    )
    op.create_table(
        "bus_cities",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("state_name", sa.Text(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bus_cities")),
    )
    op.create_index(op.f("ix_bus_cities_rank"), "bus_cities", ["rank"], unique=False)
    op.create_table(
        "bus_city_terms",
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("term", "city_id", name=op.f("pk_bus_city_terms")),
    )
    op.create_table(
        "bus_operators",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bus_operators")),
    )
    op.create_table(
        "bus_routes",
        sa.Column("origin_id", sa.Text(), nullable=False),
        sa.Column("destination_id", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("origin_id", "destination_id", name=op.f("pk_bus_routes")),
    )
    op.create_table(
        "catalog_cursors",
        sa.Column("supplier_id", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("cursor", sa.Text(), nullable=False),
        sa.Column("item_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("supplier_id", "kind", name=op.f("pk_catalog_cursors")),
    )
    op.create_table(
        "gateway_webhooks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("payment_id", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.Column("body", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gateway_webhooks")),
        sa.UniqueConstraint(
            "payment_id",
            "type",
            "amount_paise",
            name=op.f("uq_gateway_webhooks_payment_id_type_amount_paise"),
        ),
    )
    op.create_table(
        "hotel_area_terms",
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("area_id", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("term", "area_id", name=op.f("pk_hotel_area_terms")),
    )
    op.create_table(
        "hotel_areas",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("parent_name", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=False),
        sa.Column("longitude", sa.Double(), nullable=False),
        sa.Column("airport_code", sa.Text(), nullable=True),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hotel_areas")),
    )
    op.create_index(op.f("ix_hotel_areas_kind_rank"), "hotel_areas", ["kind", "rank"], unique=False)
    op.create_table(
        "hotel_terms",
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("hotel_id", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("term", "hotel_id", name=op.f("pk_hotel_terms")),
    )
    op.create_table(
        "hotels",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "homestay",
                "budget",
                "hotel",
                "heritage",
                "luxury_resort",
                "cottage",
                "apartment",
                "lodge",
                "motel",
                name="hoteltype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("star_count", sa.Integer(), nullable=False),
        sa.Column("city_id", sa.Text(), nullable=False),
        sa.Column("city_name", sa.Text(), nullable=False),
        sa.Column("area_id", sa.Text(), nullable=True),
        sa.Column("area_name", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=False),
        sa.Column("longitude", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("check_in_time", sa.Text(), nullable=False),
        sa.Column("check_out_time", sa.Text(), nullable=False),
        sa.Column("amenities", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("photo_urls", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hotels")),
    )
    op.create_index(op.f("ix_hotels_area_id_rank"), "hotels", ["area_id", "rank"], unique=False)
    op.create_index(op.f("ix_hotels_city_id_rank"), "hotels", ["city_id", "rank"], unique=False)
    op.create_index(
        "ix_hotels_position",
        "hotels",
        [sa.literal_column("point(longitude, latitude)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "inventory_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("client_reference", sa.Text(), nullable=False),
        sa.Column(
            "product",
            sa.Enum(
                "flight",
                "hotel",
                "bus",
                "visa",
                "package",
                "cab",
                "transfer",
                "insurance",
                "activity",
                name="product",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "held",
                "confirming",
                "confirmed",
                "failed",
                "expired",
                "released",
                "cancelled",
                name="orderstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column("quote", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("pnr", sa.Text(), nullable=True),
        sa.Column("tickets", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("changes", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("cancellation", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inventory_orders")),
        sa.UniqueConstraint("client_reference", name=op.f("uq_inventory_orders_client_reference")),
    )
    op.create_index(op.f("ix_inventory_orders_updated_at"), "inventory_orders", ["updated_at"], unique=False)
    op.create_table(
        "one_time_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_one_time_codes")),
        sa.UniqueConstraint("subject_id", name=op.f("uq_one_time_codes_subject_id")),
    )
    op.create_table(
        "registrations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("agency_name", sa.Text(), nullable=False),
        sa.Column("mobile", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_registrations")),
    )
    op.create_table(
        "visa_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("country_name", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("stay_day_count", sa.Integer(), nullable=False),
        sa.Column("is_multiple_entry", sa.Boolean(), nullable=False),
        sa.Column(
            "extra_document_kinds", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("net_paise", sa.BigInteger(), nullable=False),
        sa.Column("commission_paise", sa.BigInteger(), nullable=False),
        sa.Column("working_day_count", sa.Integer(), nullable=False),
        sa.Column("express_working_day_count", sa.Integer(), nullable=True),
        sa.Column("express_surcharge_paise", sa.BigInteger(), nullable=False),
        sa.Column("is_on_sale", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visa_types")),
    )
    op.create_index(op.f("ix_visa_types_country"), "visa_types", ["country"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("admin_email", sa.Text(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("subject_label", sa.Text(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("parameters", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_audit_entries_agency_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_agency_id"), "audit_entries", ["agency_id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_audit_entries_subject_id"), "audit_entries", ["subject_id"], unique=False)
    op.create_table(
        "booking_groups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("is_atomic", sa.Boolean(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("markup_paise", sa.BigInteger(), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_booking_groups_agency_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_groups")),
    )
    op.create_table(
        "departures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("airline_code", sa.String(length=2), nullable=False),
        sa.Column("flight_no", sa.Text(), nullable=False),
        sa.Column("origin", sa.String(length=3), nullable=False),
        sa.Column("destination", sa.String(length=3), nullable=False),
        sa.Column("departure_time", sa.DateTime(), nullable=False),
        sa.Column("arrival_time", sa.DateTime(), nullable=False),
        sa.Column("departure_terminal", sa.Text(), nullable=True),
        sa.Column("arrival_terminal", sa.Text(), nullable=True),
        sa.Column(
            "fare_type",
            sa.Enum(
                "hand_baggage",
                "family",
                "special",
                "coupon",
                "sale",
                "tactical",
                "saver",
                "deal",
                "group",
                "flexi",
                "sme",
                "corporate",
                "series",
                "pre_purchased",
                "retail",
                "regular",
                "other",
                name="faretype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("seat_count", sa.Integer(), nullable=False),
        sa.Column("net_paise", sa.BigInteger(), nullable=False),
        sa.Column("commission_paise", sa.BigInteger(), nullable=False),
        sa.Column("penalty_paise", sa.BigInteger(), nullable=True),
        sa.Column("infant_net_paise", sa.BigInteger(), nullable=True),
        sa.Column("cabin_bag_kg", sa.Integer(), nullable=False),
        sa.Column("checkin_bag_kg", sa.Integer(), nullable=False),
        sa.Column("sale_closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pnr", sa.Text(), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["airline_code"], ["airlines.code"], name=op.f("fk_departures_airline_code")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_departures")),
        sa.UniqueConstraint(
            "pnr",
            "flight_no",
            "departure_time",
            "fare_type",
            name=op.f("uq_departures_pnr_flight_no_departure_time_fare_type"),
        ),
    )
    op.create_index(
        op.f("ix_departures_origin_destination_departure_time"),
        "departures",
        ["origin", "destination", "departure_time"],
        unique=False,
    )
    op.create_table(
        "gst_profiles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("gstin", sa.Text(), nullable=False),
        sa.Column("company_name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("mobile", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_gst_profiles_agency_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gst_profiles")),
        sa.UniqueConstraint("agency_id", "gstin", name=op.f("uq_gst_profiles_agency_id_gstin")),
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "topup",
                "debit",
                "refund",
                "commission",
                "cash_deposit",
                name="ledgerentrytype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum("pending", "settled", "rejected", name="ledgerentrystate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("gateway_payment_id", sa.Text(), nullable=True),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sequence_number", sa.BigInteger(), nullable=True),
        sa.Column("balance_after_paise", sa.BigInteger(), nullable=True),
        sa.CheckConstraint(
            "(state = 'settled') = (balance_after_paise IS NOT NULL)",
            name=op.f("ck_ledger_entries_balance_when_settled"),
        ),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_ledger_entries_agency_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        sa.UniqueConstraint(
            "agency_id", "sequence_number", name=op.f("uq_ledger_entries_agency_id_sequence_number")
        ),
        sa.UniqueConstraint("gateway_payment_id", name=op.f("uq_ledger_entries_gateway_payment_id")),
        sa.UniqueConstraint("source_id", "type", name=op.f("uq_ledger_entries_source_id_type")),
    )
    op.create_index(
        op.f("ix_ledger_entries_agency_id_created_at_id"),
        "ledger_entries",
        ["agency_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_ledger_entries_booking_id"), "ledger_entries", ["booking_id"], unique=False)
    op.create_index(op.f("ix_ledger_entries_created_at"), "ledger_entries", ["created_at"], unique=False)
    op.create_table(
        "markup_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column(
            "product",
            sa.Enum(
                "flight",
                "hotel",
                "bus",
                "visa",
                "package",
                "cab",
                "transfer",
                "insurance",
                "activity",
                name="product",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum("fixed", "percent", name="markuptype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("value", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column(
            "applies_to",
            sa.Enum("per_pax", "per_booking", name="markupbasis", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_markup_rules_agency_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_markup_rules")),
        sa.UniqueConstraint("agency_id", "product", name=op.f("uq_markup_rules_agency_id_product")),
    )
    op.create_table(
        "reconciliation_cases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "confirm_unresolved",
                "ticket_after_refund",
                "compensation_penalty",
                "compensation_failed",
                "change_unresolved",
                "refund_overdue",
                "order_mismatch",
                "webhook_missing",
                "payment_mismatch",
                "ledger_mismatch",
                name="casekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_reference", sa.Text(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolution", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id"], ["agencies.id"], name=op.f("fk_reconciliation_cases_agency_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reconciliation_cases")),
    )
    op.create_index(
        op.f("ix_reconciliation_cases_subject_reference_kind"),
        "reconciliation_cases",
        ["subject_reference", "kind"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "saved_travellers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("adult", "child", "infant", name="travellertype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("gender", sa.Text(), nullable=False),
        sa.Column("dob", sa.Date(), nullable=True),
        sa.Column("passport_no", sa.Text(), nullable=True),
        sa.Column("passport_expiry", sa.Date(), nullable=True),
        sa.Column("nationality", sa.Text(), nullable=True),
        sa.Column("pan", sa.Text(), nullable=True),
        sa.Column("mobile", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_saved_travellers_agency_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_travellers")),
        sa.UniqueConstraint(
            "agency_id",
            "search_name",
            "dob",
            name=op.f("uq_saved_travellers_agency_id_search_name_dob"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(
        op.f("ix_saved_travellers_agency_id_used_at"),
        "saved_travellers",
        ["agency_id", "used_at"],
        unique=False,
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_uploads_agency_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_index(op.f("ix_uploads_agency_id"), "uploads", ["agency_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "staff", "corporate", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("mobile", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_users_agency_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_index(op.f("ix_users_agency_id"), "users", ["agency_id"], unique=False)
    op.create_index(
        op.f("ix_users_email"),
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_users_mobile"),
        "users",
        ["mobile"],
        unique=True,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("item_index", sa.Integer(), nullable=False),
        sa.Column("package_id", sa.Uuid(), nullable=True),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column(
            "product",
            sa.Enum(
                "flight",
                "hotel",
                "bus",
                "visa",
                "package",
                "cab",
                "transfer",
                "insurance",
                "activity",
                name="product",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "held",
                "pending_payment",
                "confirmed",
                "cancel_requested",
                "cancelled",
                "refunded",
                "failed",
                name="bookingstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_code",
            sa.Enum(
                "hold_expired",
                "hold_released",
                "fare_changed",
                "sold_out",
                "supplier_refused",
                "group_failed",
                name="failurecode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("product_state", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("travel_date", sa.Date(), nullable=False),
        sa.Column("last_travel_date", sa.Date(), nullable=False),
        sa.Column("trip_fingerprint", sa.Text(), nullable=False),
        sa.Column("criteria", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("details", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("extras", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("terms", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column(
            "add_on_catalog", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "cancelled_part_indexes",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("free_cancel_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("schedule_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("net_paise", sa.BigInteger(), nullable=False),
        sa.Column("add_ons_paise", sa.BigInteger(), nullable=False),
        sa.Column("commission_paise", sa.BigInteger(), nullable=False),
        sa.Column("markup_paise", sa.BigInteger(), nullable=False),
        sa.Column("penalty_paise", sa.BigInteger(), nullable=False),
        sa.Column("changed_net_paise", sa.BigInteger(), nullable=True),
        sa.Column("contact_mobile", sa.Text(), nullable=False),
        sa.Column("contact_email", sa.Text(), nullable=False),
        sa.Column("gstin", sa.Text(), nullable=True),
        sa.Column("gst_details", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("supplier_id", sa.Text(), nullable=False),
        sa.Column("supplier_quote_id", sa.Text(), nullable=False),
        sa.Column("supplier_ref", sa.Text(), nullable=True),
        sa.Column("supplier_version", sa.Integer(), nullable=False),
        sa.Column("pnr", sa.Text(), nullable=True),
        sa.Column("tickets", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("held_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hold_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirm_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("supplier_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_bookings_agency_id")),
        sa.ForeignKeyConstraint(["group_id"], ["booking_groups.id"], name=op.f("fk_bookings_group_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bookings_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint("reference", name=op.f("uq_bookings_reference")),
    )
    op.create_index(
        op.f("ix_bookings_agency_id_confirmed_at"),
        "bookings",
        ["agency_id", "confirmed_at"],
        unique=False,
        postgresql_include=["status", "markup_paise", "commission_paise", "package_id", "item_index"],
    )
    op.create_index(
        op.f("ix_bookings_agency_id_created_at_id"),
        "bookings",
        ["agency_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_agency_id_free_cancel_until"),
        "bookings",
        ["agency_id", "free_cancel_until"],
        unique=False,
        postgresql_where=sa.text("free_cancel_until IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_bookings_agency_id_hold_expires_at"),
        "bookings",
        ["agency_id", "hold_expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'held'"),
    )
    op.create_index(
        op.f("ix_bookings_agency_id_product_created_at_id"),
        "bookings",
        ["agency_id", "product", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_agency_id_schedule_changed_at"),
        "bookings",
        ["agency_id", "schedule_changed_at"],
        unique=False,
        postgresql_where=sa.text("schedule_changed_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_bookings_agency_id_status_created_at_id"),
        "bookings",
        ["agency_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_agency_id_status_travel_date_starts_at"),
        "bookings",
        ["agency_id", "status", "travel_date", "starts_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_agency_id_trip_fingerprint"),
        "bookings",
        ["agency_id", "trip_fingerprint"],
        unique=False,
    )
    op.create_index(op.f("ix_bookings_created_at"), "bookings", ["created_at"], unique=False)
    op.create_index(op.f("ix_bookings_group_id"), "bookings", ["group_id"], unique=False)
    op.create_index(
        op.f("ix_bookings_next_attempt_at"),
        "bookings",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        "ix_bookings_package_items",
        "bookings",
        ["agency_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("package_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_bookings_pnr"), "bookings", ["pnr"], unique=False)
    op.create_index(op.f("ix_bookings_supplier_ref"), "bookings", ["supplier_ref"], unique=False)
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "scope",
            sa.Enum("user", "agency", name="deletionscope", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum("waiting", "completed", "withdrawn", name="deletionstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_deletion_requests_agency_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
    )
    op.create_index(
        op.f("ix_deletion_requests_next_attempt_at"),
        "deletion_requests",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_deletion_requests_user_id"),
        "deletion_requests",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("state = 'waiting'"),
    )
    op.create_table(
        "deposit_claims",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("pending", "settled", "rejected", name="ledgerentrystate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("cash", "imps", "neft", name="depositmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("bank_reference", sa.Text(), nullable=False),
        sa.Column("slip_upload_id", sa.Uuid(), nullable=False),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_deposit_claims_agency_id")),
        sa.ForeignKeyConstraint(
            ["slip_upload_id"], ["uploads.id"], name=op.f("fk_deposit_claims_slip_upload_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_deposit_claims_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deposit_claims")),
    )
    op.create_index(op.f("ix_deposit_claims_agency_id"), "deposit_claims", ["agency_id"], unique=False)
    op.create_index(
        op.f("ix_deposit_claims_bank_reference"),
        "deposit_claims",
        ["bank_reference"],
        unique=True,
        postgresql_where=sa.text("state = 'settled'"),
    )
    op.create_index(op.f("ix_deposit_claims_state"), "deposit_claims", ["state"], unique=False)
    op.create_table(
        "forex_sim_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("forex", "sim", name="forexsimkind", native_enum=False, length=40), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "dispatched",
                "delivered",
                "cancelled",
                name="forexsimstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("travel_date", sa.Date(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("sim_plan", sa.Text(), nullable=True),
        sa.Column("recipient_name", sa.Text(), nullable=False),
        sa.Column("recipient_mobile", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("pin_code", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_forex_sim_requests_agency_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_forex_sim_requests_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_forex_sim_requests")),
    )
    op.create_index(
        op.f("ix_forex_sim_requests_agency_id_created_at_id"),
        "forex_sim_requests",
        ["agency_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_forex_sim_requests_status"), "forex_sim_requests", ["status"], unique=False)
    op.create_table(
        "kyc_submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "not_submitted",
                "in_review",
                "rejected",
                "approved",
                name="kycreviewstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("pan", sa.Text(), nullable=False),
        sa.Column("gstin", sa.Text(), nullable=True),
        sa.Column("pan_upload_id", sa.Uuid(), nullable=False),
        sa.Column("gst_upload_id", sa.Uuid(), nullable=True),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_kyc_submissions_agency_id")),
        sa.ForeignKeyConstraint(
            ["gst_upload_id"], ["uploads.id"], name=op.f("fk_kyc_submissions_gst_upload_id")
        ),
        sa.ForeignKeyConstraint(
            ["pan_upload_id"], ["uploads.id"], name=op.f("fk_kyc_submissions_pan_upload_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kyc_submissions")),
    )
    op.create_index(op.f("ix_kyc_submissions_agency_id"), "kyc_submissions", ["agency_id"], unique=False)
    op.create_index(op.f("ix_kyc_submissions_state"), "kyc_submissions", ["state"], unique=False)
    op.create_table(
        "outbound_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "channel", sa.Enum("sms", "email", name="channel", native_enum=False, length=40), nullable=False
        ),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sender_name", sa.Text(), nullable=False),
        sa.Column("reply_to", sa.Text(), nullable=True),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["attachment_id"],
            ["uploads.id"],
            name=op.f("fk_outbound_messages_attachment_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbound_messages")),
    )
    op.create_index(
        op.f("ix_outbound_messages_next_attempt_at"),
        "outbound_messages",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_table(
        "packages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("destinations", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_packages_agency_id")),
        sa.ForeignKeyConstraint(["id"], ["booking_groups.id"], name=op.f("fk_packages_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_packages")),
    )
    op.create_table(
        "seat_allocations",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("part_index", sa.Integer(), nullable=False),
        sa.Column("departure_id", sa.Uuid(), nullable=False),
        sa.Column("offer_id", sa.Text(), nullable=False),
        sa.Column("seat_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["departure_id"], ["departures.id"], name=op.f("fk_seat_allocations_departure_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["inventory_orders.id"], name=op.f("fk_seat_allocations_order_id")
        ),
        sa.PrimaryKeyConstraint("order_id", "part_index", name=op.f("pk_seat_allocations")),
    )
    op.create_index(
        op.f("ix_seat_allocations_departure_id"), "seat_allocations", ["departure_id"], unique=False
    )
    op.create_table(
        "top_ups",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending", "settled", "failed", "abandoned", name="topupstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("amount_paise", sa.BigInteger(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "credit_card",
                "debit_card",
                "upi",
                "net_banking",
                "wallet",
                "emi",
                "pay_later",
                name="paymentmethod",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("checkout_url", sa.Text(), nullable=False),
        sa.Column("gateway_payment_id", sa.Text(), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("booking_group_id", sa.Uuid(), nullable=True),
        sa.Column("expected_payable_paise", sa.BigInteger(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_top_ups_agency_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_top_ups_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_top_ups")),
    )
    op.create_index(op.f("ix_top_ups_agency_id"), "top_ups", ["agency_id"], unique=False)
    op.create_index(
        op.f("ix_top_ups_next_attempt_at"),
        "top_ups",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "booking_add_ons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("traveller_index", sa.Integer(), nullable=False),
        sa.Column("part_index", sa.Integer(), nullable=True),
        sa.Column("segment_index", sa.Integer(), nullable=True),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("seat", "meal", "baggage", "insurance", name="addonkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("price_paise", sa.BigInteger(), nullable=False),
        sa.Column("is_failed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["booking_id"], ["bookings.id"], name=op.f("fk_booking_add_ons_booking_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_add_ons")),
    )
    op.create_index(op.f("ix_booking_add_ons_booking_id"), "booking_add_ons", ["booking_id"], unique=False)
    op.create_table(
        "booking_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("cancel", "reissue", "modify", name="changekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "requested",
                "refund_pending",
                "completed",
                "rejected",
                name="changestate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_partial", sa.Boolean(), nullable=False),
        sa.Column("request", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column(
            "supplier_quote", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("paid_paise", sa.BigInteger(), nullable=False),
        sa.Column("penalty_paise", sa.BigInteger(), nullable=False),
        sa.Column("fare_difference_paise", sa.BigInteger(), nullable=False),
        sa.Column("commission_change_paise", sa.BigInteger(), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_booking_changes_agency_id")),
        sa.ForeignKeyConstraint(["booking_id"], ["bookings.id"], name=op.f("fk_booking_changes_booking_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_booking_changes_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_changes")),
    )
    op.create_index(
        op.f("ix_booking_changes_agency_id_applied_at"),
        "booking_changes",
        ["agency_id", "applied_at"],
        unique=False,
        postgresql_where=sa.text("state = 'refund_pending'"),
    )
    op.create_index(
        op.f("ix_booking_changes_booking_id"),
        "booking_changes",
        ["booking_id"],
        unique=True,
        postgresql_where=sa.text("state = 'requested'"),
    )
    op.create_index(
        op.f("ix_booking_changes_booking_id_created_at"),
        "booking_changes",
        ["booking_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_booking_changes_next_attempt_at"),
        "booking_changes",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_table(
        "booking_dates",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("travel_date", sa.Date(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["booking_id"], ["bookings.id"], name=op.f("fk_booking_dates_booking_id")),
        sa.PrimaryKeyConstraint("booking_id", "travel_date", name=op.f("pk_booking_dates")),
    )
    op.create_index(
        op.f("ix_booking_dates_agency_id_travel_date"),
        "booking_dates",
        ["agency_id", "travel_date"],
        unique=False,
    )
    op.create_table(
        "booking_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "held",
                "pending_payment",
                "confirmed",
                "cancel_requested",
                "cancelled",
                "refunded",
                "failed",
                name="bookingstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "actor",
            sa.Enum("user", "supplier", "admin_user", "system", name="actor", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["booking_id"], ["bookings.id"], name=op.f("fk_booking_events_booking_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_booking_events_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_events")),
    )
    op.create_index(op.f("ix_booking_events_booking_id"), "booking_events", ["booking_id"], unique=False)
    op.create_table(
        "booking_price_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("traveller_index", sa.Integer(), nullable=True),
        sa.Column("part_index", sa.Integer(), nullable=False),
        sa.Column("base_fare_paise", sa.BigInteger(), nullable=False),
        sa.Column("tax_paise", sa.BigInteger(), nullable=False),
        sa.Column("commission_paise", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_booking_price_lines_booking_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_price_lines")),
    )
    op.create_index(
        op.f("ix_booking_price_lines_booking_id"), "booking_price_lines", ["booking_id"], unique=False
    )
    op.create_table(
        "booking_search_terms",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_booking_search_terms_booking_id")
        ),
        sa.PrimaryKeyConstraint("booking_id", "term", name=op.f("pk_booking_search_terms")),
    )
    op.create_index(
        op.f("ix_booking_search_terms_agency_id_term_booking_id"),
        "booking_search_terms",
        ["agency_id", "term", "booking_id"],
        unique=False,
    )
    op.create_table(
        "bus_trips",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Text(), nullable=False),
        sa.Column("operator", sa.Text(), nullable=False),
        sa.Column("seats", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("boarding_point", sa.Text(), nullable=False),
        sa.Column("vehicle_no", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["booking_id"], ["bookings.id"], name=op.f("fk_bus_trips_booking_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bus_trips")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_bus_trips_booking_id")),
    )
    op.create_table(
        "flight_segments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("part_index", sa.Integer(), nullable=False),
        sa.Column("segment_index", sa.Integer(), nullable=False),
        sa.Column("airline_code", sa.String(length=2), nullable=False),
        sa.Column("flight_no", sa.Text(), nullable=False),
        sa.Column("from_airport", sa.String(length=3), nullable=False),
        sa.Column("to_airport", sa.String(length=3), nullable=False),
        sa.Column("depart", sa.DateTime(), nullable=False),
        sa.Column("depart_time_zone", sa.Text(), nullable=False),
        sa.Column("arrive", sa.DateTime(), nullable=False),
        sa.Column("arrive_time_zone", sa.Text(), nullable=False),
        sa.Column("fare_type", sa.Text(), nullable=False),
        sa.Column("cabin_bag_kg", sa.Integer(), nullable=True),
        sa.Column("checkin_bag_kg", sa.Integer(), nullable=True),
        sa.Column("add_ons", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("check_in_opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["booking_id"], ["bookings.id"], name=op.f("fk_flight_segments_booking_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flight_segments")),
    )
    op.create_index(op.f("ix_flight_segments_booking_id"), "flight_segments", ["booking_id"], unique=False)
    op.create_table(
        "hotel_stays",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("hotel_id", sa.Text(), nullable=False),
        sa.Column("check_in", sa.Date(), nullable=False),
        sa.Column("check_out", sa.Date(), nullable=False),
        sa.Column("rooms", sa.Integer(), nullable=False),
        sa.Column(
            "meal_plan",
            sa.Enum(
                "room_only",
                "breakfast",
                "half_board",
                "full_board",
                "all_inclusive",
                name="mealplan",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("free_cancel_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["booking_id"], ["bookings.id"], name=op.f("fk_hotel_stays_booking_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hotel_stays")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_hotel_stays_booking_id")),
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "statement",
                "invoice",
                "tax_invoice",
                "credit_note",
                "tax_credit_note",
                name="invoicekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "price_mode",
            sa.Enum("none", "net", "marked_up", name="pricemode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column("financial_year", sa.Integer(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("seller", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("customer", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("lines", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column("tax", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("total_paise", sa.BigInteger(), nullable=False),
        sa.Column("request", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("original_id", sa.Uuid(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_invoices_agency_id")),
        sa.ForeignKeyConstraint(["booking_id"], ["bookings.id"], name=op.f("fk_invoices_booking_id")),
        sa.ForeignKeyConstraint(["original_id"], ["invoices.id"], name=op.f("fk_invoices_original_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint(
            "agency_id",
            "kind",
            "financial_year",
            "sequence_number",
            name=op.f("uq_invoices_agency_id_kind_financial_year_sequence_number"),
        ),
    )
    op.create_index(op.f("ix_invoices_booking_id"), "invoices", ["booking_id"], unique=False)
    op.create_index(op.f("ix_invoices_original_id"), "invoices", ["original_id"], unique=False)
    op.create_table(
        "session_sockets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_session_sockets_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_session_sockets")),
        sa.UniqueConstraint("socket_id", name=op.f("uq_session_sockets_socket_id")),
    )
    op.create_index(op.f("ix_session_sockets_session_id"), "session_sockets", ["session_id"], unique=False)
    op.create_table(
        "support_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "no_show_refund",
                "waiver",
                "change_not_quoted",
                "refund_delayed",
                "other",
                name="supportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("attachment_id", sa.Uuid(), nullable=True),
        sa.Column("reply", sa.Text(), nullable=True),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_support_requests_agency_id")),
        sa.ForeignKeyConstraint(
            ["attachment_id"], ["uploads.id"], name=op.f("fk_support_requests_attachment_id")
        ),
        sa.ForeignKeyConstraint(["booking_id"], ["bookings.id"], name=op.f("fk_support_requests_booking_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_support_requests_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_requests")),
    )
    op.create_index(op.f("ix_support_requests_agency_id"), "support_requests", ["agency_id"], unique=False)
    op.create_index(op.f("ix_support_requests_booking_id"), "support_requests", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_support_requests_created_at"),
        "support_requests",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("answered_at IS NULL"),
    )
    op.create_table(
        "travellers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("adult", "child", "infant", name="travellertype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("part_index", sa.Integer(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("gender", sa.Text(), nullable=False),
        sa.Column("dob", sa.Date(), nullable=True),
        sa.Column("passport_no", sa.Text(), nullable=True),
        sa.Column("passport_expiry", sa.Date(), nullable=True),
        sa.Column("nationality", sa.Text(), nullable=True),
        sa.Column("pan", sa.Text(), nullable=True),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["booking_id"], ["bookings.id"], name=op.f("fk_travellers_booking_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_travellers")),
    )
    op.create_index(op.f("ix_travellers_booking_id"), "travellers", ["booking_id"], unique=False)
    op.create_table(
        "visa_applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column(
            "speed",
            sa.Enum("normal", "express", name="visaspeed", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("docs", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "submitted", "in_review", "issued", "rejected", name="visastate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "visa_upload_ids", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"], name=op.f("fk_visa_applications_agency_id")),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_visa_applications_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["inventory_orders.id"], name=op.f("fk_visa_applications_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visa_applications")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_visa_applications_booking_id")),
        sa.UniqueConstraint("order_id", name=op.f("uq_visa_applications_order_id")),
    )
    op.create_index(op.f("ix_visa_applications_agency_id"), "visa_applications", ["agency_id"], unique=False)
    op.create_index(op.f("ix_visa_applications_state"), "visa_applications", ["state"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_visa_applications_state"), table_name="visa_applications")
    op.drop_index(op.f("ix_visa_applications_agency_id"), table_name="visa_applications")
    op.drop_table("visa_applications")
    op.drop_index(op.f("ix_travellers_booking_id"), table_name="travellers")
    op.drop_table("travellers")
    op.drop_index(
        op.f("ix_support_requests_created_at"),
        table_name="support_requests",
        postgresql_where=sa.text("answered_at IS NULL"),
    )
    op.drop_index(op.f("ix_support_requests_booking_id"), table_name="support_requests")
    op.drop_index(op.f("ix_support_requests_agency_id"), table_name="support_requests")
    op.drop_table("support_requests")
    op.drop_index(op.f("ix_session_sockets_session_id"), table_name="session_sockets")
    op.drop_table("session_sockets")
    op.drop_index(op.f("ix_invoices_original_id"), table_name="invoices")
    op.drop_index(op.f("ix_invoices_booking_id"), table_name="invoices")
    op.drop_table("invoices")
    op.drop_table("hotel_stays")
    op.drop_index(op.f("ix_flight_segments_booking_id"), table_name="flight_segments")
    op.drop_table("flight_segments")
    op.drop_table("bus_trips")
    op.drop_index(
        op.f("ix_booking_search_terms_agency_id_term_booking_id"), table_name="booking_search_terms"
    )
    op.drop_table("booking_search_terms")
    op.drop_index(op.f("ix_booking_price_lines_booking_id"), table_name="booking_price_lines")
    op.drop_table("booking_price_lines")
    op.drop_index(op.f("ix_booking_events_booking_id"), table_name="booking_events")
    op.drop_table("booking_events")
    op.drop_index(op.f("ix_booking_dates_agency_id_travel_date"), table_name="booking_dates")
    op.drop_table("booking_dates")
    op.drop_index(
        op.f("ix_booking_changes_next_attempt_at"),
        table_name="booking_changes",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_booking_changes_booking_id_created_at"), table_name="booking_changes")
    op.drop_index(
        op.f("ix_booking_changes_booking_id"),
        table_name="booking_changes",
        postgresql_where=sa.text("state = 'requested'"),
    )
    op.drop_index(
        op.f("ix_booking_changes_agency_id_applied_at"),
        table_name="booking_changes",
        postgresql_where=sa.text("state = 'refund_pending'"),
    )
    op.drop_table("booking_changes")
    op.drop_index(op.f("ix_booking_add_ons_booking_id"), table_name="booking_add_ons")
    op.drop_table("booking_add_ons")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(
        op.f("ix_top_ups_next_attempt_at"),
        table_name="top_ups",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_top_ups_agency_id"), table_name="top_ups")
    op.drop_table("top_ups")
    op.drop_index(op.f("ix_seat_allocations_departure_id"), table_name="seat_allocations")
    op.drop_table("seat_allocations")
    op.drop_table("packages")
    op.drop_index(
        op.f("ix_outbound_messages_next_attempt_at"),
        table_name="outbound_messages",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_table("outbound_messages")
    op.drop_index(op.f("ix_kyc_submissions_state"), table_name="kyc_submissions")
    op.drop_index(op.f("ix_kyc_submissions_agency_id"), table_name="kyc_submissions")
    op.drop_table("kyc_submissions")
    op.drop_index(op.f("ix_forex_sim_requests_status"), table_name="forex_sim_requests")
    op.drop_index(op.f("ix_forex_sim_requests_agency_id_created_at_id"), table_name="forex_sim_requests")
    op.drop_table("forex_sim_requests")
    op.drop_index(op.f("ix_deposit_claims_state"), table_name="deposit_claims")
    op.drop_index(
        op.f("ix_deposit_claims_bank_reference"),
        table_name="deposit_claims",
        postgresql_where=sa.text("state = 'settled'"),
    )
    op.drop_index(op.f("ix_deposit_claims_agency_id"), table_name="deposit_claims")
    op.drop_table("deposit_claims")
    op.drop_index(
        op.f("ix_deletion_requests_user_id"),
        table_name="deletion_requests",
        postgresql_where=sa.text("state = 'waiting'"),
    )
    op.drop_index(
        op.f("ix_deletion_requests_next_attempt_at"),
        table_name="deletion_requests",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_table("deletion_requests")
    op.drop_index(op.f("ix_bookings_supplier_ref"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_pnr"), table_name="bookings")
    op.drop_index(
        "ix_bookings_package_items", table_name="bookings", postgresql_where=sa.text("package_id IS NOT NULL")
    )
    op.drop_index(
        op.f("ix_bookings_next_attempt_at"),
        table_name="bookings",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_bookings_group_id"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_created_at"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_agency_id_trip_fingerprint"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_agency_id_status_travel_date_starts_at"), table_name="bookings")
    op.drop_index(op.f("ix_bookings_agency_id_status_created_at_id"), table_name="bookings")
    op.drop_index(
        op.f("ix_bookings_agency_id_schedule_changed_at"),
        table_name="bookings",
        postgresql_where=sa.text("schedule_changed_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_bookings_agency_id_product_created_at_id"), table_name="bookings")
    op.drop_index(
        op.f("ix_bookings_agency_id_hold_expires_at"),
        table_name="bookings",
        postgresql_where=sa.text("status = 'held'"),
    )
    op.drop_index(
        op.f("ix_bookings_agency_id_free_cancel_until"),
        table_name="bookings",
        postgresql_where=sa.text("free_cancel_until IS NOT NULL"),
    )
    op.drop_index(op.f("ix_bookings_agency_id_created_at_id"), table_name="bookings")
    op.drop_index(
        op.f("ix_bookings_agency_id_confirmed_at"),
        table_name="bookings",
        postgresql_include=["status", "markup_paise", "commission_paise", "package_id", "item_index"],
    )
    op.drop_table("bookings")
    op.drop_index(op.f("ix_users_mobile"), table_name="users", postgresql_where=sa.text("removed_at IS NULL"))
    op.drop_index(op.f("ix_users_email"), table_name="users", postgresql_where=sa.text("removed_at IS NULL"))
    op.drop_index(op.f("ix_users_agency_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_uploads_agency_id"), table_name="uploads")
    op.drop_table("uploads")
    op.drop_index(op.f("ix_saved_travellers_agency_id_used_at"), table_name="saved_travellers")
    op.drop_table("saved_travellers")
    op.drop_index(
        op.f("ix_reconciliation_cases_subject_reference_kind"),
        table_name="reconciliation_cases",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_table("reconciliation_cases")
    op.drop_table("markup_rules")
    op.drop_index(op.f("ix_ledger_entries_created_at"), table_name="ledger_entries")
    op.drop_index(op.f("ix_ledger_entries_booking_id"), table_name="ledger_entries")
    op.drop_index(op.f("ix_ledger_entries_agency_id_created_at_id"), table_name="ledger_entries")
    op.drop_table("ledger_entries")
    op.drop_table("gst_profiles")
    op.drop_index(op.f("ix_departures_origin_destination_departure_time"), table_name="departures")
    op.drop_table("departures")
    op.drop_table("booking_groups")
    op.drop_index(op.f("ix_audit_entries_subject_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_created_at_id"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_agency_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_visa_types_country"), table_name="visa_types")
    op.drop_table("visa_types")
    op.drop_table("registrations")
    op.drop_table("one_time_codes")
    op.drop_index(op.f("ix_inventory_orders_updated_at"), table_name="inventory_orders")
    op.drop_table("inventory_orders")
    op.drop_index("ix_hotels_position", table_name="hotels", postgresql_using="gist")
    op.drop_index(op.f("ix_hotels_city_id_rank"), table_name="hotels")
    op.drop_index(op.f("ix_hotels_area_id_rank"), table_name="hotels")
    op.drop_table("hotels")
    op.drop_table("hotel_terms")
    op.drop_index(op.f("ix_hotel_areas_kind_rank"), table_name="hotel_areas")
    op.drop_table("hotel_areas")
    op.drop_table("hotel_area_terms")
    op.drop_table("gateway_webhooks")
    op.drop_table("catalog_cursors")
    op.drop_table("bus_routes")
    op.drop_table("bus_operators")
    op.drop_table("bus_city_terms")
    op.drop_index(op.f("ix_bus_cities_rank"), table_name="bus_cities")
    op.drop_table("bus_cities")
    op.drop_table("airlines")
    op.drop_table("agencies")
    op.drop_table("admin_users")

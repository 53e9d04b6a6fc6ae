"""Index the filters of large agencies"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

OLD_DATES_INDEX = "ix_booking_dates_agency_id_travel_date"
DATES_INDEX = "ix_booking_dates_agency_id_travel_date_product_package_id"
OLD_TERMS_INDEX = "ix_booking_search_terms_agency_id_term_booking_id"
TERMS_INDEX = "ix_booking_search_terms_agency_id_term_created_at_booking_id"
ENTRY_TYPE_INDEX = "ix_ledger_entries_agency_id_type_created_at_id"
ENTRY_STATE_INDEX = "ix_ledger_entries_agency_id_state_created_at_id"


def upgrade() -> None:
    op.drop_index(OLD_DATES_INDEX)
    op.add_column("booking_dates", sa.Column("product", sa.String(length=40)))
    op.add_column("booking_dates", sa.Column("package_id", sa.Uuid()))
    op.execute(
        "UPDATE booking_dates SET product = bookings.product, package_id = bookings.package_id "
        "FROM bookings WHERE bookings.id = booking_dates.booking_id"
    )
    op.alter_column("booking_dates", "product", nullable=False)
    op.create_index(DATES_INDEX, "booking_dates", ["agency_id", "travel_date", "product", "package_id"])

    op.drop_index(OLD_TERMS_INDEX)
    op.add_column("booking_search_terms", sa.Column("created_at", sa.DateTime(timezone=True)))
    op.execute(
        "UPDATE booking_search_terms SET created_at = bookings.created_at "
        "FROM bookings WHERE bookings.id = booking_search_terms.booking_id"
    )
    op.alter_column("booking_search_terms", "created_at", nullable=False)
    op.create_index(TERMS_INDEX, "booking_search_terms", ["agency_id", "term", "created_at", "booking_id"])

    op.create_index(ENTRY_TYPE_INDEX, "ledger_entries", ["agency_id", "type", "created_at", "id"])
    op.create_index(
        ENTRY_STATE_INDEX,
        "ledger_entries",
        ["agency_id", "state", "created_at", "id"],
        postgresql_where=sa.text("state <> 'settled'"),
    )


def downgrade() -> None:
    op.drop_index(ENTRY_STATE_INDEX)
    op.drop_index(ENTRY_TYPE_INDEX)

    op.drop_index(TERMS_INDEX)
    op.drop_column("booking_search_terms", "created_at")
    op.create_index(OLD_TERMS_INDEX, "booking_search_terms", ["agency_id", "term", "booking_id"])

    op.drop_index(DATES_INDEX)
    op.drop_column("booking_dates", "package_id")
    op.drop_column("booking_dates", "product")
    op.create_index(OLD_DATES_INDEX, "booking_dates", ["agency_id", "travel_date"])

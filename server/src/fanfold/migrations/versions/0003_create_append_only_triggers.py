"""Refuse updates and deletions of accounting records."""

from alembic import op

revision = "0003"
down_revision = "0002"

TABLE_NAMES = ["invoices", "ledger_entries"]


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION reject_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'table % is append-only', TG_TABLE_NAME;
        END $$
        """
    )
    for table_name in TABLE_NAMES:
        op.execute(
            f"CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON {table_name} "
            "FOR EACH ROW EXECUTE FUNCTION reject_row_change()"
        )


def downgrade() -> None:
    op.execute("DROP FUNCTION reject_row_change CASCADE")

"""Fails when a table that can hold personal data is added without a decision about deletion."""

from fanfold.accounts.deletion import SHOP_FOREIGN_KEYS, USER_FOREIGN_KEYS
from fanfold.core.database import Base
from fanfold.core.encryption import Encrypted

DELETED_TABLES = {
    *(key.class_.__tablename__ for key in [*USER_FOREIGN_KEYS, *SHOP_FOREIGN_KEYS]),
    "email_codes",
    "follows",
    "images",
    "messages",
    "thread_participants",
}
ANONYMIZED_TABLES = {
    "abuse_reports",
    "inbound_shipments",
    "orders",
    "payouts",
    "products",
    "shops",
    "users",
}
RETENTION_REASON_BY_TABLE = {
    "bank_files": "accounting record",
    "daily_message_stats": "counts only",
    "daily_stats": "counts only",
    "daily_view_stats": "counts only",
    "discount_codes": "accounting record",
    "earnings_holds": "accounting record",
    "follower_counters": "counts only",
    "ledger_checkpoints": "accounting record",
    "ledger_entries": "accounting record",
    "outbox_messages": "deleted once processed",
    "payments": "accounting record",
    "segment_stats": "counts only",
    "sepa_mandates": "proof that a debit was authorized",
    "shop_link_shares": "no personal data",
    "shop_slugs": "reserved, so that nobody takes over a printed link",
    "stock_corrections": "inventory record",
}


def can_hold_personal_data(table):
    references_owner = any(
        key.column.table.name in {"users", "shops"} for key in table.foreign_keys
    )
    is_encrypted = any(isinstance(column.type, Encrypted) for column in table.columns)
    return references_owner or is_encrypted or "email" in table.columns


def test_deletion_accounts_for_every_table_with_personal_data(app):
    names = {name for name, table in Base.metadata.tables.items() if can_hold_personal_data(table)}

    assert names == DELETED_TABLES | ANONYMIZED_TABLES | RETENTION_REASON_BY_TABLE.keys()

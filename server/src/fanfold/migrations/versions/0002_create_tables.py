"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "bank_files",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "debit", "refund", "payout", name="instructiontype", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("is_written", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_files")),
    )
    op.create_table(
        "email_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("sign_in", "payout_account", name="codepurpose", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column(
            "requested_role",
            sa.Enum("creator", "fan", "staff", name="role", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_codes")),
    )
    op.create_index(
        op.f("ix_email_codes_email_created_at"),
        "email_codes",
        ["email", "created_at"],
        unique=False,
    )
    op.create_table(
        "imported_exchange_rates",
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("units_per_euro", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("effective_date", name=op.f("pk_imported_exchange_rates")),
    )
    op.create_table(
        "invoice_series",
        sa.Column("prefix", sa.Text(), nullable=False),
        sa.Column("issued_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("prefix", name=op.f("pk_invoice_series")),
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("handler_name", sa.Text(), nullable=False),
        sa.Column("payload", sa.LargeBinary(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_due_at_id"),
        "outbox_messages",
        ["due_at", "id"],
        unique=False,
        postgresql_where=sa.text("failed_at IS NULL"),
    )
    op.create_table(
        "paypal_webhook_receipts",
        sa.Column("event_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_paypal_webhook_receipts")),
    )
    op.create_index(
        op.f("ix_paypal_webhook_receipts_created_at"),
        "paypal_webhook_receipts",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "shop_visits",
        sa.Column("visit_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("visit_hash", name=op.f("pk_shop_visits")),
    )
    op.create_index(op.f("ix_shop_visits_created_at"), "shop_visits", ["created_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "roles",
            postgresql.ARRAY(
                sa.Enum("creator", "fan", "staff", name="role", native_enum=False, length=40)
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_refreshed_at"), "auth_sessions", ["refreshed_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "bank_instructions",
        sa.Column("end_to_end_id", sa.Text(), nullable=False),
        sa.Column("batch_id", sa.Text(), nullable=False),
        sa.Column("file_id", sa.Integer(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "debit", "refund", "payout", name="instructiontype", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "exported",
                "booked",
                "returned",
                name="instructionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["file_id"], ["bank_files.id"], name=op.f("fk_bank_instructions_file_id")
        ),
        sa.PrimaryKeyConstraint("end_to_end_id", name=op.f("pk_bank_instructions")),
        sa.UniqueConstraint("batch_id", name=op.f("uq_bank_instructions_batch_id")),
    )
    op.create_index(
        op.f("ix_bank_instructions_file_id"), "bank_instructions", ["file_id"], unique=False
    )
    op.create_index(
        op.f("ix_bank_instructions_source_id"), "bank_instructions", ["source_id"], unique=False
    )
    op.create_index(
        op.f("ix_bank_instructions_status"),
        "bank_instructions",
        ["status"],
        unique=False,
        postgresql_where=sa.text("status = 'exported'"),
    )
    op.create_index(
        "uq_bank_instructions_source_id",
        "bank_instructions",
        ["source_id"],
        unique=True,
        postgresql_where=sa.text("status != 'returned'"),
    )
    op.create_table(
        "images",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_images_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_images")),
    )
    op.create_index(op.f("ix_images_owner_id"), "images", ["owner_id"], unique=False)
    op.create_table(
        "shops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "search_name",
            sa.Text(),
            sa.Computed("normalize_search_text(display_name)", persisted=True),
            nullable=False,
        ),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("avatar_image_id", sa.Uuid(), nullable=True),
        sa.Column("banner_image_id", sa.Uuid(), nullable=True),
        sa.Column("accent_color", sa.Text(), nullable=False),
        sa.Column(
            "layout",
            sa.Enum("grid", "list", name="shoplayout", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "default_currency",
            sa.Enum(
                "AUD",
                "CAD",
                "CHF",
                "CZK",
                "DKK",
                "EUR",
                "GBP",
                "HKD",
                "HUF",
                "ILS",
                "JPY",
                "MXN",
                "NOK",
                "NZD",
                "PHP",
                "PLN",
                "SEK",
                "SGD",
                "THB",
                "USD",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("social_links", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("return_address", sa.LargeBinary(), nullable=False),
        sa.Column("ship_from_country", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["avatar_image_id"], ["images.id"], name=op.f("fk_shops_avatar_image_id")
        ),
        sa.ForeignKeyConstraint(
            ["banner_image_id"], ["images.id"], name=op.f("fk_shops_banner_image_id")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_shops_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shops")),
        sa.UniqueConstraint("owner_id", name=op.f("uq_shops_owner_id")),
        sa.UniqueConstraint("slug", name=op.f("uq_shops_slug")),
    )
    op.create_index(op.f("ix_shops_created_at_id"), "shops", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_shops_search_name"),
        "shops",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_table(
        "abuse_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "scam",
                "impersonation",
                "intellectual_property",
                "harassment",
                "illegal_content",
                "spam",
                "other",
                name="abusereason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.LargeBinary(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "shop", "product", "message", name="abusetargettype", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column(
            "author_role",
            sa.Enum("creator", "fan", name="threadrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "actioned",
                "dismissed",
                name="abusereportstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolver_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_abuse_reports_reporter_id")
        ),
        sa.ForeignKeyConstraint(
            ["resolver_id"], ["users.id"], name=op.f("fk_abuse_reports_resolver_id")
        ),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_abuse_reports_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_abuse_reports")),
    )
    op.create_index(
        op.f("ix_abuse_reports_reporter_id"), "abuse_reports", ["reporter_id"], unique=False
    )
    op.create_index(
        op.f("ix_abuse_reports_status_created_at_id"),
        "abuse_reports",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_abuse_reports_target_id_reporter_id"),
        "abuse_reports",
        ["target_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("fan_id", sa.Uuid(), nullable=False),
        sa.Column(
            "blocker_role",
            sa.Enum("creator", "fan", name="threadrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.ForeignKeyConstraint(["fan_id"], ["users.id"], name=op.f("fk_blocks_fan_id")),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_blocks_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_blocks")),
        sa.UniqueConstraint(
            "shop_id", "fan_id", "blocker_role", name=op.f("uq_blocks_shop_id_fan_id_blocker_role")
        ),
    )
    op.create_index(
        op.f("ix_blocks_blocker_id_created_at_id"),
        "blocks",
        ["blocker_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_blocks_fan_id"), "blocks", ["fan_id"], unique=False)
    op.create_table(
        "daily_message_stats",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("message_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_daily_message_stats_shop_id")
        ),
        sa.PrimaryKeyConstraint("shop_id", "day", name=op.f("pk_daily_message_stats")),
    )
    op.create_table(
        "daily_stats",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "AUD",
                "CAD",
                "CHF",
                "CZK",
                "DKK",
                "EUR",
                "GBP",
                "HKD",
                "HUF",
                "ILS",
                "JPY",
                "MXN",
                "NOK",
                "NZD",
                "PHP",
                "PLN",
                "SEK",
                "SGD",
                "THB",
                "USD",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("revenue_minor", sa.BigInteger(), nullable=False),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("unit_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_daily_stats_shop_id")),
        sa.PrimaryKeyConstraint("shop_id", "day", "currency", name=op.f("pk_daily_stats")),
    )
    op.create_table(
        "daily_view_stats",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column(
            "traffic_source",
            sa.Enum(
                "direct",
                "instagram",
                "tiktok",
                "youtube",
                "x",
                "twitch",
                "discord",
                "newsletter",
                name="trafficsource",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("view_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_daily_view_stats_shop_id")
        ),
        sa.PrimaryKeyConstraint(
            "shop_id", "day", "traffic_source", name=op.f("pk_daily_view_stats")
        ),
    )
    op.create_table(
        "discount_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("percent", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("max_use_count", sa.Integer(), nullable=True),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "percent BETWEEN 1 AND 100", name=op.f("ck_discount_codes_percent_is_in_range")
        ),
        sa.CheckConstraint(
            "use_count BETWEEN 0 AND max_use_count",
            name=op.f("ck_discount_codes_use_count_is_in_range"),
        ),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_discount_codes_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_discount_codes")),
        sa.UniqueConstraint("shop_id", "code", name=op.f("uq_discount_codes_shop_id_code")),
    )
    op.create_index(
        op.f("ix_discount_codes_shop_id_created_at_id"),
        "discount_codes",
        ["shop_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "follower_counters",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("follower_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_follower_counters_shop_id")
        ),
        sa.PrimaryKeyConstraint("shop_id", name=op.f("pk_follower_counters")),
    )
    op.create_table(
        "follows",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_follows_shop_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_follows_user_id")),
        sa.PrimaryKeyConstraint("shop_id", "user_id", name=op.f("pk_follows")),
    )
    op.create_index(
        op.f("ix_follows_user_id_created_at_shop_id"),
        "follows",
        ["user_id", "created_at", "shop_id"],
        unique=False,
    )
    op.create_table(
        "inbound_shipments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False, start=101), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "kit_requested",
                "kit_sent",
                "in_transit",
                "received",
                name="inboundshipmentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "kit_carrier",
            sa.Enum(
                "dhl",
                "dhl_express",
                "dpd",
                "gls",
                "hermes",
                "ups",
                "fedex",
                "usps",
                "royal_mail",
                "la_poste",
                "canada_post",
                "australia_post",
                "japan_post",
                "other",
                name="carrier",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("kit_tracking_number", sa.Text(), nullable=True),
        sa.Column(
            "inbound_carrier",
            sa.Enum(
                "dhl",
                "dhl_express",
                "dpd",
                "gls",
                "hermes",
                "ups",
                "fedex",
                "usps",
                "royal_mail",
                "la_poste",
                "canada_post",
                "australia_post",
                "japan_post",
                "other",
                name="carrier",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("inbound_tracking_number", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kit_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("shipped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_inbound_shipments_shop_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inbound_shipments")),
        sa.UniqueConstraint("number", name=op.f("uq_inbound_shipments_number")),
    )
    op.create_index(
        op.f("ix_inbound_shipments_shop_id_number"),
        "inbound_shipments",
        ["shop_id", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inbound_shipments_status_number"),
        "inbound_shipments",
        ["status", "number"],
        unique=False,
    )
    op.create_table(
        "ledger_checkpoints",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "AUD",
                "CAD",
                "CHF",
                "CZK",
                "DKK",
                "EUR",
                "GBP",
                "HKD",
                "HUF",
                "ILS",
                "JPY",
                "MXN",
                "NOK",
                "NZD",
                "PHP",
                "PLN",
                "SEK",
                "SGD",
                "THB",
                "USD",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("last_entry_id", sa.BigInteger(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_ledger_checkpoints_shop_id")
        ),
        sa.PrimaryKeyConstraint("shop_id", "currency", name=op.f("pk_ledger_checkpoints")),
    )
    op.create_index(
        op.f("ix_ledger_checkpoints_last_entry_id"),
        "ledger_checkpoints",
        ["last_entry_id"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_digest", sa.Text(), nullable=True),
        sa.Column(
            "method",
            sa.Enum("card", "sepa", "paypal", name="paymentmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "capturing",
                "paid",
                "failed",
                name="paymentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "currency",
            sa.Enum(
                "AUD",
                "CAD",
                "CHF",
                "CZK",
                "DKK",
                "EUR",
                "GBP",
                "HKD",
                "HUF",
                "ILS",
                "JPY",
                "MXN",
                "NOK",
                "NZD",
                "PHP",
                "PLN",
                "SEK",
                "SGD",
                "THB",
                "USD",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column("paypal_order_id", sa.Text(), nullable=True),
        sa.Column("approval_url", sa.Text(), nullable=True),
        sa.Column("paypal_capture_id", sa.Text(), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reconcile_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("collected_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_payments_buyer_id")),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_payments_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint(
            "buyer_id", "idempotency_key", name=op.f("uq_payments_buyer_id_idempotency_key")
        ),
        sa.UniqueConstraint("paypal_capture_id", name=op.f("uq_payments_paypal_capture_id")),
        sa.UniqueConstraint("paypal_order_id", name=op.f("uq_payments_paypal_order_id")),
    )
    op.create_index(
        op.f("ix_payments_status_expires_at"), "payments", ["status", "expires_at"], unique=False
    )
    op.create_table(
        "payout_accounts",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("destination", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_payout_accounts_shop_id")),
        sa.PrimaryKeyConstraint("shop_id", name=op.f("pk_payout_accounts")),
    )
    op.create_table(
        "payouts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False, start=1001), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "AUD",
                "CAD",
                "CHF",
                "CZK",
                "DKK",
                "EUR",
                "GBP",
                "HKD",
                "HUF",
                "ILS",
                "JPY",
                "MXN",
                "NOK",
                "NZD",
                "PHP",
                "PLN",
                "SEK",
                "SGD",
                "THB",
                "USD",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "paid", "failed", name="payoutstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("destination", sa.LargeBinary(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("bank", "paypal", name="payoutmethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("paypal_batch_id", sa.Text(), nullable=True),
        sa.Column("paypal_attempt_count", sa.Integer(), nullable=False),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount_minor > 0", name=op.f("ck_payouts_amount_is_positive")),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_payouts_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payouts")),
        sa.UniqueConstraint("number", name=op.f("uq_payouts_number")),
        sa.UniqueConstraint("paypal_batch_id", name=op.f("uq_payouts_paypal_batch_id")),
    )
    op.create_index(
        op.f("ix_payouts_method"),
        "payouts",
        ["method"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_payouts_shop_id_number"), "payouts", ["shop_id", "number"], unique=False
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "search_title",
            sa.Text(),
            sa.Computed("normalize_search_text(title)", persisted=True),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("image_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("price_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "AUD",
                "CAD",
                "CHF",
                "CZK",
                "DKK",
                "EUR",
                "GBP",
                "HKD",
                "HUF",
                "ILS",
                "JPY",
                "MXN",
                "NOK",
                "NZD",
                "PHP",
                "PLN",
                "SEK",
                "SGD",
                "THB",
                "USD",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("weight_grams", sa.Integer(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("basic", "premium", name="tier", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "published", "archived", name="productstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("is_sold_internationally", sa.Boolean(), nullable=False),
        sa.Column("tariff_code", sa.Text(), nullable=True),
        sa.Column("origin_country", sa.Text(), nullable=True),
        sa.Column("personalization_prompt", sa.Text(), nullable=True),
        sa.Column("release_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("purchase_limit", sa.Integer(), nullable=True),
        sa.Column("edition_size", sa.Integer(), nullable=True),
        sa.Column("takedown_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status <> 'published' OR (cardinality(image_ids) > 0 AND price_minor > 0 AND weight_grams > 0)",
            name=op.f("ck_products_published_is_complete"),
        ),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_products_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(
        op.f("ix_products_created_at_id"),
        "products",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("tier = 'premium'"),
    )
    op.create_index(
        op.f("ix_products_search_title"),
        "products",
        ["search_title"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_title": "gin_trgm_ops"},
        postgresql_where=sa.text("tier = 'premium'"),
    )
    op.create_index(
        op.f("ix_products_shop_id_created_at_id"),
        "products",
        ["shop_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_products_shop_id_release_at"),
        "products",
        ["shop_id", "release_at"],
        unique=False,
        postgresql_where=sa.text("release_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_products_shop_id_status_created_at_id"),
        "products",
        ["shop_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "segment_stats",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column(
            "granularity",
            sa.Enum("day", "week", name="granularity", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column(
            "dimension",
            sa.Enum(
                "product",
                "country",
                "traffic_source",
                name="dimension",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("segment", sa.Text(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "AUD",
                "CAD",
                "CHF",
                "CZK",
                "DKK",
                "EUR",
                "GBP",
                "HKD",
                "HUF",
                "ILS",
                "JPY",
                "MXN",
                "NOK",
                "NZD",
                "PHP",
                "PLN",
                "SEK",
                "SGD",
                "THB",
                "USD",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("revenue_minor", sa.BigInteger(), nullable=False),
        sa.Column("order_count", sa.Integer(), nullable=False),
        sa.Column("unit_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_segment_stats_shop_id")),
        sa.PrimaryKeyConstraint(
            "shop_id",
            "granularity",
            "day",
            "dimension",
            "segment",
            "currency",
            name=op.f("pk_segment_stats"),
        ),
    )
    op.create_table(
        "shop_link_shares",
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_shop_link_shares_shop_id")
        ),
        sa.PrimaryKeyConstraint("shop_id", name=op.f("pk_shop_link_shares")),
    )
    op.create_table(
        "shop_slugs",
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["shop_id"],
            ["shops.id"],
            name=op.f("fk_shop_slugs_shop_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("slug", name=op.f("pk_shop_slugs")),
    )
    op.create_index(op.f("ix_shop_slugs_shop_id"), "shop_slugs", ["shop_id"], unique=False)
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("fan_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["fan_id"], ["users.id"], name=op.f("fk_threads_fan_id")),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_threads_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint("shop_id", "fan_id", name=op.f("uq_threads_shop_id_fan_id")),
    )
    op.create_index(op.f("ix_threads_fan_id"), "threads", ["fan_id"], unique=False)
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False, start=1001), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("discount_code_id", sa.Uuid(), nullable=True),
        sa.Column(
            "traffic_source",
            sa.Enum(
                "direct",
                "instagram",
                "tiktok",
                "youtube",
                "x",
                "twitch",
                "discord",
                "newsletter",
                name="trafficsource",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "tier",
            sa.Enum("basic", "premium", name="tier", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "paid",
                "shipped",
                "delivered",
                "cancelled",
                "failed",
                name="orderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "currency",
            sa.Enum(
                "AUD",
                "CAD",
                "CHF",
                "CZK",
                "DKK",
                "EUR",
                "GBP",
                "HKD",
                "HUF",
                "ILS",
                "JPY",
                "MXN",
                "NOK",
                "NZD",
                "PHP",
                "PLN",
                "SEK",
                "SGD",
                "THB",
                "USD",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subtotal_minor", sa.BigInteger(), nullable=False),
        sa.Column("discount_minor", sa.BigInteger(), nullable=False),
        sa.Column("shipping_minor", sa.BigInteger(), nullable=False),
        sa.Column("vat_minor", sa.BigInteger(), nullable=False),
        sa.Column("duties_minor", sa.BigInteger(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column("vat_rate", sa.Numeric(), nullable=False),
        sa.Column("vat_country", sa.Text(), nullable=True),
        sa.Column(
            "listing_currency",
            sa.Enum(
                "AUD",
                "CAD",
                "CHF",
                "CZK",
                "DKK",
                "EUR",
                "GBP",
                "HKD",
                "HUF",
                "ILS",
                "JPY",
                "MXN",
                "NOK",
                "NZD",
                "PHP",
                "PLN",
                "SEK",
                "SGD",
                "THB",
                "USD",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("fx_rate", sa.Numeric(), nullable=False),
        sa.Column("revenue_minor", sa.BigInteger(), nullable=False),
        sa.Column("fee_minor", sa.BigInteger(), nullable=False),
        sa.Column("earnings_minor", sa.BigInteger(), nullable=False),
        sa.Column("shipping_address", sa.LargeBinary(), nullable=True),
        sa.Column("ship_from_country", sa.Text(), nullable=False),
        sa.Column("ship_to_country", sa.Text(), nullable=False),
        sa.Column("crosses_customs_border", sa.Boolean(), nullable=False),
        sa.Column(
            "carrier",
            sa.Enum(
                "dhl",
                "dhl_express",
                "dpd",
                "gls",
                "hermes",
                "ups",
                "fedex",
                "usps",
                "royal_mail",
                "la_poste",
                "canada_post",
                "australia_post",
                "japan_post",
                "other",
                name="carrier",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("tracking_number", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("shipped_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("return_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "cancellation_source",
            sa.Enum(
                "buyer",
                "creator",
                "staff",
                "payment_reversal",
                name="cancellationsource",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.CheckConstraint(
            "total_minor = subtotal_minor + shipping_minor + vat_minor + duties_minor",
            name=op.f("ck_orders_total_is_sum"),
        ),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_orders_buyer_id")),
        sa.ForeignKeyConstraint(
            ["discount_code_id"], ["discount_codes.id"], name=op.f("fk_orders_discount_code_id")
        ),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_orders_payment_id")),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_orders_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("number", name=op.f("uq_orders_number")),
    )
    op.create_index(
        op.f("ix_orders_buyer_id_number"), "orders", ["buyer_id", "number"], unique=False
    )
    op.create_index(
        op.f("ix_orders_buyer_id_shop_id_number"),
        "orders",
        ["buyer_id", "shop_id", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_discount_code_id"),
        "orders",
        ["discount_code_id"],
        unique=False,
        postgresql_where=sa.text("discount_code_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_orders_payment_id"), "orders", ["payment_id"], unique=False)
    op.create_index(
        op.f("ix_orders_shipped_at"),
        "orders",
        ["shipped_at"],
        unique=False,
        postgresql_where=sa.text("status = 'shipped'"),
    )
    op.create_index(op.f("ix_orders_shop_id_number"), "orders", ["shop_id", "number"], unique=False)
    op.create_index(
        op.f("ix_orders_shop_id_status_number"),
        "orders",
        ["shop_id", "status", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_status_number"),
        "orders",
        ["status", "number"],
        unique=False,
        postgresql_where=sa.text("tier = 'premium'"),
    )
    op.create_index(
        op.f("ix_orders_tracking_number"),
        "orders",
        ["tracking_number"],
        unique=False,
        postgresql_where=sa.text("status = 'shipped'"),
    )
    op.create_table(
        "payment_reversals",
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_payment_reversals_payment_id")
        ),
        sa.PrimaryKeyConstraint("payment_id", name=op.f("pk_payment_reversals")),
    )
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "completed", "failed", name="refundstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("paypal_refund_id", sa.Text(), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_refunds_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
        sa.UniqueConstraint("paypal_refund_id", name=op.f("uq_refunds_paypal_refund_id")),
    )
    op.create_index(op.f("ix_refunds_payment_id"), "refunds", ["payment_id"], unique=False)
    op.create_index(op.f("ix_refunds_status"), "refunds", ["status"], unique=False)
    op.create_table(
        "release_announcements",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("announced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_release_announcements_product_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("product_id", name=op.f("pk_release_announcements")),
    )
    op.create_index(
        op.f("ix_release_announcements_product_id"),
        "release_announcements",
        ["product_id"],
        unique=False,
        postgresql_where=sa.text("announced_at IS NULL"),
    )
    op.create_table(
        "sepa_mandates",
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("bank_account", sa.LargeBinary(), nullable=False),
        sa.Column("accepted_text", sa.Text(), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("signer_ip_address", sa.LargeBinary(), nullable=True),
        sa.Column("collection_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_sepa_mandates_payment_id")
        ),
        sa.PrimaryKeyConstraint("payment_id", name=op.f("pk_sepa_mandates")),
        sa.UniqueConstraint("reference", name=op.f("uq_sepa_mandates_reference")),
    )
    op.create_table(
        "thread_participants",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("creator", "fan", name="threadrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("email_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["thread_id"],
            ["threads.id"],
            name=op.f("fk_thread_participants_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_thread_participants_user_id")
        ),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_thread_participants")),
    )
    op.create_index(
        op.f("ix_thread_participants_email_due_at"),
        "thread_participants",
        ["email_due_at"],
        unique=False,
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_thread_participants_unread",
        "thread_participants",
        ["user_id", "role", "last_message_at", "thread_id"],
        unique=False,
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_index(
        op.f("ix_thread_participants_user_id_role_last_message_at_thread_id"),
        "thread_participants",
        ["user_id", "role", "last_message_at", "thread_id"],
        unique=False,
    )
    op.create_table(
        "variants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=False),
        sa.Column("fulfillment_stock", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "stock >= 0 AND fulfillment_stock >= 0", name=op.f("ck_variants_stock_is_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_variants_product_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_variants")),
    )
    op.create_index(op.f("ix_variants_product_id"), "variants", ["product_id"], unique=False)
    op.create_table(
        "earnings_holds",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("clears_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("open_return_count", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "open_return_count >= 0",
            name=op.f("ck_earnings_holds_open_return_count_is_not_negative"),
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_earnings_holds_order_id")
        ),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_earnings_holds_shop_id")),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_earnings_holds")),
    )
    op.create_index(
        op.f("ix_earnings_holds_shop_id_clears_at"),
        "earnings_holds",
        ["shop_id", "clears_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_earnings_holds_shop_id_open_return_count"),
        "earnings_holds",
        ["shop_id", "open_return_count"],
        unique=False,
    )
    op.create_table(
        "inbound_shipment_lines",
        sa.Column("inbound_shipment_id", sa.Uuid(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("received_quantity", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "quantity > 0 AND received_quantity >= 0",
            name=op.f("ck_inbound_shipment_lines_quantities_are_valid"),
        ),
        sa.ForeignKeyConstraint(
            ["inbound_shipment_id"],
            ["inbound_shipments.id"],
            name=op.f("fk_inbound_shipment_lines_inbound_shipment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["variant_id"], ["variants.id"], name=op.f("fk_inbound_shipment_lines_variant_id")
        ),
        sa.PrimaryKeyConstraint(
            "inbound_shipment_id", "variant_id", name=op.f("pk_inbound_shipment_lines")
        ),
    )
    op.create_index(
        op.f("ix_inbound_shipment_lines_variant_id"),
        "inbound_shipment_lines",
        ["variant_id"],
        unique=False,
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("invoice", "credit_note", name="invoicetype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("tax_date", sa.Date(), nullable=False),
        sa.Column(
            "currency",
            sa.Enum(
                "AUD",
                "CAD",
                "CHF",
                "CZK",
                "DKK",
                "EUR",
                "GBP",
                "HKD",
                "HUF",
                "ILS",
                "JPY",
                "MXN",
                "NOK",
                "NZD",
                "PHP",
                "PLN",
                "SEK",
                "SGD",
                "THB",
                "USD",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("net_minor", sa.BigInteger(), nullable=False),
        sa.Column("vat_minor", sa.BigInteger(), nullable=False),
        sa.Column("duties_minor", sa.BigInteger(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column("vat_rate", sa.Numeric(), nullable=False),
        sa.Column("vat_country", sa.Text(), nullable=True),
        sa.Column(
            "vat_currency",
            sa.Enum(
                "AUD",
                "CAD",
                "CHF",
                "CZK",
                "DKK",
                "EUR",
                "GBP",
                "HKD",
                "HUF",
                "ILS",
                "JPY",
                "MXN",
                "NOK",
                "NZD",
                "PHP",
                "PLN",
                "SEK",
                "SGD",
                "THB",
                "USD",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("vat_fx_rate", sa.Numeric(), nullable=False),
        sa.CheckConstraint(
            "total_minor = net_minor + vat_minor + duties_minor",
            name=op.f("ck_invoices_total_is_sum"),
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_invoices_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint("number", name=op.f("uq_invoices_number")),
        sa.UniqueConstraint("type", "source_id", name=op.f("uq_invoices_type_source_id")),
    )
    op.create_index(op.f("ix_invoices_order_id"), "invoices", ["order_id"], unique=False)
    op.create_index(op.f("ix_invoices_tax_date"), "invoices", ["tax_date"], unique=False)
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "sale",
                "refund",
                "reversal",
                "payout",
                "payout_failure",
                name="ledgerentrytype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column(
            "currency",
            sa.Enum(
                "AUD",
                "CAD",
                "CHF",
                "CZK",
                "DKK",
                "EUR",
                "GBP",
                "HKD",
                "HUF",
                "ILS",
                "JPY",
                "MXN",
                "NOK",
                "NZD",
                "PHP",
                "PLN",
                "SEK",
                "SGD",
                "THB",
                "USD",
                name="currency",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_ledger_entries_order_id")
        ),
        sa.ForeignKeyConstraint(["shop_id"], ["shops.id"], name=op.f("fk_ledger_entries_shop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
        sa.UniqueConstraint("type", "source_id", name=op.f("uq_ledger_entries_type_source_id")),
    )
    op.create_index(
        op.f("ix_ledger_entries_order_id"),
        "ledger_entries",
        ["order_id"],
        unique=False,
        postgresql_include=["currency", "amount_minor"],
    )
    op.create_index(
        op.f("ix_ledger_entries_shop_id_id"),
        "ledger_entries",
        ["shop_id", "id"],
        unique=False,
        postgresql_include=["currency", "amount_minor"],
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_message_id", sa.Text(), nullable=False),
        sa.Column("text", sa.LargeBinary(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_messages_order_id")),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["products.id"],
            name=op.f("fk_messages_product_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "sender_id",
            "thread_id",
            "client_message_id",
            name=op.f("uq_messages_sender_id_thread_id_client_message_id"),
        ),
        sa.UniqueConstraint(
            "thread_id", "sequence_number", name=op.f("uq_messages_thread_id_sequence_number")
        ),
    )
    op.create_index(op.f("ix_messages_product_id"), "messages", ["product_id"], unique=False)
    op.create_table(
        "order_events",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "paid",
                "shipped",
                "delivered",
                "cancelled",
                "failed",
                name="orderstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_events_order_id")),
        sa.PrimaryKeyConstraint("order_id", "status", name=op.f("pk_order_events")),
    )
    op.create_table(
        "order_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("variant_label", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("unit_price_minor", sa.BigInteger(), nullable=False),
        sa.Column("discount_minor", sa.BigInteger(), nullable=False),
        sa.Column("revenue_minor", sa.BigInteger(), nullable=False),
        sa.Column("weight_grams", sa.Integer(), nullable=False),
        sa.Column("tariff_code", sa.Text(), nullable=True),
        sa.Column("origin_country", sa.Text(), nullable=True),
        sa.Column("personalization_text", sa.Text(), nullable=True),
        sa.Column("edition_size", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_order_items_order_id")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_order_items_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["variant_id"], ["variants.id"], name=op.f("fk_order_items_variant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_items")),
    )
    op.create_index(op.f("ix_order_items_order_id"), "order_items", ["order_id"], unique=False)
    op.create_index(op.f("ix_order_items_product_id"), "order_items", ["product_id"], unique=False)
    op.create_index(op.f("ix_order_items_variant_id"), "order_items", ["variant_id"], unique=False)
    op.create_table(
        "order_refunds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("refund_id", sa.Uuid(), nullable=False),
        sa.Column("subtotal_minor", sa.BigInteger(), nullable=False),
        sa.Column("shipping_minor", sa.BigInteger(), nullable=False),
        sa.Column("vat_minor", sa.BigInteger(), nullable=False),
        sa.Column("duties_minor", sa.BigInteger(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column("revenue_minor", sa.BigInteger(), nullable=False),
        sa.Column("earnings_minor", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_refunds_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["refund_id"], ["refunds.id"], name=op.f("fk_order_refunds_refund_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_refunds")),
        sa.UniqueConstraint("refund_id", name=op.f("uq_order_refunds_refund_id")),
    )
    op.create_index(op.f("ix_order_refunds_order_id"), "order_refunds", ["order_id"], unique=False)
    op.create_table(
        "restock_alerts",
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_restock_alerts_user_id")),
        sa.ForeignKeyConstraint(
            ["variant_id"],
            ["variants.id"],
            name=op.f("fk_restock_alerts_variant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("variant_id", "user_id", name=op.f("pk_restock_alerts")),
    )
    op.create_index(op.f("ix_restock_alerts_user_id"), "restock_alerts", ["user_id"], unique=False)
    op.create_index(
        op.f("ix_restock_alerts_variant_id_created_at"),
        "restock_alerts",
        ["variant_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "stock_corrections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shop_id", sa.Uuid(), nullable=False),
        sa.Column("variant_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "damaged",
                "lost",
                "miscounted",
                "other",
                name="stockcorrectionreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_stock_corrections_quantity_is_positive")),
        sa.ForeignKeyConstraint(
            ["shop_id"], ["shops.id"], name=op.f("fk_stock_corrections_shop_id")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["users.id"], name=op.f("fk_stock_corrections_staff_id")
        ),
        sa.ForeignKeyConstraint(
            ["variant_id"],
            ["variants.id"],
            name=op.f("fk_stock_corrections_variant_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_corrections")),
    )
    op.create_index(
        op.f("ix_stock_corrections_shop_id_created_at_id"),
        "stock_corrections",
        ["shop_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_corrections_variant_id_created_at_id"),
        "stock_corrections",
        ["variant_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "counted_order_items",
        sa.Column("order_item_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("revenue_minor", sa.BigInteger(), nullable=False),
        sa.Column("unit_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_item_id"], ["order_items.id"], name=op.f("fk_counted_order_items_order_item_id")
        ),
        sa.PrimaryKeyConstraint("order_item_id", name=op.f("pk_counted_order_items")),
    )
    op.create_table(
        "edition_numbers",
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("order_item_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_item_id"], ["order_items.id"], name=op.f("fk_edition_numbers_order_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_edition_numbers_product_id")
        ),
        sa.PrimaryKeyConstraint("product_id", "number", name=op.f("pk_edition_numbers")),
    )
    op.create_index(
        op.f("ix_edition_numbers_order_item_id"), "edition_numbers", ["order_item_id"], unique=False
    )
    op.create_table(
        "order_refund_items",
        sa.Column("order_refund_id", sa.Uuid(), nullable=False),
        sa.Column("order_item_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("subtotal_minor", sa.BigInteger(), nullable=False),
        sa.Column("revenue_minor", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_item_id"], ["order_items.id"], name=op.f("fk_order_refund_items_order_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_refund_id"],
            ["order_refunds.id"],
            name=op.f("fk_order_refund_items_order_refund_id"),
        ),
        sa.PrimaryKeyConstraint(
            "order_refund_id", "order_item_id", name=op.f("pk_order_refund_items")
        ),
    )
    op.create_table(
        "order_returns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "refunded",
                "rejected",
                name="orderreturnstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("order_refund_id", sa.Uuid(), nullable=True),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("is_awaiting_forwarding", sa.Boolean(), nullable=False),
        sa.Column(
            "forwarding_carrier",
            sa.Enum(
                "dhl",
                "dhl_express",
                "dpd",
                "gls",
                "hermes",
                "ups",
                "fedex",
                "usps",
                "royal_mail",
                "la_poste",
                "canada_post",
                "australia_post",
                "japan_post",
                "other",
                name="carrier",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("forwarding_tracking_number", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(status = 'refunded') = (order_refund_id IS NOT NULL)",
            name=op.f("ck_order_returns_refunded_has_refund"),
        ),
        sa.CheckConstraint(
            "(status = 'rejected') = (rejection_reason IS NOT NULL)",
            name=op.f("ck_order_returns_rejected_has_reason"),
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_returns_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_refund_id"], ["order_refunds.id"], name=op.f("fk_order_returns_order_refund_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_returns")),
        sa.UniqueConstraint("order_refund_id", name=op.f("uq_order_returns_order_refund_id")),
    )
    op.create_index(
        op.f("ix_order_returns_created_at_id"),
        "order_returns",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_awaiting_forwarding"),
    )
    op.create_index(op.f("ix_order_returns_order_id"), "order_returns", ["order_id"], unique=False)
    op.create_index(
        op.f("ix_order_returns_status_created_at_id"),
        "order_returns",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "order_return_items",
        sa.Column("order_return_id", sa.Uuid(), nullable=False),
        sa.Column("order_item_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.CheckConstraint("quantity > 0", name=op.f("ck_order_return_items_quantity_is_positive")),
        sa.ForeignKeyConstraint(
            ["order_item_id"], ["order_items.id"], name=op.f("fk_order_return_items_order_item_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_return_id"],
            ["order_returns.id"],
            name=op.f("fk_order_return_items_order_return_id"),
        ),
        sa.PrimaryKeyConstraint(
            "order_return_id", "order_item_id", name=op.f("pk_order_return_items")
        ),
    )


def downgrade() -> None:
    op.drop_table("order_return_items")
    op.drop_index(op.f("ix_order_returns_status_created_at_id"), table_name="order_returns")
    op.drop_index(op.f("ix_order_returns_order_id"), table_name="order_returns")
    op.drop_index(
        op.f("ix_order_returns_created_at_id"),
        table_name="order_returns",
        postgresql_where=sa.text("is_awaiting_forwarding"),
    )
    op.drop_table("order_returns")
    op.drop_table("order_refund_items")
    op.drop_index(op.f("ix_edition_numbers_order_item_id"), table_name="edition_numbers")
    op.drop_table("edition_numbers")
    op.drop_table("counted_order_items")
    op.drop_index(
        op.f("ix_stock_corrections_variant_id_created_at_id"), table_name="stock_corrections"
    )
    op.drop_index(
        op.f("ix_stock_corrections_shop_id_created_at_id"), table_name="stock_corrections"
    )
    op.drop_table("stock_corrections")
    op.drop_index(op.f("ix_restock_alerts_variant_id_created_at"), table_name="restock_alerts")
    op.drop_index(op.f("ix_restock_alerts_user_id"), table_name="restock_alerts")
    op.drop_table("restock_alerts")
    op.drop_index(op.f("ix_order_refunds_order_id"), table_name="order_refunds")
    op.drop_table("order_refunds")
    op.drop_index(op.f("ix_order_items_variant_id"), table_name="order_items")
    op.drop_index(op.f("ix_order_items_product_id"), table_name="order_items")
    op.drop_index(op.f("ix_order_items_order_id"), table_name="order_items")
    op.drop_table("order_items")
    op.drop_table("order_events")
    op.drop_index(op.f("ix_messages_product_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(
        op.f("ix_ledger_entries_shop_id_id"),
        table_name="ledger_entries",
        postgresql_include=["currency", "amount_minor"],
    )
    op.drop_index(
        op.f("ix_ledger_entries_order_id"),
        table_name="ledger_entries",
        postgresql_include=["currency", "amount_minor"],
    )
    op.drop_table("ledger_entries")
    op.drop_index(op.f("ix_invoices_tax_date"), table_name="invoices")
    op.drop_index(op.f("ix_invoices_order_id"), table_name="invoices")
    op.drop_table("invoices")
    op.drop_index(op.f("ix_inbound_shipment_lines_variant_id"), table_name="inbound_shipment_lines")
    op.drop_table("inbound_shipment_lines")
    op.drop_index(op.f("ix_earnings_holds_shop_id_open_return_count"), table_name="earnings_holds")
    op.drop_index(op.f("ix_earnings_holds_shop_id_clears_at"), table_name="earnings_holds")
    op.drop_table("earnings_holds")
    op.drop_index(op.f("ix_variants_product_id"), table_name="variants")
    op.drop_table("variants")
    op.drop_index(
        op.f("ix_thread_participants_user_id_role_last_message_at_thread_id"),
        table_name="thread_participants",
    )
    op.drop_index(
        "ix_thread_participants_unread",
        table_name="thread_participants",
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.drop_index(
        op.f("ix_thread_participants_email_due_at"),
        table_name="thread_participants",
        postgresql_where=sa.text("email_due_at IS NOT NULL"),
    )
    op.drop_table("thread_participants")
    op.drop_table("sepa_mandates")
    op.drop_index(
        op.f("ix_release_announcements_product_id"),
        table_name="release_announcements",
        postgresql_where=sa.text("announced_at IS NULL"),
    )
    op.drop_table("release_announcements")
    op.drop_index(op.f("ix_refunds_status"), table_name="refunds")
    op.drop_index(op.f("ix_refunds_payment_id"), table_name="refunds")
    op.drop_table("refunds")
    op.drop_table("payment_reversals")
    op.drop_index(
        op.f("ix_orders_tracking_number"),
        table_name="orders",
        postgresql_where=sa.text("status = 'shipped'"),
    )
    op.drop_index(
        op.f("ix_orders_status_number"),
        table_name="orders",
        postgresql_where=sa.text("tier = 'premium'"),
    )
    op.drop_index(op.f("ix_orders_shop_id_status_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_shop_id_number"), table_name="orders")
    op.drop_index(
        op.f("ix_orders_shipped_at"),
        table_name="orders",
        postgresql_where=sa.text("status = 'shipped'"),
    )
    op.drop_index(op.f("ix_orders_payment_id"), table_name="orders")
    op.drop_index(
        op.f("ix_orders_discount_code_id"),
        table_name="orders",
        postgresql_where=sa.text("discount_code_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_orders_buyer_id_shop_id_number"), table_name="orders")
    op.drop_index(op.f("ix_orders_buyer_id_number"), table_name="orders")
    op.drop_table("orders")
    op.drop_index(op.f("ix_threads_fan_id"), table_name="threads")
    op.drop_table("threads")
    op.drop_index(op.f("ix_shop_slugs_shop_id"), table_name="shop_slugs")
    op.drop_table("shop_slugs")
    op.drop_table("shop_link_shares")
    op.drop_table("segment_stats")
    op.drop_index(op.f("ix_products_shop_id_status_created_at_id"), table_name="products")
    op.drop_index(
        op.f("ix_products_shop_id_release_at"),
        table_name="products",
        postgresql_where=sa.text("release_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_products_shop_id_created_at_id"), table_name="products")
    op.drop_index(
        op.f("ix_products_search_title"),
        table_name="products",
        postgresql_using="gin",
        postgresql_ops={"search_title": "gin_trgm_ops"},
        postgresql_where=sa.text("tier = 'premium'"),
    )
    op.drop_index(
        op.f("ix_products_created_at_id"),
        table_name="products",
        postgresql_where=sa.text("tier = 'premium'"),
    )
    op.drop_table("products")
    op.drop_index(op.f("ix_payouts_shop_id_number"), table_name="payouts")
    op.drop_index(
        op.f("ix_payouts_method"),
        table_name="payouts",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("payouts")
    op.drop_table("payout_accounts")
    op.drop_index(op.f("ix_payments_status_expires_at"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(op.f("ix_ledger_checkpoints_last_entry_id"), table_name="ledger_checkpoints")
    op.drop_table("ledger_checkpoints")
    op.drop_index(op.f("ix_inbound_shipments_status_number"), table_name="inbound_shipments")
    op.drop_index(op.f("ix_inbound_shipments_shop_id_number"), table_name="inbound_shipments")
    op.drop_table("inbound_shipments")
    op.drop_index(op.f("ix_follows_user_id_created_at_shop_id"), table_name="follows")
    op.drop_table("follows")
    op.drop_table("follower_counters")
    op.drop_index(op.f("ix_discount_codes_shop_id_created_at_id"), table_name="discount_codes")
    op.drop_table("discount_codes")
    op.drop_table("daily_view_stats")
    op.drop_table("daily_stats")
    op.drop_table("daily_message_stats")
    op.drop_index(op.f("ix_blocks_fan_id"), table_name="blocks")
    op.drop_index(op.f("ix_blocks_blocker_id_created_at_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(
        op.f("ix_abuse_reports_target_id_reporter_id"),
        table_name="abuse_reports",
        postgresql_where=sa.text("status = 'open'"),
    )
    op.drop_index(op.f("ix_abuse_reports_status_created_at_id"), table_name="abuse_reports")
    op.drop_index(op.f("ix_abuse_reports_reporter_id"), table_name="abuse_reports")
    op.drop_table("abuse_reports")
    op.drop_index(
        op.f("ix_shops_search_name"),
        table_name="shops",
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_shops_created_at_id"), table_name="shops")
    op.drop_table("shops")
    op.drop_index(op.f("ix_images_owner_id"), table_name="images")
    op.drop_table("images")
    op.drop_index(
        "uq_bank_instructions_source_id",
        table_name="bank_instructions",
        postgresql_where=sa.text("status != 'returned'"),
    )
    op.drop_index(
        op.f("ix_bank_instructions_status"),
        table_name="bank_instructions",
        postgresql_where=sa.text("status = 'exported'"),
    )
    op.drop_index(op.f("ix_bank_instructions_source_id"), table_name="bank_instructions")
    op.drop_index(op.f("ix_bank_instructions_file_id"), table_name="bank_instructions")
    op.drop_table("bank_instructions")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_refreshed_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_index(op.f("ix_shop_visits_created_at"), table_name="shop_visits")
    op.drop_table("shop_visits")
    op.drop_index(
        op.f("ix_paypal_webhook_receipts_created_at"), table_name="paypal_webhook_receipts"
    )
    op.drop_table("paypal_webhook_receipts")
    op.drop_index(
        op.f("ix_outbox_messages_due_at_id"),
        table_name="outbox_messages",
        postgresql_where=sa.text("failed_at IS NULL"),
    )
    op.drop_table("outbox_messages")
    op.drop_table("invoice_series")
    op.drop_table("imported_exchange_rates")
    op.drop_index(op.f("ix_email_codes_email_created_at"), table_name="email_codes")
    op.drop_table("email_codes")
    op.drop_table("bank_files")

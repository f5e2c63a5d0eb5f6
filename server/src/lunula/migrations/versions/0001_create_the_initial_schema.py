"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "billing_accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_billing_accounts")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "pack_grants",
        sa.Column("credits", sa.Integer(), nullable=False),
        sa.Column("spent_credits", sa.Integer(), nullable=False),
        sa.Column("refunded_credits", sa.Integer(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column(
            "product_id",
            sa.Enum(
                "lunula.weekly",
                "lunula.monthly",
                "lunula.yearly",
                "lunula.pack10",
                name="productid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("order_id", sa.Text(), nullable=True),
        sa.Column("is_claimed", sa.Boolean(), nullable=False),
        sa.Column("needs_acknowledgement", sa.Boolean(), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "refunded_credits BETWEEN 0 AND credits", name=op.f("ck_pack_grants_refunded_credits")
        ),
        sa.CheckConstraint(
            "spent_credits BETWEEN 0 AND credits", name=op.f("ck_pack_grants_spent_credits")
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["billing_accounts.id"], name=op.f("fk_pack_grants_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pack_grants")),
        sa.UniqueConstraint(
            "store",
            "is_sandbox",
            "transaction_id",
            name=op.f("uq_pack_grants_store_is_sandbox_transaction_id"),
        ),
    )
    op.create_index(op.f("ix_pack_grants_account_id"), "pack_grants", ["account_id"], unique=False)
    op.create_index(
        "ix_pack_grants_account_id_unspent",
        "pack_grants",
        ["account_id"],
        unique=False,
        postgresql_where=sa.text("spent_credits + refunded_credits < credits"),
    )
    op.create_index(op.f("ix_pack_grants_order_id"), "pack_grants", ["order_id"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("anchor", sa.DateTime(timezone=True), nullable=False),
        sa.Column("period_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("is_in_grace_period", sa.Boolean(), nullable=False),
        sa.Column("voided_order_id", sa.Text(), nullable=True),
        sa.Column("check_attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_sandbox", sa.Boolean(), nullable=False),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column(
            "product_id",
            sa.Enum(
                "lunula.weekly",
                "lunula.monthly",
                "lunula.yearly",
                "lunula.pack10",
                name="productid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("order_id", sa.Text(), nullable=True),
        sa.Column("is_claimed", sa.Boolean(), nullable=False),
        sa.Column("needs_acknowledgement", sa.Boolean(), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["billing_accounts.id"], name=op.f("fk_subscriptions_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint(
            "store",
            "is_sandbox",
            "transaction_id",
            name=op.f("uq_subscriptions_store_is_sandbox_transaction_id"),
        ),
    )
    op.create_index(
        op.f("ix_subscriptions_account_id"), "subscriptions", ["account_id"], unique=False
    )
    op.create_index(op.f("ix_subscriptions_order_id"), "subscriptions", ["order_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token_digest", sa.LargeBinary(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["billing_accounts.id"], name=op.f("fk_users_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("token_digest", name=op.f("uq_users_token_digest")),
    )
    op.create_index(op.f("ix_users_account_id"), "users", ["account_id"], unique=False)
    op.create_table(
        "replaced_transactions",
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("subscription_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["subscription_id"],
            ["subscriptions.id"],
            name=op.f("fk_replaced_transactions_subscription_id"),
        ),
        sa.PrimaryKeyConstraint("store", "transaction_id", name=op.f("pk_replaced_transactions")),
    )
    op.create_table(
        "support_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_support_requests_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_requests")),
    )
    op.create_table(
        "usage_events",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("design_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "reserved",
                "committed",
                "refunded",
                name="usagestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column("subscription_id", sa.Uuid(), nullable=True),
        sa.Column("window_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pack_grant_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_digest", sa.LargeBinary(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(status = 'committed') = (request_digest IS NOT NULL)",
            name=op.f("ck_usage_events_request_digest"),
        ),
        sa.CheckConstraint(
            "status IN ('reserved', 'committed', 'refunded')", name=op.f("ck_usage_events_status")
        ),
        sa.CheckConstraint(
            "(subscription_id IS NULL) = (window_start IS NULL)",
            name=op.f("ck_usage_events_window_start"),
        ),
        sa.CheckConstraint(
            "num_nonnulls(subscription_id, pack_grant_id) = 1",
            name=op.f("ck_usage_events_single_source"),
        ),
        sa.ForeignKeyConstraint(
            ["pack_grant_id"], ["pack_grants.id"], name=op.f("fk_usage_events_pack_grant_id")
        ),
        sa.ForeignKeyConstraint(
            ["subscription_id"], ["subscriptions.id"], name=op.f("fk_usage_events_subscription_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_usage_events_user_id")),
        sa.PrimaryKeyConstraint("user_id", "design_id", name=op.f("pk_usage_events")),
    )
    op.create_index(
        op.f("ix_usage_events_pack_grant_id"),
        "usage_events",
        ["pack_grant_id"],
        unique=False,
        postgresql_where=sa.text("status = 'reserved'"),
    )
    op.create_index(
        op.f("ix_usage_events_subscription_id_window_start"),
        "usage_events",
        ["subscription_id", "window_start"],
        unique=False,
        postgresql_where=sa.text("status <> 'refunded'"),
    )
    op.create_index(
        op.f("ix_usage_events_user_id_expires_at"),
        "usage_events",
        ["user_id", "expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'reserved'"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_usage_events_user_id_expires_at"),
        table_name="usage_events",
        postgresql_where=sa.text("status = 'reserved'"),
    )
    op.drop_index(
        op.f("ix_usage_events_subscription_id_window_start"),
        table_name="usage_events",
        postgresql_where=sa.text("status <> 'refunded'"),
    )
    op.drop_index(
        op.f("ix_usage_events_pack_grant_id"),
        table_name="usage_events",
        postgresql_where=sa.text("status = 'reserved'"),
    )
    op.drop_table("usage_events")
    op.drop_table("support_requests")
    op.drop_table("replaced_transactions")
    op.drop_index(op.f("ix_users_account_id"), table_name="users")
    op.drop_table("users")
    op.drop_index(op.f("ix_subscriptions_order_id"), table_name="subscriptions")
    op.drop_index(op.f("ix_subscriptions_account_id"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_pack_grants_order_id"), table_name="pack_grants")
    op.drop_index(
        "ix_pack_grants_account_id_unspent",
        table_name="pack_grants",
        postgresql_where=sa.text("spent_credits + refunded_credits < credits"),
    )
    op.drop_index(op.f("ix_pack_grants_account_id"), table_name="pack_grants")
    op.drop_table("pack_grants")
    op.drop_table("rate_limit_counters")
    op.drop_table("billing_accounts")

"""Create the families tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "family",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("is_currency_locked", sa.Boolean(), nullable=False),
        sa.Column("payday_weekday", sa.Integer(), nullable=False),
        sa.Column("auto_save_percent", sa.Integer(), nullable=False),
        sa.Column("rate_token_count", sa.Integer(), nullable=False),
        sa.Column("rate_amount", sa.BigInteger(), nullable=False),
        sa.Column(
            "subscription_status",
            sa.Enum(
                "trial", "active", "lapsed", name="subscriptionstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("subscription_ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_scheduled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deletion_warning_count", sa.Integer(), nullable=False),
        sa.Column("consented_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("private_mode", sa.Boolean(), nullable=False),
        sa.Column("private_key_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_family")),
    )
    op.create_table(
        "child",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column(
            "avatar",
            sa.Enum(
                "fox",
                "frog",
                "owl",
                "rabbit",
                "bear",
                "cat",
                "panda",
                "penguin",
                name="avatar",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("pin_hash", sa.Text(), nullable=False),
        sa.Column("is_compass_enabled", sa.Boolean(), nullable=False),
        sa.Column("tokens", sa.Integer(), nullable=False),
        sa.Column("everyday", sa.BigInteger(), nullable=False),
        sa.Column("savings", sa.BigInteger(), nullable=False),
        sa.Column("lifetime_earned", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "tokens >= 0 AND everyday >= 0 AND savings >= 0", name=op.f("ck_child_not_negative")
        ),
        sa.ForeignKeyConstraint(
            ["family_id"], ["family.id"], name=op.f("fk_child_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_child")),
    )
    op.create_index(op.f("ix_child_family_id"), "child", ["family_id"], unique=False)


def downgrade() -> None:
    op.drop_table("child")
    op.drop_table("family")

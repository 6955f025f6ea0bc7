"""Create the subscriptions tables."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "purchase",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("app_store", "google_play", name="store", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["family_id"], ["family.id"], name=op.f("fk_purchase_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchase")),
        sa.UniqueConstraint("store", "reference", name=op.f("uq_purchase_store_reference")),
    )
    op.create_index(op.f("ix_purchase_check_at"), "purchase", ["check_at"], unique=False)
    op.create_index(op.f("ix_purchase_family_id"), "purchase", ["family_id"], unique=False)


def downgrade() -> None:
    op.drop_table("purchase")

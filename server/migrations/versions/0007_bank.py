"""Create the bank tables."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "bank_transaction",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "payday",
                "autosave",
                "allowance",
                "interest",
                "gift",
                "invoice",
                "transfer",
                "spend",
                "adjustment",
                name="transactiontype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "account",
            sa.Enum("everyday", "savings", name="account", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "method",
            sa.Enum("cash", "transfer", "jar", name="handovermethod", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount <> 0", name=op.f("ck_bank_transaction_not_zero")),
        sa.ForeignKeyConstraint(
            ["child_id"],
            ["child.id"],
            name=op.f("fk_bank_transaction_child_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_transaction")),
    )
    op.create_index(
        op.f("ix_bank_transaction_child_id_created_at_id"),
        "bank_transaction",
        ["child_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "goal",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "star",
                "bike",
                "game",
                "toy",
                "book",
                "music",
                "clothes",
                "art",
                "pet",
                "trip",
                "gift",
                "tools",
                name="goalicon",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum("personal", "business", name="goalkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("target", sa.BigInteger(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("achieved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("target > 0", name=op.f("ck_goal_positive_target")),
        sa.ForeignKeyConstraint(
            ["child_id"], ["child.id"], name=op.f("fk_goal_child_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_goal")),
    )
    op.create_index(op.f("ix_goal_child_id"), "goal", ["child_id"], unique=False)


def downgrade() -> None:
    op.drop_table("goal")
    op.drop_table("bank_transaction")

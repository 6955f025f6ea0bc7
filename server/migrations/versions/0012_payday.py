"""Create the payday tables."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "payday_extras",
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("allowance", sa.BigInteger(), nullable=False),
        sa.Column("interest_basis_points", sa.Integer(), nullable=False),
        sa.Column("enabled_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["child.id"], name=op.f("fk_payday_extras_child_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("child_id", name=op.f("pk_payday_extras")),
    )
    op.create_table(
        "payday_run",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("week_of", sa.Date(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("cash", "transfer", "jar", name="handovermethod", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("ran_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"], ["family.id"], name=op.f("fk_payday_run_family_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["ran_by"], ["parent.id"], name=op.f("fk_payday_run_ran_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payday_run")),
        sa.UniqueConstraint("family_id", "week_of", name=op.f("uq_payday_run_family_id_week_of")),
    )
    op.create_index(
        op.f("ix_payday_run_family_id_created_at_id"),
        "payday_run",
        ["family_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_payday_run_ran_by"), "payday_run", ["ran_by"], unique=False)
    op.create_table(
        "payday_line",
        sa.Column("run_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("token_count", sa.Integer(), nullable=False),
        sa.Column("allowance", sa.BigInteger(), nullable=False),
        sa.Column("gross", sa.BigInteger(), nullable=False),
        sa.Column("saved", sa.BigInteger(), nullable=False),
        sa.Column("net", sa.BigInteger(), nullable=False),
        sa.Column("interest", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["child.id"], name=op.f("fk_payday_line_child_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["run_id"], ["payday_run.id"], name=op.f("fk_payday_line_run_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("run_id", "child_id", name=op.f("pk_payday_line")),
    )
    op.create_index(op.f("ix_payday_line_child_id"), "payday_line", ["child_id"], unique=False)


def downgrade() -> None:
    op.drop_table("payday_line")
    op.drop_table("payday_run")
    op.drop_table("payday_extras")

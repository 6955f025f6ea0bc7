"""Create the streaks tables."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "family_streak_day",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("length", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"],
            ["family.id"],
            name=op.f("fk_family_streak_day_family_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("family_id", "day", name=op.f("pk_family_streak_day")),
    )
    op.create_table(
        "streak_day",
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("approved_count", sa.Integer(), nullable=False),
        sa.Column("pending_count", sa.Integer(), nullable=False),
        sa.Column("has_memory_entry", sa.Boolean(), nullable=False),
        sa.Column("is_paused", sa.Boolean(), nullable=False),
        sa.Column(
            "exemption",
            sa.Enum(
                "rest_day",
                "lapsed",
                "time_zone_change",
                name="exemption",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "active",
                "pending",
                "exempt",
                "shielded",
                "missed",
                name="daystatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("length", sa.Integer(), nullable=False),
        sa.Column("best_length", sa.Integer(), nullable=False),
        sa.Column("shield_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["child.id"], name=op.f("fk_streak_day_child_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("child_id", "day", name=op.f("pk_streak_day")),
    )
    op.create_index(
        "ix_streak_day_open",
        "streak_day",
        ["child_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_closed"),
    )
    op.create_table(
        "streak_milestone",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("length", sa.Integer(), nullable=False),
        sa.Column("celebrated_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"],
            ["child.id"],
            name=op.f("fk_streak_milestone_child_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_streak_milestone")),
        sa.UniqueConstraint("child_id", "length", name=op.f("uq_streak_milestone_child_id_length")),
    )
    op.create_table(
        "streak_pause",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_streak_pause_ordered_dates")),
        sa.ForeignKeyConstraint(
            ["child_id"], ["child.id"], name=op.f("fk_streak_pause_child_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_streak_pause")),
    )
    op.create_index(
        op.f("ix_streak_pause_child_id_end_date"),
        "streak_pause",
        ["child_id", "end_date"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("streak_pause")
    op.drop_table("streak_milestone")
    op.drop_table("streak_day")
    op.drop_table("family_streak_day")

"""Create the chores tables."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "chore",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "star",
                "bed",
                "dishes",
                "pet",
                "book",
                "homework",
                "laundry",
                "bin",
                "recycling",
                "plant",
                "cleaning",
                "toys",
                "cooking",
                "bath",
                "bag",
                "music",
                "car",
                "shopping",
                name="choreicon",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("tokens", sa.Integer(), nullable=False),
        sa.Column(
            "recurrence",
            sa.Enum(
                "once",
                "daily",
                "weekly",
                "fortnightly",
                "monthly",
                name="recurrence",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("weekdays", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("day_of_month", sa.Integer(), nullable=False),
        sa.Column("cycle_start_date", sa.Date(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column(
            "sharing",
            sa.Enum(
                "everyone", "rotation", "first_come", name="sharing", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "time_of_day",
            sa.Enum(
                "morning",
                "afternoon",
                "evening",
                "any_time",
                name="timeofday",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_photo_required", sa.Boolean(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("archived_on", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"], ["family.id"], name=op.f("fk_chore_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chore")),
    )
    op.create_index(
        op.f("ix_chore_family_id_is_active"), "chore", ["family_id", "is_active"], unique=False
    )
    op.create_table(
        "bonus",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("tokens", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("is_paid", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["child.id"], name=op.f("fk_bonus_child_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bonus")),
    )
    op.create_index(
        op.f("ix_bonus_child_id_is_paid"), "bonus", ["child_id", "is_paid"], unique=False
    )
    op.create_table(
        "chore_assignment",
        sa.Column("chore_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"],
            ["child.id"],
            name=op.f("fk_chore_assignment_child_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["chore_id"],
            ["chore.id"],
            name=op.f("fk_chore_assignment_chore_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("chore_id", "child_id", name=op.f("pk_chore_assignment")),
    )
    op.create_index(
        op.f("ix_chore_assignment_child_id"), "chore_assignment", ["child_id"], unique=False
    )
    op.create_table(
        "completion",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("chore_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("tokens", sa.Integer(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("had_photo", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="completionstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_marked_by_parent", sa.Boolean(), nullable=False),
        sa.Column("is_superseded", sa.Boolean(), nullable=False),
        sa.Column("is_paid", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["child.id"], name=op.f("fk_completion_child_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["chore_id"], ["chore.id"], name=op.f("fk_completion_chore_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["decided_by"],
            ["parent.id"],
            name=op.f("fk_completion_decided_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["family_id"], ["family.id"], name=op.f("fk_completion_family_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photo.id"], name=op.f("fk_completion_photo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_completion")),
    )
    op.create_index(
        op.f("ix_completion_child_id_date"), "completion", ["child_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_completion_chore_id_date"), "completion", ["chore_id", "date"], unique=False
    )
    op.create_index(op.f("ix_completion_decided_by"), "completion", ["decided_by"], unique=False)
    op.create_index(
        op.f("ix_completion_family_id_decided_at_id"),
        "completion",
        ["family_id", "decided_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_completion_photo_id"), "completion", ["photo_id"], unique=False)
    op.create_index(
        "ix_completion_unpaid",
        "completion",
        ["child_id"],
        unique=False,
        postgresql_where=sa.text("state = 'approved' AND NOT is_paid"),
    )
    op.create_index(
        "uq_completion_occurrence",
        "completion",
        ["chore_id", "child_id", "date"],
        unique=True,
        postgresql_where=sa.text("state <> 'rejected'"),
    )


def downgrade() -> None:
    op.drop_table("completion")
    op.drop_table("chore_assignment")
    op.drop_table("bonus")
    op.drop_table("chore")

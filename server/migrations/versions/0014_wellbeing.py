"""Create the wellbeing tables."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "alert",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "urgent_message", "talk_request", name="alertkind", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("conversation_id", sa.Uuid(), nullable=True),
        sa.Column("excerpt", sa.Text(), nullable=True),
        sa.Column("sealed_excerpt", sa.Text(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "self_harm",
                "abuse",
                "grooming",
                "violence",
                "running_away",
                "medical",
                "eating",
                "bullying",
                "friend_at_risk",
                name="riskcategory",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("is_category_disclosable", sa.Boolean(), nullable=False),
        sa.Column("handled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("handled_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(excerpt, sealed_excerpt) <= 1", name=op.f("ck_alert_one_excerpt")
        ),
        sa.ForeignKeyConstraint(
            ["child_id"], ["child.id"], name=op.f("fk_alert_child_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["family_id"], ["family.id"], name=op.f("fk_alert_family_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["handled_by_id"],
            ["parent.id"],
            name=op.f("fk_alert_handled_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["parent.id"], name=op.f("fk_alert_recipient_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert")),
        sa.UniqueConstraint("message_id", name=op.f("uq_alert_message_id")),
    )
    op.create_index(op.f("ix_alert_child_id"), "alert", ["child_id"], unique=False)
    op.create_index(op.f("ix_alert_conversation_id"), "alert", ["conversation_id"], unique=False)
    op.create_index(op.f("ix_alert_created_at"), "alert", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_alert_family_id_created_at_id"),
        "alert",
        ["family_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_alert_handled_by_id"), "alert", ["handled_by_id"], unique=False)
    op.create_index(
        "ix_alert_open",
        "alert",
        ["family_id"],
        unique=False,
        postgresql_where=sa.text("handled_at IS NULL"),
    )
    op.create_index(op.f("ix_alert_recipient_id"), "alert", ["recipient_id"], unique=False)
    op.create_table(
        "snapshot",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("week_of", sa.Date(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("conversation_starter", sa.Text(), nullable=False),
        sa.Column(
            "mood",
            sa.Enum("low", "mixed", "good", name="snapshotmood", native_enum=False, length=40),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["child_id"], ["child.id"], name=op.f("fk_snapshot_child_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_snapshot")),
        sa.UniqueConstraint("child_id", "week_of", name=op.f("uq_snapshot_child_id_week_of")),
    )
    op.create_index(op.f("ix_snapshot_week_of"), "snapshot", ["week_of"], unique=False)


def downgrade() -> None:
    op.drop_table("snapshot")
    op.drop_table("alert")

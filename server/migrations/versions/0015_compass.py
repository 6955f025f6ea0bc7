"""Create the compass tables."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"


def upgrade() -> None:
    op.create_table(
        "compass_agreement",
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"],
            ["child.id"],
            name=op.f("fk_compass_agreement_child_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("child_id", name=op.f("pk_compass_agreement")),
    )
    op.create_table(
        "compass_conversation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("break_due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_alert", sa.Boolean(), nullable=False),
        sa.Column("has_shared_excerpt", sa.Boolean(), nullable=False),
        sa.Column("is_withheld", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"],
            ["child.id"],
            name=op.f("fk_compass_conversation_child_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_compass_conversation")),
    )
    op.create_index(
        op.f("ix_compass_conversation_child_id_last_message_at"),
        "compass_conversation",
        ["child_id", "last_message_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_compass_conversation_last_message_at"),
        "compass_conversation",
        ["last_message_at"],
        unique=False,
    )
    op.create_table(
        "compass_message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sender",
            sa.Enum("child", "compass", name="messagesender", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("sealed_text", sa.Text(), nullable=True),
        sa.Column(
            "risk_level",
            sa.Enum("none", "watch", "urgent", name="risklevel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_classification_pending", sa.Boolean(), nullable=False),
        sa.Column(
            "mood",
            sa.Enum(
                "happy",
                "neutral",
                "sad",
                "worried",
                "angry",
                name="messagemood",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "topic",
            sa.Enum(
                "school",
                "friends",
                "pets",
                "games",
                "hobbies",
                "money",
                "chores",
                "business",
                name="conversationtopic",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "activity",
            sa.Enum(
                "breathing",
                "worry_plan",
                "friend_script",
                "save_memory",
                name="compassactivity",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("is_break_suggested", sa.Boolean(), nullable=False),
        sa.Column(
            "report_reason",
            sa.Enum(
                "upsetting", "wrong", "confusing", name="reportreason", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(text, sealed_text) <= 1", name=op.f("ck_compass_message_one_text")
        ),
        sa.ForeignKeyConstraint(
            ["child_id"], ["child.id"], name=op.f("fk_compass_message_child_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["compass_conversation.id"],
            name=op.f("fk_compass_message_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_compass_message")),
    )
    op.create_index(
        op.f("ix_compass_message_child_id_created_at_id"),
        "compass_message",
        ["child_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_compass_message_conversation_id"),
        "compass_message",
        ["conversation_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_compass_message_created_at"), "compass_message", ["created_at"], unique=False
    )


def downgrade() -> None:
    op.drop_table("compass_message")
    op.drop_table("compass_conversation")
    op.drop_table("compass_agreement")

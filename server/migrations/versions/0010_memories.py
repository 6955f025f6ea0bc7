"""Create the memories tables."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "memory_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("gratitude", "moment", name="memorykind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("sealed_text", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("photo_note", sa.Text(), nullable=True),
        sa.Column("photo_decided_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(text IS NULL) <> (sealed_text IS NULL)", name=op.f("ck_memory_entry_one_text_form")
        ),
        sa.ForeignKeyConstraint(
            ["child_id"], ["child.id"], name=op.f("fk_memory_entry_child_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["photo_decided_by"],
            ["parent.id"],
            name=op.f("fk_memory_entry_photo_decided_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photo.id"], name=op.f("fk_memory_entry_photo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memory_entry")),
        sa.UniqueConstraint("photo_id", name=op.f("uq_memory_entry_photo_id")),
    )
    op.create_index(
        "ix_memory_entry_child_id_created_at",
        "memory_entry",
        ["child_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_memory_entry_photo_decided_by",
        "memory_entry",
        ["photo_decided_by"],
        unique=False,
        postgresql_where=sa.text("photo_decided_by IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_table("memory_entry")

"""Create the business tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_table(
        "booking",
        sa.Column("customer_label", sa.Text(), nullable=False),
        sa.Column("service", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "requested",
                "approved",
                "declined",
                "cancelled",
                "done",
                name="bookingstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("decided_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("price > 0", name=op.f("ck_booking_positive_price")),
        sa.ForeignKeyConstraint(
            ["child_id"], ["child.id"], name=op.f("fk_booking_child_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["decided_by_id"],
            ["parent.id"],
            name=op.f("fk_booking_decided_by_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking")),
    )
    op.create_index(
        op.f("ix_booking_child_id_created_at_id"),
        "booking",
        ["child_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_booking_decided_by_id"), "booking", ["decided_by_id"], unique=False)
    op.create_index(
        "ix_booking_requested",
        "booking",
        ["child_id"],
        unique=False,
        postgresql_where=sa.text("state = 'requested'"),
    )
    op.create_table(
        "business",
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("last_invoice_number", sa.Integer(), nullable=False),
        sa.Column("earned_amount", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["child.id"], name=op.f("fk_business_child_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("child_id", name=op.f("pk_business")),
    )
    op.create_table(
        "business_card",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("tagline", sa.Text(), nullable=False),
        sa.Column(
            "color",
            sa.Enum(
                "ocean",
                "forest",
                "plum",
                "brick",
                "midnight",
                "berry",
                "sunshine",
                "tangerine",
                "rose",
                "lilac",
                "sky",
                "mint",
                name="cardcolor",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "icon",
            sa.Enum(
                "star",
                "car",
                "pet",
                "plant",
                "cake",
                "drink",
                "art",
                "craft",
                "book",
                "computer",
                "bike",
                "music",
                name="cardicon",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending", "approved", "rejected", name="reviewstate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("decided_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["child.id"], name=op.f("fk_business_card_child_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["decided_by_id"],
            ["parent.id"],
            name=op.f("fk_business_card_decided_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photo.id"], name=op.f("fk_business_card_photo_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_business_card")),
        sa.UniqueConstraint("child_id", name=op.f("uq_business_card_child_id")),
    )
    op.create_index(
        op.f("ix_business_card_decided_by_id"), "business_card", ["decided_by_id"], unique=False
    )
    op.create_index(op.f("ix_business_card_photo_id"), "business_card", ["photo_id"], unique=False)
    op.create_table(
        "invoice",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("business_name", sa.Text(), nullable=False),
        sa.Column("tagline", sa.Text(), nullable=False),
        sa.Column(
            "color",
            sa.Enum(
                "ocean",
                "forest",
                "plum",
                "brick",
                "midnight",
                "berry",
                "sunshine",
                "tangerine",
                "rose",
                "lilac",
                "sky",
                "mint",
                name="cardcolor",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total", sa.BigInteger(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft", "sent", "paid", "void", name="invoicestate", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "payment_state",
            sa.Enum(
                "pending", "approved", "rejected", name="reviewstate", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("payment_reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("decided_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("total > 0", name=op.f("ck_invoice_positive_total")),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["booking.id"], name=op.f("fk_invoice_booking_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["child_id"], ["child.id"], name=op.f("fk_invoice_child_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["decided_by_id"],
            ["parent.id"],
            name=op.f("fk_invoice_decided_by_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoice")),
        sa.UniqueConstraint("child_id", "number", name=op.f("uq_invoice_child_id_number")),
    )
    op.create_index(op.f("ix_invoice_booking_id"), "invoice", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_invoice_child_id_created_at_id"),
        "invoice",
        ["child_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_invoice_decided_by_id"), "invoice", ["decided_by_id"], unique=False)
    op.create_index(
        "ix_invoice_not_void",
        "invoice",
        ["booking_id"],
        unique=True,
        postgresql_where=sa.text("state <> 'void'"),
    )
    op.create_index(
        "ix_invoice_sent",
        "invoice",
        ["child_id"],
        unique=False,
        postgresql_where=sa.text("state = 'sent'"),
    )


def downgrade() -> None:
    op.drop_table("invoice")
    op.drop_table("business_card")
    op.drop_table("business")
    op.drop_table("booking")

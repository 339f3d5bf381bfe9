"""Add reports"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "reports",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column(
            "stable_id", sa.Text(), sa.ForeignKey("stables.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column(
            "horse_id", sa.Text(), sa.ForeignKey("horses.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column("sections", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("comment", sa.Text(), nullable=False),
        sa.Column("snapshot", postgresql.JSONB(none_as_null=True), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("image_path", sa.Text(), nullable=True),
    )
    op.create_index(op.f("reports_horse_id_idx"), "reports", ["horse_id"])
    op.create_index(op.f("reports_stable_id_revision_idx"), "reports", ["stable_id", "revision"])
    op.create_table(
        "report_recipients",
        sa.Column(
            "report_id",
            sa.Text(),
            sa.ForeignKey("reports.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "owner_id",
            sa.Text(),
            sa.ForeignKey("memberships.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
    )
    op.create_index(op.f("report_recipients_owner_id_idx"), "report_recipients", ["owner_id"])


def downgrade() -> None:
    op.drop_table("report_recipients")
    op.drop_table("reports")

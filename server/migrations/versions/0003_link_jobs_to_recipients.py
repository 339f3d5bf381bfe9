"""Link jobs to recipients"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

TABLE_BY_COLUMN = {"user_id": "users", "membership_id": "memberships"}


def upgrade() -> None:
    for column, table in TABLE_BY_COLUMN.items():
        foreign_key = sa.ForeignKey(f"{table}.id", ondelete="CASCADE")
        op.add_column("jobs", sa.Column(column, sa.Text(), foreign_key, nullable=True))
        op.create_index(op.f(f"jobs_{column}_idx"), "jobs", [column])


def downgrade() -> None:
    for column in TABLE_BY_COLUMN:
        op.drop_column("jobs", column)

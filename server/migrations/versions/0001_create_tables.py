"""Create the jobs and diagnostics_events tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("device_id", sa.Uuid, nullable=False, index=True),
        sa.Column("idempotency_key", sa.Uuid),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("progress", sa.Integer, nullable=False),
        sa.Column("stage", sa.String(32)),
        sa.Column("error", sa.String(32)),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("heartbeat_at", TIMESTAMP),
        sa.Column("sample_rate", sa.Integer),
        sa.Column("duration_ms", sa.Integer),
        sa.Column("analysis", JSONB),
        sa.Column(
            "created_at", TIMESTAMP, nullable=False, server_default=sa.func.clock_timestamp()
        ),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Index("ix_jobs_status_created_at", "status", "created_at"),
    )
    op.create_table(
        "diagnostics_events",
        sa.Column("id", sa.BigInteger, primary_key=True),
        sa.Column("name", sa.String, nullable=False),
        sa.Column("app_version", sa.String, nullable=False),
        sa.Column("platform", sa.String, nullable=False),
        sa.Column("values", JSONB, nullable=False),
        sa.Column(
            "created_at", TIMESTAMP, nullable=False, server_default=sa.func.now(), index=True
        ),
    )


def downgrade() -> None:
    op.drop_table("diagnostics_events")
    op.drop_table("jobs")

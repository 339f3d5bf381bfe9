"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "jobs",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column(
            "payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("jobs_pkey")),
    )
    op.create_index(op.f("jobs_due_at_idx"), "jobs", ["due_at"], unique=False)
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("rate_limit_counters_pkey")),
    )
    op.create_index(
        op.f("rate_limit_counters_expires_at_idx"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("reset_code_digest", sa.Text(), nullable=True),
        sa.Column("reset_code_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
        sa.UniqueConstraint("email", name=op.f("users_email_key")),
    )
    op.create_table(
        "auth_tokens",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("auth_tokens_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("auth_tokens_pkey")),
    )
    op.create_index(op.f("auth_tokens_user_id_idx"), "auth_tokens", ["user_id"], unique=False)
    op.create_table(
        "stables",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("trainer_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("units", sa.Text(), nullable=False),
        sa.Column("default_track_id", sa.Text(), nullable=True),
        sa.Column("plan", sa.Text(), nullable=False),
        sa.Column("plan_status", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["trainer_id"], ["users.id"], name=op.f("stables_trainer_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("stables_pkey")),
    )
    op.create_index(op.f("stables_trainer_id_idx"), "stables", ["trainer_id"], unique=False)
    op.create_table(
        "horses",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("stable_id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("foal_year", sa.Integer(), nullable=True),
        sa.Column("foaling_hemisphere", sa.Text(), nullable=False),
        sa.Column("sex", sa.Text(), nullable=True),
        sa.Column("colour", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("is_resting", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("is_read_only", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["stable_id"], ["stables.id"], name=op.f("horses_stable_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("horses_pkey")),
        sa.UniqueConstraint(
            "stable_id", "normalized_name", name=op.f("horses_stable_id_normalized_name_key")
        ),
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("stable_id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("invite_code_digest", sa.Text(), nullable=True),
        sa.Column("invite_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("upload_cutoff_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sync_epoch", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["stable_id"],
            ["stables.id"],
            name=op.f("memberships_stable_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("memberships_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("memberships_pkey")),
        sa.UniqueConstraint("invite_code_digest", name=op.f("memberships_invite_code_digest_key")),
        sa.UniqueConstraint("stable_id", "email", name=op.f("memberships_stable_id_email_key")),
    )
    op.create_index(
        op.f("memberships_stable_id_user_id_idx"),
        "memberships",
        ["stable_id", "user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(op.f("memberships_user_id_idx"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "sensor_sets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("stable_id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["stable_id"],
            ["stables.id"],
            name=op.f("sensor_sets_stable_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("sensor_sets_pkey")),
    )
    op.create_index(
        op.f("sensor_sets_stable_id_revision_idx"),
        "sensor_sets",
        ["stable_id", "revision"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column("stable_id", sa.Text(), nullable=False),
        sa.Column("collection", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("horse_id", sa.Text(), nullable=True),
        sa.Column("rider_id", sa.Text(), nullable=True),
        sa.Column("replacement_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["stable_id"],
            ["stables.id"],
            name=op.f("tombstones_stable_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("stable_id", "collection", "id", name=op.f("tombstones_pkey")),
    )
    op.create_index(
        op.f("tombstones_stable_id_revision_idx"),
        "tombstones",
        ["stable_id", "revision"],
        unique=False,
    )
    op.create_table(
        "tracks",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("stable_id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("surface", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column(
            "outline", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "finish_line", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["stable_id"], ["stables.id"], name=op.f("tracks_stable_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("tracks_pkey")),
    )
    op.create_index(
        op.f("tracks_stable_id_revision_idx"), "tracks", ["stable_id", "revision"], unique=False
    )
    op.create_table(
        "horse_assignments",
        sa.Column("membership_id", sa.Text(), nullable=False),
        sa.Column("horse_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["horse_id"],
            ["horses.id"],
            name=op.f("horse_assignments_horse_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("horse_assignments_membership_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("membership_id", "horse_id", name=op.f("horse_assignments_pkey")),
    )
    op.create_index(
        op.f("horse_assignments_horse_id_idx"), "horse_assignments", ["horse_id"], unique=False
    )
    op.create_table(
        "hrv_readings",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("stable_id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("measured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rmssd_ms", sa.Double(), nullable=False),
        sa.Column("mean_hr", sa.Double(), nullable=True),
        sa.Column("horse_id", sa.Text(), nullable=False),
        sa.Column("rider_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["horse_id"], ["horses.id"], name=op.f("hrv_readings_horse_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["rider_id"],
            ["memberships.id"],
            name=op.f("hrv_readings_rider_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["stable_id"],
            ["stables.id"],
            name=op.f("hrv_readings_stable_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("hrv_readings_pkey")),
        sa.UniqueConstraint("horse_id", "date", name=op.f("hrv_readings_horse_id_date_key")),
    )
    op.create_index(op.f("hrv_readings_horse_id_idx"), "hrv_readings", ["horse_id"], unique=False)
    op.create_index(op.f("hrv_readings_rider_id_idx"), "hrv_readings", ["rider_id"], unique=False)
    op.create_index(
        op.f("hrv_readings_stable_id_revision_id_idx"),
        "hrv_readings",
        ["stable_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "sensors",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("stable_id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("serial_number", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column("limb", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("last_battery", sa.Integer(), nullable=True),
        sa.Column("sensor_set_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["sensor_set_id"],
            ["sensor_sets.id"],
            name=op.f("sensors_sensor_set_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["stable_id"], ["stables.id"], name=op.f("sensors_stable_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("sensors_pkey")),
        sa.UniqueConstraint(
            "stable_id", "serial_number", name=op.f("sensors_stable_id_serial_number_key")
        ),
    )
    op.create_index(op.f("sensors_sensor_set_id_idx"), "sensors", ["sensor_set_id"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("stable_id", sa.Text(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("rider_name", sa.Text(), nullable=True),
        sa.Column("track_id", sa.Text(), nullable=True),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("entry_method", sa.Text(), nullable=False),
        sa.Column("work_type", sa.Text(), nullable=False),
        sa.Column("track_condition", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=False),
        sa.Column(
            "trim", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("gap_intensity", sa.SmallInteger(), nullable=True),
        sa.Column(
            "metrics", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "weather", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("weather_status", sa.Text(), nullable=False),
        sa.Column("weather_lat", sa.Double(), nullable=True),
        sa.Column("weather_lon", sa.Double(), nullable=True),
        sa.Column("horse_id", sa.Text(), nullable=False),
        sa.Column("rider_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["horse_id"], ["horses.id"], name=op.f("sessions_horse_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["rider_id"],
            ["memberships.id"],
            name=op.f("sessions_rider_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["stable_id"], ["stables.id"], name=op.f("sessions_stable_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["track_id"], ["tracks.id"], name=op.f("sessions_track_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("sessions_pkey")),
    )
    op.create_index(op.f("sessions_horse_id_idx"), "sessions", ["horse_id"], unique=False)
    op.create_index(op.f("sessions_rider_id_idx"), "sessions", ["rider_id"], unique=False)
    op.create_index(
        op.f("sessions_stable_id_revision_id_idx"),
        "sessions",
        ["stable_id", "revision", "id"],
        unique=False,
    )
    op.create_index(op.f("sessions_track_id_idx"), "sessions", ["track_id"], unique=False)
    op.create_table(
        "session_recordings",
        sa.Column("session_id", sa.Text(), nullable=False),
        sa.Column(
            "breakdown", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("dropouts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("stop_time_ms", sa.Integer(), nullable=False),
        sa.Column("format_version", sa.SmallInteger(), nullable=False),
        sa.Column("compressed_columns", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("session_recordings_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("session_recordings_pkey")),
    )


def downgrade() -> None:
    op.drop_table("session_recordings")
    op.drop_index(op.f("sessions_track_id_idx"), table_name="sessions")
    op.drop_index(op.f("sessions_stable_id_revision_id_idx"), table_name="sessions")
    op.drop_index(op.f("sessions_rider_id_idx"), table_name="sessions")
    op.drop_index(op.f("sessions_horse_id_idx"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("sensors_sensor_set_id_idx"), table_name="sensors")
    op.drop_table("sensors")
    op.drop_index(op.f("hrv_readings_stable_id_revision_id_idx"), table_name="hrv_readings")
    op.drop_index(op.f("hrv_readings_rider_id_idx"), table_name="hrv_readings")
    op.drop_index(op.f("hrv_readings_horse_id_idx"), table_name="hrv_readings")
    op.drop_table("hrv_readings")
    op.drop_index(op.f("horse_assignments_horse_id_idx"), table_name="horse_assignments")
    op.drop_table("horse_assignments")
    op.drop_index(op.f("tracks_stable_id_revision_idx"), table_name="tracks")
    op.drop_table("tracks")
    op.drop_index(op.f("tombstones_stable_id_revision_idx"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_index(op.f("sensor_sets_stable_id_revision_idx"), table_name="sensor_sets")
    op.drop_table("sensor_sets")
    op.drop_index(op.f("memberships_user_id_idx"), table_name="memberships")
    op.drop_index(
        op.f("memberships_stable_id_user_id_idx"),
        table_name="memberships",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_table("memberships")
    op.drop_table("horses")
    op.drop_index(op.f("stables_trainer_id_idx"), table_name="stables")
    op.drop_table("stables")
    op.drop_index(op.f("auth_tokens_user_id_idx"), table_name="auth_tokens")
    op.drop_table("auth_tokens")
    op.drop_table("users")
    op.drop_index(op.f("rate_limit_counters_expires_at_idx"), table_name="rate_limit_counters")
    op.drop_table("rate_limit_counters")
    op.drop_index(op.f("jobs_due_at_idx"), table_name="jobs")
    op.drop_table("jobs")

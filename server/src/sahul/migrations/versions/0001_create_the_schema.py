"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from sahul.core.models import Cube

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS cube")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "notification_deliveries",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("notification_id", name=op.f("pk_notification_deliveries")),
    )
    op.create_index(
        op.f("ix_notification_deliveries_due_at"),
        "notification_deliveries",
        ["due_at"],
        unique=False,
    )
    op.create_table(
        "otp_challenges",
        sa.Column("phone_digest", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "send_times",
            postgresql.ARRAY(sa.DateTime(timezone=True)),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("wrong_try_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("phone_digest", name=op.f("pk_otp_challenges")),
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("action", "subject", name=op.f("pk_rate_limit_windows")),
    )
    op.create_table(
        "receipt_counters",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("date", name=op.f("pk_receipt_counters")),
    )
    op.create_table(
        "reference_rates",
        sa.Column(
            "skill",
            sa.Enum(
                "helper",
                "karigar",
                "foreman",
                "supervisor",
                name="skill",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("rate_per_day", sa.Integer(), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.PrimaryKeyConstraint("skill", name=op.f("pk_reference_rates")),
    )
    op.create_table(
        "task_runs",
        sa.Column("task", sa.Text(), nullable=False),
        sa.Column("period", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("task", "period", name=op.f("pk_task_runs")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("worker", "seeker", "agent", name="role", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("org_name", sa.Text(), nullable=True),
        sa.Column(
            "display_name",
            sa.Text(),
            sa.Computed("coalesce(org_name, name)", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "language",
            sa.Enum(
                "en",
                "hi",
                "mr",
                "bn",
                "ta",
                "te",
                "kn",
                "gu",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pin_code", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column(
            "push_platform",
            sa.Enum("android", "ios", name="pushplatform", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "muted_categories", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
        sa.UniqueConstraint("push_token", name=op.f("uq_users_push_token")),
    )
    op.create_table(
        "availability_updates",
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("seeker_id", sa.Uuid(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["seeker_id"], ["users.id"], name=op.f("fk_availability_updates_seeker_id")
        ),
        sa.ForeignKeyConstraint(
            ["worker_id"], ["users.id"], name=op.f("fk_availability_updates_worker_id")
        ),
        sa.PrimaryKeyConstraint("worker_id", "seeker_id", name=op.f("pk_availability_updates")),
    )
    op.create_index(
        op.f("ix_availability_updates_seeker_id_changed_at"),
        "availability_updates",
        ["seeker_id", "changed_at"],
        unique=False,
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_table(
        "follows",
        sa.Column("seeker_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["seeker_id"], ["users.id"], name=op.f("fk_follows_seeker_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_follows_worker_id")),
        sa.PrimaryKeyConstraint("seeker_id", "worker_id", name=op.f("pk_follows")),
    )
    op.create_index(op.f("ix_follows_worker_id"), "follows", ["worker_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "jobs",
                "work",
                "payments",
                "chat",
                "rewards",
                "support",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("link", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        "ix_notifications_chat",
        "notifications",
        ["user_id", "link"],
        unique=False,
        postgresql_where=sa.text("category = 'chat'"),
    )
    op.create_index(
        op.f("ix_notifications_created_at"),
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_using="brin",
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "rating_tallies",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_rating_tallies_user_id")),
        sa.PrimaryKeyConstraint("user_id", "stars", name=op.f("pk_rating_tallies")),
    )
    op.create_table(
        "seeker_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("seeker_rating", sa.Double(), server_default="0", nullable=False),
        sa.Column("rating_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("on_time_booking_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("late_booking_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("on_time_percent", sa.Integer(), nullable=True),
        sa.Column(
            "pays_on_time",
            sa.Boolean(),
            sa.Computed("coalesce(on_time_percent >= 90, false)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_seeker_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_seeker_profiles")),
    )
    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("seeker_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("pin_code", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("is_position_confirmed", sa.Boolean(), nullable=False),
        sa.Column("progress_pct", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("progress_pct BETWEEN 0 AND 100", name=op.f("ck_sites_progress_pct")),
        sa.ForeignKeyConstraint(["seeker_id"], ["users.id"], name=op.f("fk_sites_seeker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sites")),
    )
    op.create_index(
        op.f("ix_sites_seeker_id_created_at_id"),
        "sites",
        ["seeker_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "worker_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "skill",
            sa.Enum(
                "helper",
                "karigar",
                "foreman",
                "supervisor",
                name="skill",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("experience_years", sa.Integer(), nullable=False),
        sa.Column("daily_rate", sa.Integer(), nullable=False),
        sa.Column("pin_code", sa.Text(), nullable=True),
        sa.Column("upi_id", sa.Text(), nullable=True),
        sa.Column(
            "verification",
            sa.Enum(
                "pending", "verified", "rejected", name="verification", native_enum=False, length=32
            ),
            server_default="pending",
            nullable=False,
        ),
        sa.Column(
            "rejection_reason",
            sa.Enum(
                "unreadable",
                "wrong_document",
                "name_mismatch",
                "unmasked_aadhaar",
                name="rejectionreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("id_photo_path", sa.Text(), nullable=True),
        sa.Column("id_submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("m_rating", sa.Double(), server_default="0", nullable=False),
        sa.Column("rating_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "level",
            sa.Enum(
                "worker", "supervisor", "manager", "ceo", name="level", native_enum=False, length=32
            ),
            server_default="worker",
            nullable=False,
        ),
        sa.Column("completed_days", sa.Integer(), server_default="0", nullable=False),
        sa.Column("available", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("availability_changed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_priority", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("priority_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_worker_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_worker_profiles")),
    )
    op.create_index(
        "ix_worker_profiles_priority",
        "worker_profiles",
        ["priority_until"],
        unique=False,
        postgresql_where=sa.text("is_priority"),
    )
    op.create_index(
        "ix_worker_profiles_search",
        "worker_profiles",
        ["skill", "pin_code", "is_priority", "m_rating", "user_id"],
        unique=False,
        postgresql_include=["available", "verification"],
    )
    op.create_index(
        "ix_worker_profiles_verification_queue",
        "worker_profiles",
        ["id_submitted_at"],
        unique=False,
        postgresql_where=sa.text("verification = 'pending' AND id_submitted_at IS NOT NULL"),
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("seeker_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "helper",
                "karigar",
                "foreman",
                "supervisor",
                name="skill",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "duration_type",
            sa.Enum(
                "daily", "weekly", "project", name="durationtype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("slots", sa.Integer(), nullable=False),
        sa.Column("booked_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("rate_per_day", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "filled",
                "closed",
                "cancelled",
                name="jobstatus",
                native_enum=False,
                length=32,
            ),
            server_default="open",
            nullable=False,
        ),
        sa.Column("terms_version", sa.Integer(), server_default="1", nullable=False),
        sa.Column("is_alert_pending", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("featured", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("featured_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "position",
            Cube(),
            sa.Computed(
                "cube(ARRAY[6371000 * cos(radians(lat)) * cos(radians(lng)), 6371000 * cos(radians(lat)) * sin(radians(lng)), 6371000 * sin(radians(lat))])",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("booked_count BETWEEN 0 AND slots", name=op.f("ck_jobs_not_overbooked")),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_jobs_date_order")),
        sa.ForeignKeyConstraint(["seeker_id"], ["users.id"], name=op.f("fk_jobs_seeker_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_jobs_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(
        "ix_jobs_alert_pending",
        "jobs",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("is_alert_pending"),
    )
    op.create_index(
        "ix_jobs_booked",
        "jobs",
        ["position", "end_date"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("booked_count > 0"),
    )
    op.create_index(
        "ix_jobs_featured_until",
        "jobs",
        ["featured_until"],
        unique=False,
        postgresql_where=sa.text("featured"),
    )
    op.create_index(
        "ix_jobs_feed_featured",
        "jobs",
        ["position"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("status = 'open' AND featured"),
    )
    op.create_index(
        "ix_jobs_feed_regular",
        "jobs",
        ["position"],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("status = 'open' AND NOT featured"),
    )
    op.create_index(
        "ix_jobs_live",
        "jobs",
        ["end_date"],
        unique=False,
        postgresql_where=sa.text("status IN ('open', 'filled')"),
    )
    op.create_index(
        op.f("ix_jobs_seeker_id_created_at_id"),
        "jobs",
        ["seeker_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_jobs_seeker_id_status_created_at_id"),
        "jobs",
        ["seeker_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_jobs_site_id"), "jobs", ["site_id"], unique=False)
    op.create_table(
        "progress_updates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("pct", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("pct BETWEEN 0 AND 100", name=op.f("ck_progress_updates_pct")),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_progress_updates_site_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_progress_updates")),
    )
    op.create_index(
        op.f("ix_progress_updates_site_id_sequence_number"),
        "progress_updates",
        ["site_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_teams_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
    )
    op.create_index(op.f("ix_teams_site_id"), "teams", ["site_id"], unique=False)
    op.create_table(
        "applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("apply", "prebook", name="applicationkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "rejected",
                "withdrawn",
                name="applicationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_applications_job_id")),
        sa.ForeignKeyConstraint(
            ["worker_id"], ["users.id"], name=op.f("fk_applications_worker_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_applications")),
    )
    op.create_index(
        op.f("ix_applications_job_id_status"), "applications", ["job_id", "status"], unique=False
    )
    op.create_index(
        op.f("ix_applications_worker_id_created_at_id"),
        "applications",
        ["worker_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_applications_pending",
        "applications",
        ["worker_id", "job_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "invitations",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_invitations_job_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_invitations_worker_id")),
        sa.PrimaryKeyConstraint("job_id", "worker_id", name=op.f("pk_invitations")),
    )
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "product",
            sa.Enum(
                "priority_listing", "featured_job", name="product", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "paid", name="purchasestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["target_id"], ["jobs.id"], name=op.f("fk_purchases_target_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_purchases_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
        sa.UniqueConstraint("transaction_id", name=op.f("uq_purchases_transaction_id")),
    )
    op.create_index(
        op.f("ix_purchases_user_id_sequence_number"),
        "purchases",
        ["user_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("seeker_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_threads_job_id")),
        sa.ForeignKeyConstraint(["seeker_id"], ["users.id"], name=op.f("fk_threads_seeker_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_threads_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint("job_id", "worker_id", name=op.f("uq_threads_job_id_worker_id")),
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("seeker_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("is_team_lead", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "upcoming",
                "active",
                "completed",
                "cancelled",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum(
                "helper",
                "karigar",
                "foreman",
                "supervisor",
                name="skill",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("rate_per_day", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("present_days", sa.Integer(), server_default="0", nullable=False),
        sa.Column("half_days", sa.Integer(), server_default="0", nullable=False),
        sa.Column("paid_amount", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column("pending_amount", sa.BigInteger(), server_default="0", nullable=False),
        sa.Column(
            "earned_amount",
            sa.BigInteger(),
            sa.Computed(
                "rate_per_day::bigint * (2 * present_days + half_days) / 2", persisted=True
            ),
            nullable=False,
        ),
        sa.Column(
            "amount_due",
            sa.BigInteger(),
            sa.Computed(
                "greatest(rate_per_day::bigint * (2 * present_days + half_days) / 2 - paid_amount, 0)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "is_due",
            sa.Boolean(),
            sa.Computed(
                "rate_per_day::bigint * (2 * present_days + half_days) / 2 > paid_amount",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "advance_amount",
            sa.BigInteger(),
            sa.Computed(
                "greatest(paid_amount - rate_per_day::bigint * (2 * present_days + half_days) / 2, 0)",
                persisted=True,
            ),
            nullable=False,
        ),
        postgresql.ExcludeConstraint(
            (sa.column("worker_id"), "="),
            (sa.text("daterange(start_date, end_date, '[]')"), "&&"),
            where=sa.text("status <> 'cancelled'"),
            using="gist",
            name="ex_bookings_no_overlap",
        ),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_bookings_date_order")),
        sa.ForeignKeyConstraint(
            ["application_id"], ["applications.id"], name=op.f("fk_bookings_application_id")
        ),
        sa.ForeignKeyConstraint(["job_id"], ["jobs.id"], name=op.f("fk_bookings_job_id")),
        sa.ForeignKeyConstraint(["seeker_id"], ["users.id"], name=op.f("fk_bookings_seeker_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_bookings_site_id")),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_bookings_team_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_bookings_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint("application_id", name=op.f("uq_bookings_application_id")),
    )
    op.create_index(
        "ix_bookings_due",
        "bookings",
        ["seeker_id", "end_date"],
        unique=False,
        postgresql_where=sa.text("is_due"),
    )
    op.create_index(op.f("ix_bookings_job_id"), "bookings", ["job_id"], unique=False)
    op.create_index(
        op.f("ix_bookings_seeker_id_end_date"), "bookings", ["seeker_id", "end_date"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_seeker_id_start_date_id"),
        "bookings",
        ["seeker_id", "start_date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_site_id_end_date"), "bookings", ["site_id", "end_date"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_status_end_date"), "bookings", ["status", "end_date"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_status_start_date"), "bookings", ["status", "start_date"], unique=False
    )
    op.create_index(op.f("ix_bookings_team_id"), "bookings", ["team_id"], unique=False)
    op.create_index(
        op.f("ix_bookings_worker_id_start_date_id"),
        "bookings",
        ["worker_id", "start_date", "id"],
        unique=False,
    )
    op.create_table(
        "chat_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("is_sent", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_chat_photos_thread_id")
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_chat_photos_uploader_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_photos")),
    )
    op.create_index(
        "ix_chat_photos_unsent",
        "chat_photos",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_sent"),
    )
    op.create_index(
        op.f("ix_chat_photos_uploader_id"), "chat_photos", ["uploader_id"], unique=False
    )
    op.create_table(
        "chat_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "abuse", "fraud", "spam", "other", name="reportreason", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_by_id", sa.Uuid(), nullable=True),
        sa.Column("resolution", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["reported_id"], ["users.id"], name=op.f("fk_chat_reports_reported_id")
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_chat_reports_reporter_id")
        ),
        sa.ForeignKeyConstraint(
            ["resolved_by_id"], ["users.id"], name=op.f("fk_chat_reports_resolved_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_chat_reports_thread_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_reports")),
    )
    op.create_index(
        "ix_chat_reports_open",
        "chat_reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        op.f("ix_chat_reports_reporter_id"), "chat_reports", ["reporter_id"], unique=False
    )
    op.create_table(
        "thread_members",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("peer_id", sa.Uuid(), nullable=False),
        sa.Column("unread_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["peer_id"], ["users.id"], name=op.f("fk_thread_members_peer_id")),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_thread_members_thread_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_thread_members_user_id")),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_thread_members")),
    )
    op.create_index(
        "ix_thread_members_unread",
        "thread_members",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_index(
        op.f("ix_thread_members_user_id_last_message_at_thread_id"),
        "thread_members",
        ["user_id", "last_message_at", "thread_id"],
        unique=False,
    )
    op.create_table(
        "attendance",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "mark",
            sa.Enum("present", "half", "absent", name="mark", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("marked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("device_marked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_in_lat", sa.Double(), nullable=True),
        sa.Column("check_in_lng", sa.Double(), nullable=True),
        sa.Column("check_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("check_in_distance_meters", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_attendance_booking_id")
        ),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_attendance_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendance")),
        sa.UniqueConstraint("booking_id", "date", name=op.f("uq_attendance_booking_id_date")),
    )
    op.create_index(
        op.f("ix_attendance_site_id_date"), "attendance", ["site_id", "date"], unique=False
    )
    op.create_table(
        "attendance_changes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "previous_mark",
            sa.Enum("present", "half", "absent", name="mark", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "mark",
            sa.Enum("present", "half", "absent", name="mark", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum(
                "check_in", "seeker", "agent", name="changesource", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("marked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_marked_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_attendance_changes_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_attendance_changes_booking_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendance_changes")),
    )
    op.create_index(
        op.f("ix_attendance_changes_booking_id_date"),
        "attendance_changes",
        ["booking_id", "date"],
        unique=False,
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["chat_photos.id"], name=op.f("fk_messages_photo_id")
        ),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("thread_id", "sequence", name=op.f("uq_messages_thread_id_sequence")),
    )
    op.create_index(
        op.f("ix_messages_photo_id"),
        "messages",
        ["photo_id"],
        unique=False,
        postgresql_where=sa.text("photo_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_messages_sender_id"), "messages", ["sender_id"], unique=False)
    op.create_index(
        "ix_messages_unread",
        "messages",
        ["thread_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column("seeker_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("pay_run_id", sa.Uuid(), nullable=True),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("app", "upi", "cash", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "created",
                "pending",
                "paid",
                "failed",
                "refunded",
                name="paymentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "declined",
                "cancelled",
                "denied",
                "corrected",
                name="failurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("checkout_url", sa.Text(), nullable=True),
        sa.Column("receipt_no", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("follow_up_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payments_positive_amount")),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_payments_booking_id")
        ),
        sa.ForeignKeyConstraint(["seeker_id"], ["users.id"], name=op.f("fk_payments_seeker_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_payments_site_id")),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_payments_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint("provider_ref", name=op.f("uq_payments_provider_ref")),
        sa.UniqueConstraint("receipt_no", name=op.f("uq_payments_receipt_no")),
    )
    op.create_index(op.f("ix_payments_booking_id"), "payments", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_payments_follow_up_at"),
        "payments",
        ["follow_up_at"],
        unique=False,
        postgresql_where=sa.text("follow_up_at IS NOT NULL"),
    )
    op.create_index(
        "ix_payments_one_pending_checkout",
        "payments",
        ["booking_id"],
        unique=True,
        postgresql_where=sa.text("method = 'app' AND status = 'pending'"),
    )
    op.create_index(op.f("ix_payments_pay_run_id"), "payments", ["pay_run_id"], unique=False)
    op.create_index(
        op.f("ix_payments_seeker_id_created_at_id"),
        "payments",
        ["seeker_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_payments_seeker_pending",
        "payments",
        ["seeker_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_payments_site_id_created_at_id"),
        "payments",
        ["site_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_worker_id_created_at_id"),
        "payments",
        ["worker_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "ratings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("from_user_id", sa.Uuid(), nullable=False),
        sa.Column("to_user_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_stars")),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_ratings_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["from_user_id"], ["users.id"], name=op.f("fk_ratings_from_user_id")
        ),
        sa.ForeignKeyConstraint(["to_user_id"], ["users.id"], name=op.f("fk_ratings_to_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ratings")),
        sa.UniqueConstraint(
            "booking_id", "from_user_id", name=op.f("uq_ratings_booking_id_from_user_id")
        ),
    )
    op.create_index(op.f("ix_ratings_from_user_id"), "ratings", ["from_user_id"], unique=False)
    op.create_index(
        op.f("ix_ratings_to_user_id_created_at_id"),
        "ratings",
        ["to_user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "reassignments",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("effective_date", sa.Date(), nullable=False),
        sa.Column("from_site_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_reassignments_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["from_site_id"], ["sites.id"], name=op.f("fk_reassignments_from_site_id")
        ),
        sa.PrimaryKeyConstraint("booking_id", "effective_date", name=op.f("pk_reassignments")),
    )
    op.create_index(
        op.f("ix_reassignments_from_site_id_effective_date"),
        "reassignments",
        ["from_site_id", "effective_date"],
        unique=False,
    )
    op.create_table(
        "rewards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("worker_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("cashback", "bonus", "payout", name="rewardtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=True),
        sa.Column("wage_amount", sa.BigInteger(), nullable=True),
        sa.Column("milestone_days", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount <> 0", name=op.f("ck_rewards_nonzero_amount")),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_rewards_booking_id")
        ),
        sa.ForeignKeyConstraint(["worker_id"], ["users.id"], name=op.f("fk_rewards_worker_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rewards")),
        sa.UniqueConstraint("booking_id", "revision", name=op.f("uq_rewards_booking_id_revision")),
        sa.UniqueConstraint(
            "worker_id", "milestone_days", name=op.f("uq_rewards_worker_id_milestone_days")
        ),
    )
    op.create_index(
        op.f("ix_rewards_worker_id_sequence_number"),
        "rewards",
        ["worker_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "wage_punctuality",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("is_on_time", sa.Boolean(), nullable=True),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_wage_punctuality_booking_id")
        ),
        sa.PrimaryKeyConstraint("booking_id", name=op.f("pk_wage_punctuality")),
    )
    op.create_table(
        "receipts",
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column("public_token", sa.Text(), nullable=False),
        sa.Column("site_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "helper",
                "karigar",
                "foreman",
                "supervisor",
                name="skill",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("rate_per_day", sa.Integer(), nullable=False),
        sa.Column("present_days", sa.Integer(), nullable=False),
        sa.Column("half_days", sa.Integer(), nullable=False),
        sa.Column("amount_due", sa.BigInteger(), nullable=False),
        sa.Column("advance_amount", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_receipts_payment_id")
        ),
        sa.PrimaryKeyConstraint("payment_id", name=op.f("pk_receipts")),
        sa.UniqueConstraint("public_token", name=op.f("uq_receipts_public_token")),
    )
    op.create_table(
        "tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "question", "dispute", "redeem", name="ticketkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "open", "answered", "closed", name="ticketstatus", native_enum=False, length=32
            ),
            server_default="open",
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "attendance_wrong",
                "payment_wrong",
                "booking_wrong",
                "cash_not_received",
                "cash_unconfirmed",
                "seeker_deleted",
                name="disputereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_automatic", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(kind = 'dispute') = (booking_id IS NOT NULL)", name=op.f("ck_tickets_dispute_booking")
        ),
        sa.ForeignKeyConstraint(
            ["booking_id"], ["bookings.id"], name=op.f("fk_tickets_booking_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_tickets_payment_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_tickets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
    )
    op.create_index(op.f("ix_tickets_booking_id"), "tickets", ["booking_id"], unique=False)
    op.create_index(
        op.f("ix_tickets_kind_status_updated_at_id"),
        "tickets",
        ["kind", "status", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_mail_due_at"),
        "tickets",
        ["mail_due_at"],
        unique=False,
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tickets_user_id_updated_at_id"),
        "tickets",
        ["user_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_tickets_automatic_dispute",
        "tickets",
        ["booking_id", "user_id", "reason", "payment_id", "date"],
        unique=True,
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("is_automatic"),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "signed_in",
                "id_photo_viewed",
                "id_approved",
                "id_rejected",
                "ticket_answered",
                "ticket_closed",
                "chat_viewed",
                "attendance_corrected",
                "payment_corrected",
                "payout_recorded",
                "payout_refused",
                "report_resolved",
                "user_looked_up",
                "user_suspended",
                "suspension_lifted",
                "wage_rate_updated",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("ticket_id", sa.Uuid(), nullable=True),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["users.id"], name=op.f("fk_audit_entries_agent_id")),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_audit_entries_ticket_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_audit_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_action_id"), "audit_entries", ["action", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_ticket_id"), "audit_entries", ["ticket_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_user_id_id"), "audit_entries", ["user_id", "id"], unique=False
    )
    op.create_table(
        "ticket_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("is_from_agent", sa.Boolean(), nullable=False),
        sa.Column("body", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_ticket_messages_sender_id")
        ),
        sa.ForeignKeyConstraint(
            ["ticket_id"], ["tickets.id"], name=op.f("fk_ticket_messages_ticket_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ticket_messages")),
    )
    op.create_index(
        op.f("ix_ticket_messages_ticket_id_sequence"),
        "ticket_messages",
        ["ticket_id", "sequence"],
        unique=False,
    )

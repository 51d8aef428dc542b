"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("week_start", sa.SmallInteger(), nullable=False),
        sa.Column("working_days", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("holidays", postgresql.ARRAY(sa.Date()), nullable=False),
        sa.Column("country", sa.String(length=2), nullable=True),
        sa.Column("currency", sa.String(length=3), nullable=True),
        sa.Column("weekly_overtime_min", sa.Integer(), nullable=True),
        sa.Column("locked_through", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("week_start BETWEEN 1 AND 7", name=op.f("ck_organisations_week_start")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "streets",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("locality", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("country", sa.String(length=2), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_streets")),
        sa.UniqueConstraint(
            "name", "locality", "postcode", name=op.f("uq_streets_name_locality_postcode")
        ),
    )
    op.create_index(
        "ix_streets_prefix",
        "streets",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_streets_similarity",
        "streets",
        ["search_text"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={"search_text": "gist_trgm_ops(siglen=64)"},
    )
    op.create_table(
        "towns",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("country", sa.String(length=2), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("all_search_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_towns")),
    )
    op.create_index(
        op.f("ix_towns_all_search_names"),
        "towns",
        ["all_search_names"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        "ix_towns_prefix",
        "towns",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_towns_similarity",
        "towns",
        ["search_name"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={"search_name": "gist_trgm_ops"},
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "ar", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purge_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_purge_at"), "users", ["purge_at"], unique=False)
    op.create_table(
        "addresses",
        sa.Column("street_id", sa.Integer(), nullable=False),
        sa.Column("base_number", sa.Text(), nullable=False),
        sa.Column("house_number", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["street_id"], ["streets.id"], name=op.f("fk_addresses_street_id")),
        sa.PrimaryKeyConstraint(
            "street_id", "base_number", "house_number", name=op.f("pk_addresses")
        ),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_auth_sessions_token_hash")),
    )
    op.create_index(
        op.f("ix_auth_sessions_last_seen_at"), "auth_sessions", ["last_seen_at"], unique=False
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("employee_number", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("worker", "manager", "admin", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "invited", "active", "removed", name="memberstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("share_live_location", sa.Boolean(), nullable=False),
        sa.Column("notify_decisions", sa.Boolean(), nullable=False),
        sa.Column("notify_reminders", sa.Boolean(), nullable=False),
        sa.Column("notify_new_requests", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_members_organisation_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_members_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
    )
    op.create_index(
        op.f("ix_members_organisation_id_name_id"),
        "members",
        ["organisation_id", "name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_members_organisation_id_role"),
        "members",
        ["organisation_id", "role"],
        unique=False,
    )
    op.create_index(op.f("ix_members_user_id"), "members", ["user_id"], unique=False)
    op.create_index(
        "uq_members_active_user",
        "members",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "uq_members_email",
        "members",
        ["email", "organisation_id"],
        unique=True,
        postgresql_where=sa.text("members.email <> ''"),
    )
    op.create_table(
        "passkey_challenges",
        sa.Column("challenge", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_passkey_challenges_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("challenge", name=op.f("pk_passkey_challenges")),
    )
    op.create_index(
        op.f("ix_passkey_challenges_expires_at"), "passkey_challenges", ["expires_at"], unique=False
    )
    op.create_table(
        "passkeys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("credential_id", sa.LargeBinary(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_passkeys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_passkeys")),
        sa.UniqueConstraint("credential_id", name=op.f("uq_passkeys_credential_id")),
    )
    op.create_index(op.f("ix_passkeys_user_id"), "passkeys", ["user_id"], unique=False)
    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("wifi_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("network_ips", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("radius_m BETWEEN 25 AND 2000", name=op.f("ck_sites_radius_m")),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_sites_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sites")),
    )
    op.create_index(
        op.f("ix_sites_organisation_id_name_id"),
        "sites",
        ["organisation_id", "name", "id"],
        unique=False,
    )
    op.create_table(
        "device_tokens",
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("auth_session_id", name=op.f("pk_device_tokens")),
    )
    op.create_index(op.f("ix_device_tokens_token"), "device_tokens", ["token"], unique=False)
    op.create_table(
        "files",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cleanup_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_files_member_id")),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_files_organisation_id")
        ),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_files")),
    )
    op.create_index(op.f("ix_files_cleanup_at"), "files", ["cleanup_at"], unique=False)
    op.create_index(
        op.f("ix_files_member_id_created_at"), "files", ["member_id", "created_at"], unique=False
    )
    op.create_table(
        "invitation_mails",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "ar", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_invitation_mails_member_id")
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_invitation_mails")),
    )
    op.create_index(
        op.f("ix_invitation_mails_due_at"), "invitation_mails", ["due_at"], unique=False
    )
    op.create_table(
        "live_positions",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_live_positions_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisations.id"],
            name=op.f("fk_live_positions_organisation_id"),
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_live_positions")),
    )
    op.create_index(
        op.f("ix_live_positions_organisation_id"),
        "live_positions",
        ["organisation_id"],
        unique=False,
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "long_shift",
                "auto_closed",
                "punch_accepted",
                "punch_rejected",
                "shift_corrected",
                "shift_added",
                "shift_voided",
                "request_submitted",
                "request_approved",
                "request_rejected",
                "account_deleted",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "subject_type",
            sa.Enum(
                "shift",
                "offsite",
                "leave",
                "expense",
                "correction",
                "member",
                name="subjecttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("subject_date", sa.Date(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("muted", sa.Boolean(), nullable=False),
        sa.Column("push_retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["members.id"], name=op.f("fk_notifications_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_notifications_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_member_id_created_at_id"),
        "notifications",
        ["member_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_push_retry_at"),
        "notifications",
        ["push_retry_at"],
        unique=False,
        postgresql_where=sa.text("push_retry_at IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["member_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "period_lock_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("previous_locked_through", sa.Date(), nullable=True),
        sa.Column("locked_through", sa.Date(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["members.id"], name=op.f("fk_period_lock_changes_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisations.id"],
            name=op.f("fk_period_lock_changes_organisation_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_period_lock_changes")),
    )
    op.create_index(
        op.f("ix_period_lock_changes_author_id"), "period_lock_changes", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_period_lock_changes_organisation_id_created_at_id"),
        "period_lock_changes",
        ["organisation_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "offsite",
                "leave",
                "expense",
                "correction",
                name="requestkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("local_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "withdrawn",
                name="approvalstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("review_comment", sa.Text(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_requests_member_id")),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_requests_organisation_id")
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["members.id"], name=op.f("fk_requests_reviewer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_requests")),
        sa.UniqueConstraint(
            "member_id", "kind", "local_id", name=op.f("uq_requests_member_id_kind_local_id")
        ),
    )
    op.create_index(
        op.f("ix_requests_member_id_kind_created_at"),
        "requests",
        ["member_id", "kind", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_requests_organisation_id_kind_status"),
        "requests",
        ["organisation_id", "kind", "status"],
        unique=False,
    )
    op.create_index(
        "ix_requests_pending",
        "requests",
        ["organisation_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("open", "on_break", "closed", name="shiftstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_break_min", sa.Integer(), nullable=False),
        sa.Column("unpaid_break_min", sa.Integer(), nullable=False),
        sa.Column("net_min", sa.Integer(), nullable=True),
        sa.Column(
            "review_status",
            sa.Enum(
                "verified",
                "unreviewed",
                "accepted",
                "rejected",
                name="shiftreviewstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("auto_closed", sa.Boolean(), nullable=False),
        sa.Column("corrected", sa.Boolean(), nullable=False),
        sa.Column("voided", sa.Boolean(), nullable=False),
        sa.Column("offsite_request_id", sa.Uuid(), nullable=True),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(state = 'closed') = (end_at IS NOT NULL)", name=op.f("ck_shifts_closed_has_end_at")
        ),
        sa.CheckConstraint("end_at >= start_at", name=op.f("ck_shifts_end_after_start")),
        sa.CheckConstraint("net_min >= 0", name=op.f("ck_shifts_net_min")),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_shifts_member_id")),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_shifts_organisation_id")
        ),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_shifts_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
    )
    op.create_index(
        op.f("ix_shifts_member_id_date_start_at"),
        "shifts",
        ["member_id", "date", "start_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_shifts_member_id_end_at"),
        "shifts",
        ["member_id", "end_at"],
        unique=False,
        postgresql_where=sa.text("corrected AND NOT voided"),
    )
    op.create_index(
        "ix_shifts_open_start_at",
        "shifts",
        ["start_at"],
        unique=False,
        postgresql_where=sa.text("state <> 'closed'"),
    )
    op.create_index(
        op.f("ix_shifts_organisation_id_date"), "shifts", ["organisation_id", "date"], unique=False
    )
    op.create_index(
        "uq_shifts_open_member",
        "shifts",
        ["member_id"],
        unique=True,
        postgresql_where=sa.text("state <> 'closed'"),
    )
    op.create_table(
        "site_assignments",
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_site_assignments_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["site_id"], ["sites.id"], name=op.f("fk_site_assignments_site_id")
        ),
        sa.PrimaryKeyConstraint("site_id", "member_id", name=op.f("pk_site_assignments")),
    )
    op.create_index(
        op.f("ix_site_assignments_member_id"), "site_assignments", ["member_id"], unique=False
    )
    op.create_table(
        "corrections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum("edit", "add", "void", name="correctionaction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("shift_id", sa.Uuid(), nullable=True),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_break_min", sa.Integer(), nullable=False),
        sa.Column("unpaid_break_min", sa.Integer(), nullable=False),
        sa.Column("before_start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("before_end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("before_paid_break_min", sa.Integer(), nullable=False),
        sa.Column("before_unpaid_break_min", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(action = 'void') = (start_at IS NULL)", name=op.f("ck_corrections_void_has_no_times")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["members.id"], name=op.f("fk_corrections_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["id"], ["requests.id"], name=op.f("fk_corrections_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_corrections_shift_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_corrections_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_corrections")),
    )
    op.create_index(op.f("ix_corrections_author_id"), "corrections", ["author_id"], unique=False)
    op.create_index(op.f("ix_corrections_shift_id"), "corrections", ["shift_id"], unique=False)
    op.create_table(
        "expenses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("receipt_key", sa.Text(), nullable=False),
        sa.Column("merchant", sa.Text(), nullable=False),
        sa.Column("spent_on", sa.Date(), nullable=False),
        sa.Column("total", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "travel",
                "meals",
                "supplies",
                "other",
                name="expensecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ocr_confidence", sa.Double(), nullable=True),
        sa.CheckConstraint("total > 0 AND total <= 10000", name=op.f("ck_expenses_total")),
        sa.ForeignKeyConstraint(
            ["id"], ["requests.id"], name=op.f("fk_expenses_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["receipt_key"], ["files.key"], name=op.f("fk_expenses_receipt_key")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expenses")),
    )
    op.create_index(op.f("ix_expenses_receipt_key"), "expenses", ["receipt_key"], unique=False)
    op.create_index(op.f("ix_expenses_spent_on"), "expenses", ["spent_on"], unique=False)
    op.create_table(
        "leave_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "annual", "sick", "unpaid", "other", name="leavetype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("days", sa.Double(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("document_key", sa.Text(), nullable=True),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_leave_requests_date_order")),
        sa.ForeignKeyConstraint(
            ["document_key"], ["files.key"], name=op.f("fk_leave_requests_document_key")
        ),
        sa.ForeignKeyConstraint(
            ["id"], ["requests.id"], name=op.f("fk_leave_requests_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leave_requests")),
    )
    op.create_index(
        op.f("ix_leave_requests_document_key"), "leave_requests", ["document_key"], unique=False
    )
    op.create_index(
        op.f("ix_leave_requests_end_date_start_date"),
        "leave_requests",
        ["end_date", "start_date"],
        unique=False,
    )
    op.create_table(
        "offsite_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("from_time", sa.Time(), nullable=False),
        sa.Column("to_time", sa.Time(), nullable=False),
        sa.Column("place", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.CheckConstraint("to_time > from_time", name=op.f("ck_offsite_requests_time_order")),
        sa.ForeignKeyConstraint(
            ["id"], ["requests.id"], name=op.f("fk_offsite_requests_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offsite_requests")),
    )
    op.create_table(
        "punches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("local_id", sa.Uuid(), nullable=True),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "in",
                "out",
                "break_start",
                "break_end",
                name="punchkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("break_paid", sa.Boolean(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("site_id", sa.Uuid(), nullable=False),
        sa.Column("site_lat", sa.Double(), nullable=False),
        sa.Column("site_lon", sa.Double(), nullable=False),
        sa.Column("site_radius_m", sa.Integer(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("gps", "wifi", "system", name="punchmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("distance_m", sa.Integer(), nullable=True),
        sa.Column("is_distance_rounded", sa.Boolean(), nullable=False),
        sa.Column("accuracy_m", sa.Integer(), nullable=True),
        sa.Column("wifi_name", sa.Text(), nullable=True),
        sa.Column("mocked", sa.Boolean(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column(
            "verdict",
            sa.Enum("verified", "flagged", name="verdict", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reasons", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "review_status",
            sa.Enum(
                "none",
                "accepted",
                "rejected",
                name="punchreviewstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("review_comment", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(kind = 'break_start') = (break_paid IS NOT NULL)", name=op.f("ck_punches_break_paid")
        ),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_punches_member_id")),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisations.id"], name=op.f("fk_punches_organisation_id")
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id"], ["members.id"], name=op.f("fk_punches_reviewer_id")
        ),
        sa.ForeignKeyConstraint(["shift_id"], ["shifts.id"], name=op.f("fk_punches_shift_id")),
        sa.ForeignKeyConstraint(["site_id"], ["sites.id"], name=op.f("fk_punches_site_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_punches")),
        sa.UniqueConstraint("member_id", "local_id", name=op.f("uq_punches_member_id_local_id")),
        sa.UniqueConstraint(
            "member_id", "sequence_number", name=op.f("uq_punches_member_id_sequence_number")
        ),
    )
    op.create_index(
        "ix_punches_awaiting_review",
        "punches",
        ["organisation_id", "received_at", "id"],
        unique=False,
        postgresql_where=sa.text("verdict = 'flagged' AND review_status = 'none'"),
    )
    op.create_index(
        op.f("ix_punches_reviewer_id"),
        "punches",
        ["reviewer_id"],
        unique=False,
        postgresql_where=sa.text("reviewer_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_punches_shift_id"), "punches", ["shift_id"], unique=False)
    op.create_table(
        "receipt_readings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("receipt_key", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "done", "failed", name="readingstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("merchant", sa.Text(), nullable=True),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("total", sa.Numeric(), nullable=True),
        sa.Column("currency", sa.String(length=3), nullable=True),
        sa.Column("confidence", sa.Double(), nullable=True),
        sa.Column("unsure_fields", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["receipt_key"],
            ["files.key"],
            name=op.f("fk_receipt_readings_receipt_key"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipt_readings")),
        sa.UniqueConstraint("receipt_key", name=op.f("uq_receipt_readings_receipt_key")),
    )


def downgrade() -> None:
    op.drop_table("receipt_readings")
    op.drop_index(op.f("ix_punches_shift_id"), table_name="punches")
    op.drop_index(
        op.f("ix_punches_reviewer_id"),
        table_name="punches",
        postgresql_where=sa.text("reviewer_id IS NOT NULL"),
    )
    op.drop_index(
        "ix_punches_awaiting_review",
        table_name="punches",
        postgresql_where=sa.text("verdict = 'flagged' AND review_status = 'none'"),
    )
    op.drop_table("punches")
    op.drop_table("offsite_requests")
    op.drop_index(op.f("ix_leave_requests_end_date_start_date"), table_name="leave_requests")
    op.drop_index(op.f("ix_leave_requests_document_key"), table_name="leave_requests")
    op.drop_table("leave_requests")
    op.drop_index(op.f("ix_expenses_spent_on"), table_name="expenses")
    op.drop_index(op.f("ix_expenses_receipt_key"), table_name="expenses")
    op.drop_table("expenses")
    op.drop_index(op.f("ix_corrections_shift_id"), table_name="corrections")
    op.drop_index(op.f("ix_corrections_author_id"), table_name="corrections")
    op.drop_table("corrections")
    op.drop_index(op.f("ix_site_assignments_member_id"), table_name="site_assignments")
    op.drop_table("site_assignments")
    op.drop_index(
        "uq_shifts_open_member", table_name="shifts", postgresql_where=sa.text("state <> 'closed'")
    )
    op.drop_index(op.f("ix_shifts_organisation_id_date"), table_name="shifts")
    op.drop_index(
        "ix_shifts_open_start_at",
        table_name="shifts",
        postgresql_where=sa.text("state <> 'closed'"),
    )
    op.drop_index(
        op.f("ix_shifts_member_id_end_at"),
        table_name="shifts",
        postgresql_where=sa.text("corrected AND NOT voided"),
    )
    op.drop_index(op.f("ix_shifts_member_id_date_start_at"), table_name="shifts")
    op.drop_table("shifts")
    op.drop_index(
        "ix_requests_pending", table_name="requests", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(op.f("ix_requests_organisation_id_kind_status"), table_name="requests")
    op.drop_index(op.f("ix_requests_member_id_kind_created_at"), table_name="requests")
    op.drop_table("requests")
    op.drop_index(
        op.f("ix_period_lock_changes_organisation_id_created_at_id"),
        table_name="period_lock_changes",
    )
    op.drop_index(op.f("ix_period_lock_changes_author_id"), table_name="period_lock_changes")
    op.drop_table("period_lock_changes")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_notifications_push_retry_at"),
        table_name="notifications",
        postgresql_where=sa.text("push_retry_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_notifications_member_id_created_at_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_actor_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_live_positions_organisation_id"), table_name="live_positions")
    op.drop_table("live_positions")
    op.drop_index(op.f("ix_invitation_mails_due_at"), table_name="invitation_mails")
    op.drop_table("invitation_mails")
    op.drop_index(op.f("ix_files_member_id_created_at"), table_name="files")
    op.drop_index(op.f("ix_files_cleanup_at"), table_name="files")
    op.drop_table("files")
    op.drop_index(op.f("ix_device_tokens_token"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_index(op.f("ix_sites_organisation_id_name_id"), table_name="sites")
    op.drop_table("sites")
    op.drop_index(op.f("ix_passkeys_user_id"), table_name="passkeys")
    op.drop_table("passkeys")
    op.drop_index(op.f("ix_passkey_challenges_expires_at"), table_name="passkey_challenges")
    op.drop_table("passkey_challenges")
    op.drop_index(
        "uq_members_email", table_name="members", postgresql_where=sa.text("members.email <> ''")
    )
    op.drop_index(
        "uq_members_active_user",
        table_name="members",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(op.f("ix_members_user_id"), table_name="members")
    op.drop_index(op.f("ix_members_organisation_id_role"), table_name="members")
    op.drop_index(op.f("ix_members_organisation_id_name_id"), table_name="members")
    op.drop_table("members")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_last_seen_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("addresses")
    op.drop_index(op.f("ix_users_purge_at"), table_name="users")
    op.drop_table("users")
    op.drop_index(
        "ix_towns_similarity",
        table_name="towns",
        postgresql_using="gist",
        postgresql_ops={"search_name": "gist_trgm_ops"},
    )
    op.drop_index(
        "ix_towns_prefix",
        table_name="towns",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_towns_all_search_names"), table_name="towns", postgresql_using="gin")
    op.drop_table("towns")
    op.drop_index(
        "ix_streets_similarity",
        table_name="streets",
        postgresql_using="gist",
        postgresql_ops={"search_text": "gist_trgm_ops(siglen=64)"},
    )
    op.drop_index(
        "ix_streets_prefix",
        table_name="streets",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_table("streets")
    op.drop_index(op.f("ix_sign_in_codes_expires_at"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_rate_limit_counters_expires_at"), table_name="rate_limit_counters")
    op.drop_table("rate_limit_counters")
    op.drop_table("organisations")

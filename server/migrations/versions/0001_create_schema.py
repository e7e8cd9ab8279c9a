"""Create schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("accounts_pkey")),
        sa.UniqueConstraint("email", name=op.f("accounts_email_key")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("auth_sessions_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("auth_sessions_pkey")),
    )
    op.create_index(
        op.f("auth_sessions_account_id_idx"), "auth_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "outbox_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("appointment_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "appointment",
                "reminder",
                "practitioner_notice",
                "receipt",
                "password_reset",
                name="emailkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "sent",
                "failed",
                "discarded",
                name="emailstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("content", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("outbox_emails_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("outbox_emails_pkey")),
    )
    op.create_index(
        op.f("outbox_emails_account_id_idx"), "outbox_emails", ["account_id"], unique=False
    )
    op.create_index(
        op.f("outbox_emails_client_id_idx"), "outbox_emails", ["client_id"], unique=False
    )
    op.create_index(
        op.f("outbox_emails_next_attempt_at_idx"),
        "outbox_emails",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.create_table(
        "password_reset_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("password_reset_tokens_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("password_reset_tokens_pkey")),
    )
    op.create_index(
        op.f("password_reset_tokens_account_id_idx"),
        "password_reset_tokens",
        ["account_id"],
        unique=False,
    )
    op.create_table(
        "practitioners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "profession",
            sa.Enum(
                "osteopathy",
                "psychology",
                "naturopathy",
                "hypnotherapy",
                "dietetics",
                "complementary_therapy",
                "other",
                name="profession",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("intro", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "fr", "es", "de", "pt", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("country", sa.String(length=2), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("registration_number", sa.Text(), nullable=True),
        sa.Column("receipt_footer", sa.Text(), nullable=True),
        sa.Column("booking_enabled", sa.Boolean(), nullable=False),
        sa.Column("min_notice_min", sa.Integer(), nullable=False),
        sa.Column("horizon_days", sa.Integer(), nullable=False),
        sa.Column("cancel_cutoff_h", sa.Integer(), nullable=False),
        sa.Column("buffer_min", sa.Integer(), nullable=False),
        sa.Column("reminder_lead_h", sa.Integer(), nullable=True),
        sa.Column("notify_by_email", sa.Boolean(), nullable=False),
        sa.Column("notify_by_push", sa.Boolean(), nullable=False),
        sa.Column("payment_account_id", sa.Text(), nullable=True),
        sa.Column("calendar_feed_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["id"], ["accounts.id"], name=op.f("practitioners_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("practitioners_pkey")),
        sa.UniqueConstraint(
            "calendar_feed_token", name=op.f("practitioners_calendar_feed_token_key")
        ),
        sa.UniqueConstraint("slug", name=op.f("practitioners_slug_key")),
    )
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("rate_limit_events_account_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("rate_limit_events_pkey")),
    )
    op.create_index(
        op.f("rate_limit_events_account_id_idx"), "rate_limit_events", ["account_id"], unique=False
    )
    op.create_index(
        op.f("rate_limit_events_expires_at_idx"), "rate_limit_events", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("rate_limit_events_key_hash_expires_at_idx"),
        "rate_limit_events",
        ["key_hash", "expires_at"],
        unique=False,
    )
    op.create_table(
        "availability_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("practitioner_id", sa.Uuid(), nullable=False),
        sa.Column("weekday", sa.Integer(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.CheckConstraint(
            "weekday BETWEEN 0 AND 6", name=op.f("availability_rules_weekday_check")
        ),
        sa.ForeignKeyConstraint(
            ["practitioner_id"],
            ["practitioners.id"],
            name=op.f("availability_rules_practitioner_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("availability_rules_pkey")),
    )
    op.create_index(
        op.f("availability_rules_practitioner_id_idx"),
        "availability_rules",
        ["practitioner_id"],
        unique=False,
    )
    op.create_table(
        "clients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("practitioner_id", sa.Uuid(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("consent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("emails_enabled", sa.Boolean(), nullable=False),
        sa.Column("booking_blocked", sa.Boolean(), nullable=False),
        sa.Column("reminders_enabled", sa.Boolean(), nullable=False),
        sa.Column("reminder_lead_h", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["practitioner_id"],
            ["practitioners.id"],
            name=op.f("clients_practitioner_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("clients_pkey")),
        sa.UniqueConstraint("practitioner_id", "id", name=op.f("clients_practitioner_id_id_key")),
    )
    op.create_index(
        op.f("clients_practitioner_id_created_at_id_idx"),
        "clients",
        ["practitioner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("clients_practitioner_id_email_idx"),
        "clients",
        ["practitioner_id", "email"],
        unique=False,
    )
    op.create_index(
        op.f("clients_practitioner_id_phone_idx"),
        "clients",
        ["practitioner_id", "phone"],
        unique=False,
        postgresql_where=sa.text("booking_blocked"),
    )
    op.create_table(
        "device_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("practitioner_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["practitioner_id"],
            ["practitioners.id"],
            name=op.f("device_tokens_practitioner_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("device_tokens_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("device_tokens_pkey")),
        sa.UniqueConstraint("push_token", name=op.f("device_tokens_push_token_key")),
    )
    op.create_index(
        op.f("device_tokens_practitioner_id_idx"),
        "device_tokens",
        ["practitioner_id"],
        unique=False,
    )
    op.create_index(
        op.f("device_tokens_session_id_idx"), "device_tokens", ["session_id"], unique=False
    )
    op.create_table(
        "extra_hours",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("practitioner_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.ForeignKeyConstraint(
            ["practitioner_id"],
            ["practitioners.id"],
            name=op.f("extra_hours_practitioner_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("extra_hours_pkey")),
    )
    op.create_index(
        op.f("extra_hours_practitioner_id_date_idx"),
        "extra_hours",
        ["practitioner_id", "date"],
        unique=False,
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("refresh_tokens_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("refresh_tokens_pkey")),
        sa.UniqueConstraint("token_hash", name=op.f("refresh_tokens_token_hash_key")),
    )
    op.create_index(
        op.f("refresh_tokens_session_id_idx"), "refresh_tokens", ["session_id"], unique=False
    )
    op.create_table(
        "reserved_slugs",
        sa.Column("slug", sa.Text(), nullable=False),
        sa.Column("practitioner_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["practitioner_id"],
            ["practitioners.id"],
            name=op.f("reserved_slugs_practitioner_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("slug", name=op.f("reserved_slugs_pkey")),
    )
    op.create_index(
        op.f("reserved_slugs_practitioner_id_idx"),
        "reserved_slugs",
        ["practitioner_id"],
        unique=False,
    )
    op.create_table(
        "services",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("practitioner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("colour", sa.String(length=7), nullable=False),
        sa.Column("online_bookable", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("duration_min BETWEEN 5 AND 480", name=op.f("services_duration_check")),
        sa.CheckConstraint("price_cents >= 0", name=op.f("services_price_check")),
        sa.ForeignKeyConstraint(
            ["practitioner_id"],
            ["practitioners.id"],
            name=op.f("services_practitioner_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("services_pkey")),
        sa.UniqueConstraint("practitioner_id", "id", name=op.f("services_practitioner_id_id_key")),
    )
    op.create_table(
        "time_off",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("practitioner_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("label", sa.Text(), nullable=True),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("time_off_interval_check")),
        sa.ForeignKeyConstraint(
            ["practitioner_id"],
            ["practitioners.id"],
            name=op.f("time_off_practitioner_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("time_off_pkey")),
    )
    op.create_index(
        op.f("time_off_practitioner_id_ends_at_idx"),
        "time_off",
        ["practitioner_id", "ends_at"],
        unique=False,
    )
    op.create_table(
        "series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("practitioner_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("interval_weeks", sa.Integer(), nullable=False),
        sa.Column("anchor_starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("anchor_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("anchor_index", sa.Integer(), nullable=False),
        sa.Column("next_index", sa.Integer(), nullable=False),
        sa.Column("extension_declined", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["practitioner_id", "client_id"],
            ["clients.practitioner_id", "clients.id"],
            name=op.f("series_practitioner_id_client_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["practitioner_id", "service_id"],
            ["services.practitioner_id", "services.id"],
            name=op.f("series_practitioner_id_service_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["practitioner_id"],
            ["practitioners.id"],
            name=op.f("series_practitioner_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("series_pkey")),
        sa.UniqueConstraint("practitioner_id", "id", name=op.f("series_practitioner_id_id_key")),
    )
    op.create_index(op.f("series_client_id_idx"), "series", ["client_id"], unique=False)
    op.create_table(
        "appointments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("practitioner_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("service_id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("series_index", sa.Integer(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "booked",
                "completed",
                "cancelled",
                "no_show",
                name="appointmentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("app", "online", name="appointmentsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("cancel_token", sa.Text(), nullable=True),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("paid_cents", sa.BigInteger(), nullable=False),
        sa.Column("has_late_fee", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("booked_name", sa.Text(), nullable=True),
        sa.Column("booked_phone", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "fr", "es", "de", "pt", name="language", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "unseen_change",
            sa.Enum(
                "booked",
                "cancelled",
                "rescheduled",
                name="unseenchange",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("ics_sequence", sa.Integer(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reminder_enabled", sa.Boolean(), nullable=False),
        sa.Column("reminder_queued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminder_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("email_failed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'",
            name=op.f("appointments_duration_check"),
        ),
        sa.CheckConstraint("price_cents >= 0", name=op.f("appointments_price_check")),
        sa.ForeignKeyConstraint(
            ["practitioner_id", "client_id"],
            ["clients.practitioner_id", "clients.id"],
            name=op.f("appointments_practitioner_id_client_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["practitioner_id", "series_id"],
            ["series.practitioner_id", "series.id"],
            name=op.f("appointments_practitioner_id_series_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["practitioner_id", "service_id"],
            ["services.practitioner_id", "services.id"],
            name=op.f("appointments_practitioner_id_service_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["practitioner_id"],
            ["practitioners.id"],
            name=op.f("appointments_practitioner_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("appointments_pkey")),
        sa.UniqueConstraint("cancel_token", name=op.f("appointments_cancel_token_key")),
        sa.UniqueConstraint(
            "practitioner_id", "id", name=op.f("appointments_practitioner_id_id_key")
        ),
    )
    op.create_index(
        op.f("appointments_client_id_starts_at_idx"),
        "appointments",
        ["client_id", "starts_at"],
        unique=False,
        postgresql_include=[
            "status",
            "price_cents",
            "paid_cents",
            "has_late_fee",
            "currency",
            "service_id",
        ],
    )
    op.create_index(
        "appointments_pending_reminder_idx",
        "appointments",
        ["starts_at"],
        unique=False,
        postgresql_where=sa.text(
            "status = 'booked' AND reminder_enabled AND reminder_queued_at IS NULL"
        ),
    )
    op.create_index(
        op.f("appointments_practitioner_id_starts_at_idx"),
        "appointments",
        ["practitioner_id", "starts_at"],
        unique=False,
    )
    op.create_index(
        op.f("appointments_series_id_idx"),
        "appointments",
        ["series_id"],
        unique=False,
        postgresql_where=sa.text("series_id IS NOT NULL"),
    )
    op.create_index(
        op.f("appointments_service_id_idx"), "appointments", ["service_id"], unique=False
    )
    op.create_index(
        "appointments_unpaid_idx",
        "appointments",
        ["practitioner_id", "starts_at"],
        unique=False,
        postgresql_where=sa.text(
            "paid_cents < price_cents AND (status <> 'cancelled' OR has_late_fee)"
        ),
    )
    op.create_index(
        "appointments_unseen_idx",
        "appointments",
        ["practitioner_id"],
        unique=False,
        postgresql_where=sa.text("unseen_change IS NOT NULL"),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("practitioner_id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "card_present", "cash", "other", name="paymentmethod", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "method_detail",
            sa.Enum(
                "card_terminal",
                "cheque",
                "transfer",
                name="paymentmethoddetail",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "declined",
                "cancelled",
                "refunded",
                name="paymentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("provider_ref", sa.Text(), nullable=True),
        sa.Column("card_brand", sa.Text(), nullable=True),
        sa.Column("last4", sa.String(length=4), nullable=True),
        sa.Column("receipt_year", sa.Integer(), nullable=True),
        sa.Column("receipt_sequence", sa.Integer(), nullable=True),
        sa.Column(
            "receipt", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "receipt_issuer",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_cents > 0", name=op.f("payments_amount_check")),
        sa.ForeignKeyConstraint(
            ["practitioner_id", "appointment_id"],
            ["appointments.practitioner_id", "appointments.id"],
            name=op.f("payments_practitioner_id_appointment_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["practitioner_id", "client_id"],
            ["clients.practitioner_id", "clients.id"],
            name=op.f("payments_practitioner_id_client_id_fkey"),
        ),
        sa.ForeignKeyConstraint(
            ["practitioner_id"],
            ["practitioners.id"],
            name=op.f("payments_practitioner_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("payments_pkey")),
        sa.UniqueConstraint(
            "practitioner_id",
            "receipt_year",
            "receipt_sequence",
            name=op.f("payments_practitioner_id_receipt_year_receipt_sequence_key"),
        ),
    )
    op.create_index(
        op.f("payments_appointment_id_idx"), "payments", ["appointment_id"], unique=False
    )
    op.create_index(op.f("payments_client_id_idx"), "payments", ["client_id"], unique=False)
    op.create_index(
        op.f("payments_practitioner_id_paid_at_id_idx"),
        "payments",
        ["practitioner_id", "paid_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("payments_practitioner_id_paid_at_id_idx"), table_name="payments")
    op.drop_index(op.f("payments_client_id_idx"), table_name="payments")
    op.drop_index(op.f("payments_appointment_id_idx"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(
        "appointments_unseen_idx",
        table_name="appointments",
        postgresql_where=sa.text("unseen_change IS NOT NULL"),
    )
    op.drop_index(
        "appointments_unpaid_idx",
        table_name="appointments",
        postgresql_where=sa.text(
            "paid_cents < price_cents AND (status <> 'cancelled' OR has_late_fee)"
        ),
    )
    op.drop_index(op.f("appointments_service_id_idx"), table_name="appointments")
    op.drop_index(
        op.f("appointments_series_id_idx"),
        table_name="appointments",
        postgresql_where=sa.text("series_id IS NOT NULL"),
    )
    op.drop_index(op.f("appointments_practitioner_id_starts_at_idx"), table_name="appointments")
    op.drop_index(
        "appointments_pending_reminder_idx",
        table_name="appointments",
        postgresql_where=sa.text(
            "status = 'booked' AND reminder_enabled AND reminder_queued_at IS NULL"
        ),
    )
    op.drop_index(
        op.f("appointments_client_id_starts_at_idx"),
        table_name="appointments",
        postgresql_include=[
            "status",
            "price_cents",
            "paid_cents",
            "has_late_fee",
            "currency",
            "service_id",
        ],
    )
    op.drop_table("appointments")
    op.drop_index(op.f("series_client_id_idx"), table_name="series")
    op.drop_table("series")
    op.drop_index(op.f("time_off_practitioner_id_ends_at_idx"), table_name="time_off")
    op.drop_table("time_off")
    op.drop_table("services")
    op.drop_index(op.f("reserved_slugs_practitioner_id_idx"), table_name="reserved_slugs")
    op.drop_table("reserved_slugs")
    op.drop_index(op.f("refresh_tokens_session_id_idx"), table_name="refresh_tokens")
    op.drop_table("refresh_tokens")
    op.drop_index(op.f("extra_hours_practitioner_id_date_idx"), table_name="extra_hours")
    op.drop_table("extra_hours")
    op.drop_index(op.f("device_tokens_session_id_idx"), table_name="device_tokens")
    op.drop_index(op.f("device_tokens_practitioner_id_idx"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_index(
        op.f("clients_practitioner_id_phone_idx"),
        table_name="clients",
        postgresql_where=sa.text("booking_blocked"),
    )
    op.drop_index(op.f("clients_practitioner_id_email_idx"), table_name="clients")
    op.drop_index(op.f("clients_practitioner_id_created_at_id_idx"), table_name="clients")
    op.drop_table("clients")
    op.drop_index(op.f("availability_rules_practitioner_id_idx"), table_name="availability_rules")
    op.drop_table("availability_rules")
    op.drop_index(op.f("rate_limit_events_key_hash_expires_at_idx"), table_name="rate_limit_events")
    op.drop_index(op.f("rate_limit_events_expires_at_idx"), table_name="rate_limit_events")
    op.drop_index(op.f("rate_limit_events_account_id_idx"), table_name="rate_limit_events")
    op.drop_table("rate_limit_events")
    op.drop_table("practitioners")
    op.drop_index(op.f("password_reset_tokens_account_id_idx"), table_name="password_reset_tokens")
    op.drop_table("password_reset_tokens")
    op.drop_index(
        op.f("outbox_emails_next_attempt_at_idx"),
        table_name="outbox_emails",
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.drop_index(op.f("outbox_emails_client_id_idx"), table_name="outbox_emails")
    op.drop_index(op.f("outbox_emails_account_id_idx"), table_name="outbox_emails")
    op.drop_table("outbox_emails")
    op.drop_index(op.f("auth_sessions_account_id_idx"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("accounts")

"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE SEQUENCE protocol_sequence MAXVALUE 99999999 CYCLE")
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_name", sa.Text(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("record_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_at_id"), "audit_entries", ["at", "id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_operator_name_at_id"),
        "audit_entries",
        ["operator_name", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_record_keys"),
        "audit_entries",
        ["record_keys"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "branches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "AC",
                "AL",
                "AM",
                "AP",
                "BA",
                "CE",
                "DF",
                "ES",
                "GO",
                "MA",
                "MG",
                "MS",
                "MT",
                "PA",
                "PB",
                "PE",
                "PI",
                "PR",
                "RJ",
                "RN",
                "RO",
                "RR",
                "RS",
                "SC",
                "SE",
                "SP",
                "TO",
                name="statecode",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("hours", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("offers_assessment", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_branches")),
        sa.UniqueConstraint("code", name=op.f("uq_branches_code")),
    )
    op.create_table(
        "dataset_versions",
        sa.Column(
            "dataset",
            sa.Enum(
                "branches", "municipalities", "slots", name="dataset", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("dataset", name=op.f("pk_dataset_versions")),
    )
    op.create_table(
        "insured_persons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("cpf", sa.Text(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("social_name", sa.Text(), nullable=True),
        sa.Column(
            "sex",
            sa.Enum("female", "male", name="sex", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("mother_name", sa.Text(), nullable=True),
        sa.Column(
            "birth_state",
            sa.Enum(
                "AC",
                "AL",
                "AM",
                "AP",
                "BA",
                "CE",
                "DF",
                "ES",
                "GO",
                "MA",
                "MG",
                "MS",
                "MT",
                "PA",
                "PB",
                "PE",
                "PI",
                "PR",
                "RJ",
                "RN",
                "RO",
                "RR",
                "RS",
                "SC",
                "SE",
                "SP",
                "TO",
                name="statecode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_insured_persons")),
        sa.UniqueConstraint("cpf", name=op.f("uq_insured_persons_cpf")),
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("arguments", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(op.f("ix_jobs_run_at"), "jobs", ["run_at"], unique=False)
    op.create_table(
        "municipalities",
        sa.Column("ibge_code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "AC",
                "AL",
                "AM",
                "AP",
                "BA",
                "CE",
                "DF",
                "ES",
                "GO",
                "MA",
                "MG",
                "MS",
                "MT",
                "PA",
                "PB",
                "PE",
                "PI",
                "PR",
                "RJ",
                "RN",
                "RO",
                "RR",
                "RS",
                "SC",
                "SE",
                "SP",
                "TO",
                name="statecode",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("ibge_code", name=op.f("pk_municipalities")),
    )
    op.create_index(op.f("ix_municipalities_state"), "municipalities", ["state"], unique=False)
    op.create_table(
        "operator_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operator_keys")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_operator_keys_key_hash")),
        sa.UniqueConstraint("name", name=op.f("uq_operator_keys_name")),
    )
    op.create_table(
        "retirement_rules",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_retirement_rules")),
    )
    op.create_table(
        "service_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "benefits",
                "retirement",
                "statements",
                "medical_assessment",
                "registration",
                "other",
                name="servicecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("needed_items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("search_terms", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("estimated_minutes", sa.Integer(), nullable=False),
        sa.Column(
            "screen",
            sa.Enum(
                "payments_statement",
                "income_tax_statement",
                "contribution_statement",
                "loans_statement",
                "declaration",
                "assessment_booking",
                name="servicescreen",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("form_title", sa.Text(), nullable=True),
        sa.Column("form_fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("requires_assessment", sa.Boolean(), nullable=False),
        sa.Column("requires_period_review", sa.Boolean(), nullable=False),
        sa.Column("requires_appealed_request", sa.Boolean(), nullable=False),
        sa.Column("requires_password", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_types")),
        sa.UniqueConstraint("code", name=op.f("uq_service_types_code")),
    )
    op.create_table(
        "throttle_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_throttle_counters")),
    )
    op.create_index(
        op.f("ix_throttle_counters_expires_at"), "throttle_counters", ["expires_at"], unique=False
    )
    op.create_table(
        "assessment_slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("local_time", sa.Time(), nullable=False),
        sa.Column("taken", sa.Boolean(), nullable=False),
        sa.Column("withdrawn", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_assessment_slots_branch_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assessment_slots")),
        sa.UniqueConstraint(
            "branch_id", "starts_at", name=op.f("uq_assessment_slots_branch_id_starts_at")
        ),
    )
    op.create_index(
        op.f("ix_assessment_slots_branch_id_starts_at"),
        "assessment_slots",
        ["branch_id", "starts_at"],
        unique=False,
        postgresql_include=["local_date"],
        postgresql_where=sa.text("NOT taken AND NOT withdrawn"),
    )
    op.create_table(
        "bank_accounts",
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("bank_code", sa.Text(), nullable=False),
        sa.Column("branch", sa.Text(), nullable=False),
        sa.Column("account", sa.Text(), nullable=False),
        sa.Column(
            "account_kind",
            sa.Enum("checking", "savings", name="bankaccountkind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["person_id"], ["insured_persons.id"], name=op.f("fk_bank_accounts_person_id")
        ),
        sa.PrimaryKeyConstraint("person_id", name=op.f("pk_bank_accounts")),
    )
    op.create_table(
        "benefits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("monthly_amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("is_retirement", sa.Boolean(), nullable=False),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_benefits_end_not_before_start")),
        sa.ForeignKeyConstraint(
            ["person_id"], ["insured_persons.id"], name=op.f("fk_benefits_person_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_benefits")),
        sa.UniqueConstraint("number", name=op.f("uq_benefits_number")),
    )
    op.create_index(op.f("ix_benefits_person_id"), "benefits", ["person_id"], unique=False)
    op.create_table(
        "contribution_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Text(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("employer_name", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "employee",
                "self-employed",
                "optional",
                "domestic",
                name="contributioncategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("monthly_base", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("indicator", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "end_date >= start_date", name=op.f("ck_contribution_periods_end_not_before_start")
        ),
        sa.ForeignKeyConstraint(
            ["person_id"], ["insured_persons.id"], name=op.f("fk_contribution_periods_person_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contribution_periods")),
        sa.UniqueConstraint("source_id", name=op.f("uq_contribution_periods_source_id")),
    )
    op.create_index(
        op.f("ix_contribution_periods_person_id"),
        "contribution_periods",
        ["person_id"],
        unique=False,
    )
    op.create_table(
        "identity_questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("fact_key", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("options", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("correct_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["person_id"], ["insured_persons.id"], name=op.f("fk_identity_questions_person_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_identity_questions")),
        sa.UniqueConstraint(
            "person_id", "fact_key", name=op.f("uq_identity_questions_person_id_fact_key")
        ),
    )
    op.create_table(
        "identity_verifications",
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("answered_set_count", sa.Integer(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("question_set_id", sa.Uuid(), nullable=True),
        sa.Column("question_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("question_set_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["person_id"], ["insured_persons.id"], name=op.f("fk_identity_verifications_person_id")
        ),
        sa.PrimaryKeyConstraint("person_id", name=op.f("pk_identity_verifications")),
        sa.UniqueConstraint(
            "question_set_id", name=op.f("uq_identity_verifications_question_set_id")
        ),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "status_changed",
                "message_added",
                "deadline_extended",
                "assessment_rescheduled",
                "assessment_cancelled",
                "assessment_reminder",
                "requirement_reminder",
                "ombudsman_answered",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("protocol", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "in_analysis",
                "pending_requirement",
                "assessment_scheduled",
                "approved",
                "denied",
                "cancelled",
                name="requeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["person_id"], ["insured_persons.id"], name=op.f("fk_notifications_person_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_person_id_created_at_id"),
        "notifications",
        ["person_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["person_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "registration_codes",
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["person_id"], ["insured_persons.id"], name=op.f("fk_registration_codes_person_id")
        ),
        sa.PrimaryKeyConstraint("person_id", name=op.f("pk_registration_codes")),
    )
    op.create_index(
        op.f("ix_registration_codes_expires_at"), "registration_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "registration_tokens",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["person_id"], ["insured_persons.id"], name=op.f("fk_registration_tokens_person_id")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_registration_tokens")),
    )
    op.create_index(
        op.f("ix_registration_tokens_expires_at"),
        "registration_tokens",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "retirement_rule_steps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "sex",
            sa.Enum("female", "male", name="sex", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.Column("min_age", sa.Integer(), nullable=False),
        sa.Column("min_age_months", sa.Integer(), nullable=False),
        sa.Column("min_contribution_years", sa.Integer(), nullable=False),
        sa.Column("min_points", sa.Integer(), nullable=True),
        sa.Column("toll_percent", sa.Integer(), nullable=True),
        sa.Column("min_years_at_cutoff", sa.Integer(), nullable=True),
        sa.Column("cutoff_date", sa.Date(), nullable=True),
        sa.Column("counts_reduced_rate", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["code"], ["retirement_rules.code"], name=op.f("fk_retirement_rule_steps_code")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_retirement_rule_steps")),
        sa.UniqueConstraint(
            "code",
            "sex",
            "effective_from",
            name=op.f("uq_retirement_rule_steps_code_sex_effective_from"),
        ),
    )
    op.create_table(
        "service_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("protocol", sa.Text(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("service_type_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "in_analysis",
                "pending_requirement",
                "assessment_scheduled",
                "approved",
                "denied",
                "cancelled",
                name="requeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("answers", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("answer_labels", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "period_review",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("appealed_request_id", sa.Uuid(), nullable=True),
        sa.Column(
            "contact_preference",
            sa.Enum(
                "app", "email", "phone", name="contactpreference", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("requirement_due_date", sa.Date(), nullable=True),
        sa.Column("reminded_due_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["appealed_request_id"],
            ["service_requests.id"],
            name=op.f("fk_service_requests_appealed_request_id"),
        ),
        sa.ForeignKeyConstraint(
            ["person_id"], ["insured_persons.id"], name=op.f("fk_service_requests_person_id")
        ),
        sa.ForeignKeyConstraint(
            ["service_type_id"],
            ["service_types.id"],
            name=op.f("fk_service_requests_service_type_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_service_requests")),
        sa.UniqueConstraint("protocol", name=op.f("uq_service_requests_protocol")),
    )
    op.create_index(
        op.f("ix_service_requests_appealed_request_id"),
        "service_requests",
        ["appealed_request_id"],
        unique=False,
        postgresql_where=sa.text("appealed_request_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_service_requests_contact_preference_created_at_id"),
        "service_requests",
        ["contact_preference", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_created_at_id"),
        "service_requests",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_person_id_updated_at_id"),
        "service_requests",
        ["person_id", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_requirement_due_date"),
        "service_requests",
        ["requirement_due_date"],
        unique=False,
        postgresql_where=sa.text("requirement_due_date IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_service_requests_service_type_id_created_at_id"),
        "service_requests",
        ["service_type_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_service_requests_status_created_at_id"),
        "service_requests",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("attached", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["person_id"], ["insured_persons.id"], name=op.f("fk_uploads_person_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
        sa.UniqueConstraint(
            "person_id", "idempotency_key", name=op.f("uq_uploads_person_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_uploads_expires_at"),
        "uploads",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("NOT attached"),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "address", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["insured_persons.id"], name=op.f("fk_users_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "appointments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("slot_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "booked",
                "cancelled",
                "attended",
                "missed",
                name="appointmentstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "changed_by",
            sa.Enum("user", "operator", "system", name="eventauthor", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("change_message", sa.Text(), nullable=True),
        sa.Column("reminder_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_appointments_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["person_id"], ["insured_persons.id"], name=op.f("fk_appointments_person_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["service_requests.id"], name=op.f("fk_appointments_request_id")
        ),
        sa.ForeignKeyConstraint(
            ["slot_id"], ["assessment_slots.id"], name=op.f("fk_appointments_slot_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_appointments")),
    )
    op.create_index(
        op.f("ix_appointments_branch_id_starts_at_id"),
        "appointments",
        ["branch_id", "starts_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_person_id_created_at"),
        "appointments",
        ["person_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_request_id"),
        "appointments",
        ["request_id"],
        unique=True,
        postgresql_where=sa.text("status = 'booked'"),
    )
    op.create_index(
        op.f("ix_appointments_request_id_status"),
        "appointments",
        ["request_id", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_appointments_slot_id"),
        "appointments",
        ["slot_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'cancelled'"),
    )
    op.create_index(
        op.f("ix_appointments_starts_at_id"), "appointments", ["starts_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_appointments_status_starts_at_id"),
        "appointments",
        ["status", "starts_at", "id"],
        unique=False,
    )
    op.create_table(
        "declarations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("benefit_id", sa.Uuid(), nullable=False),
        sa.Column("period_from", sa.Date(), nullable=False),
        sa.Column("period_to", sa.Date(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("verification_code", sa.Text(), nullable=False),
        sa.Column("verification_url", sa.Text(), nullable=False),
        sa.Column("qr_code", sa.Text(), nullable=False),
        sa.Column("holder_name", sa.Text(), nullable=False),
        sa.Column("holder_social_name", sa.Text(), nullable=True),
        sa.Column("holder_cpf", sa.Text(), nullable=False),
        sa.Column("benefit_number", sa.Text(), nullable=False),
        sa.Column("benefit_kind", sa.Text(), nullable=False),
        sa.Column("benefit_start_date", sa.Date(), nullable=False),
        sa.Column("benefit_end_date", sa.Date(), nullable=True),
        sa.Column("benefit_active", sa.Boolean(), nullable=False),
        sa.Column("monthly_amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["benefit_id"], ["benefits.id"], name=op.f("fk_declarations_benefit_id")
        ),
        sa.ForeignKeyConstraint(
            ["person_id"], ["insured_persons.id"], name=op.f("fk_declarations_person_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_declarations")),
        sa.UniqueConstraint("verification_code", name=op.f("uq_declarations_verification_code")),
    )
    op.create_index(
        op.f("ix_declarations_person_id_issued_at_id"),
        "declarations",
        ["person_id", "issued_at", "id"],
        unique=False,
    )
    op.create_table(
        "device_credentials",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_device_credentials_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_credentials")),
        sa.UniqueConstraint("secret_hash", name=op.f("uq_device_credentials_secret_hash")),
    )
    op.create_index(
        op.f("ix_device_credentials_expires_at"), "device_credentials", ["expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_device_credentials_user_id"), "device_credentials", ["user_id"], unique=False
    )
    op.create_table(
        "email_change_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_email_change_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_email_change_codes")),
    )
    op.create_index(
        op.f("ix_email_change_codes_expires_at"), "email_change_codes", ["expires_at"], unique=False
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_idempotency_records_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "path", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "ombudsman_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("protocol", sa.Text(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "suggestion",
                "compliment",
                "complaint",
                "request",
                name="ombudsmankind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "received",
                "answered",
                "closed",
                name="ombudsmanstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("answer", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["person_id"], ["insured_persons.id"], name=op.f("fk_ombudsman_messages_person_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["service_requests.id"], name=op.f("fk_ombudsman_messages_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ombudsman_messages")),
        sa.UniqueConstraint("protocol", name=op.f("uq_ombudsman_messages_protocol")),
    )
    op.create_index(
        op.f("ix_ombudsman_messages_created_at_id"),
        "ombudsman_messages",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ombudsman_messages_kind_created_at_id"),
        "ombudsman_messages",
        ["kind", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ombudsman_messages_person_id_created_at_id"),
        "ombudsman_messages",
        ["person_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ombudsman_messages_status_created_at_id"),
        "ombudsman_messages",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "password_reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_password_reset_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_reset_codes")),
    )
    op.create_index(
        op.f("ix_password_reset_codes_expires_at"),
        "password_reset_codes",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "request_attachments",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("upload_id", sa.Uuid(), nullable=False),
        sa.Column("field_key", sa.Text(), nullable=True),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("replaced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["request_id"], ["service_requests.id"], name=op.f("fk_request_attachments_request_id")
        ),
        sa.ForeignKeyConstraint(
            ["upload_id"], ["uploads.id"], name=op.f("fk_request_attachments_upload_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_request_attachments")),
        sa.UniqueConstraint("upload_id", name=op.f("uq_request_attachments_upload_id")),
    )
    op.create_index(
        op.f("ix_request_attachments_request_id"),
        "request_attachments",
        ["request_id"],
        unique=False,
    )
    op.create_table(
        "request_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "status_changed",
                "message_added",
                "documents_sent",
                "deadline_extended",
                "assessment_rescheduled",
                name="eventkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "submitted",
                "in_analysis",
                "pending_requirement",
                "assessment_scheduled",
                "approved",
                "denied",
                "cancelled",
                name="requeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("message", sa.Text(), nullable=True),
        sa.Column(
            "author",
            sa.Enum("user", "operator", "system", name="eventauthor", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["request_id"], ["service_requests.id"], name=op.f("fk_request_events_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_request_events")),
    )
    op.create_index(
        op.f("ix_request_events_request_id"), "request_events", ["request_id"], unique=False
    )
    op.create_table(
        "statement_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("benefit_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "income_tax",
                "benefit_payment",
                "contribution",
                "payroll_loan",
                name="statementtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("meta", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["benefit_id"], ["benefits.id"], name=op.f("fk_statement_entries_benefit_id")
        ),
        sa.ForeignKeyConstraint(
            ["person_id"], ["insured_persons.id"], name=op.f("fk_statement_entries_person_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_statement_entries")),
        sa.UniqueConstraint(
            "person_id",
            "type",
            "reference",
            "benefit_id",
            "line_index",
            name="uq_statement_entries_line_key",
        ),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=False),
        sa.Column("device_credential_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_credential_id"],
            ["device_credentials.id"],
            name=op.f("fk_user_sessions_device_credential_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(
        op.f("ix_user_sessions_device_credential_id"),
        "user_sessions",
        ["device_credential_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)

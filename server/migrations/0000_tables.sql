CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"occupation" text NOT NULL,
	"occupation_other" text,
	"employment_type" text NOT NULL,
	"current_fy" integer NOT NULL,
	"disclaimer_accepted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"original_transaction_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tfn_vault" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"ciphertext" text NOT NULL,
	"key_id" text NOT NULL,
	"last3" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"email" text NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"carried_through_fy" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_issuer_subject_unique" UNIQUE("issuer","subject")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chat_messages_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"role" text NOT NULL,
	"text" text NOT NULL,
	"sources" jsonb NOT NULL,
	"number_removed" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"source" text NOT NULL,
	"mime_type" text NOT NULL,
	"file_name" text,
	"sender" text,
	"sha256" text,
	"page_count" integer,
	"status" text NOT NULL,
	"error_code" text,
	"fy" integer NOT NULL,
	"merchant" text,
	"doc_date" date,
	"total_cents" integer,
	"gst_cents" integer,
	"abn" text,
	"is_refund" boolean NOT NULL,
	"foreign" jsonb,
	"line_items" jsonb NOT NULL,
	"deductions" jsonb NOT NULL,
	"doubtful_fields" jsonb NOT NULL,
	"edited_fields" jsonb NOT NULL,
	"duplicate_of" uuid,
	"deleted" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"raw_text" text,
	"ai_payload" text,
	"merchant_key" text,
	"reference_hash" text,
	"is_unpaid" boolean DEFAULT false NOT NULL,
	"failed_attempts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inbox_addresses" (
	"local_part" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "inbox_addresses_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "mail" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"fingerprint" text NOT NULL,
	"status" text DEFAULT 'arriving' NOT NULL,
	"sender" text,
	"subject" text,
	"parts" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "mail_userId_fingerprint_unique" UNIQUE("user_id","fingerprint")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"file_key_id" text NOT NULL,
	"placeholder_agent_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"hits" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tfn_vault" ADD CONSTRAINT "tfn_vault_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox_addresses" ADD CONSTRAINT "inbox_addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail" ADD CONSTRAINT "mail_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "chat_messages_user_id_position_index" ON "chat_messages" USING btree ("user_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "documents_user_id_revision_index" ON "documents" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "documents_user_id_merchant_key_revision_index" ON "documents" USING btree ("user_id","merchant_key","revision");--> statement-breakpoint
CREATE INDEX "documents_user_id_total_cents_index" ON "documents" USING btree ("user_id","total_cents");--> statement-breakpoint
CREATE INDEX "documents_user_id_sha256_index" ON "documents" USING btree ("user_id","sha256");--> statement-breakpoint
CREATE INDEX "documents_duplicate_of_index" ON "documents" USING btree ("duplicate_of") WHERE "documents"."duplicate_of" is not null;--> statement-breakpoint
CREATE INDEX "documents_waiting_index" ON "documents" USING btree ("user_id") WHERE "documents"."status" = 'uploaded';--> statement-breakpoint
CREATE INDEX "mail_user_id_received_at_index" ON "mail" USING btree ("user_id","received_at");--> statement-breakpoint
CREATE INDEX "mail_received_at_index" ON "mail" USING btree ("received_at");
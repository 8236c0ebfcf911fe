CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"fields" jsonb,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "records_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "second_occupation" text;--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "abn" text;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "kind" text DEFAULT 'purchase' NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "read_kind" text DEFAULT 'purchase' NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "statement_fy" integer;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "refund_of" text;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "is_second_purchase" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "things" jsonb;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "dated_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "stays_locked" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "records_user_id_revision_index" ON "records" USING btree ("user_id","revision");
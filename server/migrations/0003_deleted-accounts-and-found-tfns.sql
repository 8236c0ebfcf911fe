CREATE TABLE "deleted_accounts" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "holds_tfn" boolean;--> statement-breakpoint
ALTER TABLE "installation" ADD COLUMN "scrubbed_at" timestamp with time zone;--> statement-breakpoint
CREATE INDEX "documents_unsearched_index" ON "documents" USING btree ("id") WHERE "documents"."holds_tfn" is null and "documents"."raw_text" is not null;
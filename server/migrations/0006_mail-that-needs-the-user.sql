ALTER TABLE "mail" ADD COLUMN "failed_attempts" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "mail" ADD COLUMN "needs_user" boolean;--> statement-breakpoint
ALTER TABLE "mail" ADD COLUMN "seen_at" timestamp with time zone;
ALTER TABLE "chat_messages" ADD COLUMN "verdict" text;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "receipts" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD COLUMN "suggestions" jsonb DEFAULT '[]'::jsonb NOT NULL;
CREATE TABLE "seller_names" (
	"user_id" uuid NOT NULL,
	"abn" text NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "seller_names_user_id_abn_pk" PRIMARY KEY("user_id","abn")
);
--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "page_range" jsonb;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "layout" jsonb;--> statement-breakpoint
ALTER TABLE "seller_names" ADD CONSTRAINT "seller_names_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
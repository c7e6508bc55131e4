CREATE TABLE "deal_answers" (
	"deal_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"worked" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "deal_answers_deal_id_user_id_pk" PRIMARY KEY("deal_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "deals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partner" text NOT NULL,
	"category" text NOT NULL,
	"code" text NOT NULL,
	"title" text,
	"title_en" text,
	"description" text NOT NULL,
	"description_en" text,
	"terms" text,
	"terms_en" text,
	"min_spend" numeric(10, 2),
	"starts_at" date,
	"expires_at" date NOT NULL,
	"channel" text NOT NULL,
	"url" text,
	"city" text,
	"species" text[] NOT NULL,
	"is_paused" boolean DEFAULT false NOT NULL,
	"copy_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "deal_answers" ADD CONSTRAINT "deal_answers_deal_id_deals_id_fk" FOREIGN KEY ("deal_id") REFERENCES "public"."deals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deal_answers" ADD CONSTRAINT "deal_answers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deal_answers_user_id_index" ON "deal_answers" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "deals_partner_code_index" ON "deals" USING btree ("partner","code");--> statement-breakpoint
CREATE INDEX "deals_expires_at_index" ON "deals" USING btree ("expires_at");
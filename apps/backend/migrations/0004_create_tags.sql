CREATE TABLE "tag_scans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"tag_id" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy_m" double precision NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"pet_name" text NOT NULL,
	"contact_phone" text NOT NULL,
	"show_whatsapp" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "tag_scans" ADD CONSTRAINT "tag_scans_tag_id_tags_id_fk" FOREIGN KEY ("tag_id") REFERENCES "public"."tags"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tags" ADD CONSTRAINT "tags_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tag_scans_tag_id_created_at_index" ON "tag_scans" USING btree ("tag_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "tags_owner_id_pet_id_index" ON "tags" USING btree ("owner_id","pet_id");
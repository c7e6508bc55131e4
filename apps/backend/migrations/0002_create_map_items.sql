CREATE TABLE "hazard_votes" (
	"point_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"vote" text NOT NULL,
	CONSTRAINT "hazard_votes_point_id_user_id_pk" PRIMARY KEY("point_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "lost_alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"geohash" text COLLATE "C" NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"owner_id" uuid NOT NULL,
	"pet_id" uuid NOT NULL,
	"pet_name" text NOT NULL,
	"species" text NOT NULL,
	"note" text NOT NULL,
	"contact_phone" text,
	"photo_key" text,
	"status" text DEFAULT 'active' NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" text PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "points" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"geohash" text COLLATE "C" NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text,
	"note" text,
	"photo_key" text,
	"bowl_type" text,
	"bowl_status" text,
	"bowl_status_at" timestamp with time zone,
	"hazard_type" text,
	"radius_m" integer,
	"confirmation_count" integer DEFAULT 0 NOT NULL,
	"last_confirmed_at" timestamp with time zone,
	"expires_at" timestamp with time zone,
	"is_reported_gone" boolean DEFAULT false NOT NULL,
	"is_resolved" boolean DEFAULT false NOT NULL,
	CONSTRAINT "points_bowl_fields" CHECK (num_nonnulls(bowl_type, bowl_status, bowl_status_at) = case kind when 'bowl' then 3 else 0 end),
	CONSTRAINT "points_hazard_fields" CHECK (num_nonnulls(hazard_type, radius_m, expires_at) = case kind when 'hazard' then 3 else 0 end)
);
--> statement-breakpoint
CREATE TABLE "stray_caregivers" (
	"stray_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "stray_caregivers_stray_id_user_id_pk" PRIMARY KEY("stray_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "strays" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"geohash" text COLLATE "C" NOT NULL,
	"is_hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"owner_id" uuid,
	"species" text NOT NULL,
	"name" text,
	"ear_tag" text,
	"note" text,
	"neutered" text NOT NULL,
	"vaccines" jsonb NOT NULL,
	"photo_keys" text[] NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "hazard_votes" ADD CONSTRAINT "hazard_votes_point_id_points_id_fk" FOREIGN KEY ("point_id") REFERENCES "public"."points"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hazard_votes" ADD CONSTRAINT "hazard_votes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lost_alerts" ADD CONSTRAINT "lost_alerts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lost_alerts" ADD CONSTRAINT "lost_alerts_photo_key_media_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points" ADD CONSTRAINT "points_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "points" ADD CONSTRAINT "points_photo_key_media_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stray_caregivers" ADD CONSTRAINT "stray_caregivers_stray_id_strays_id_fk" FOREIGN KEY ("stray_id") REFERENCES "public"."strays"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stray_caregivers" ADD CONSTRAINT "stray_caregivers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "strays" ADD CONSTRAINT "strays_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "hazard_votes_user_id_index" ON "hazard_votes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "lost_alerts_geohash_index" ON "lost_alerts" USING btree ("geohash");--> statement-breakpoint
CREATE INDEX "lost_alerts_owner_id_index" ON "lost_alerts" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "lost_alerts_photo_key_index" ON "lost_alerts" USING btree ("photo_key") WHERE photo_key is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "lost_alerts_active_pet_unique" ON "lost_alerts" USING btree ("owner_id","pet_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "points_geohash_index" ON "points" USING btree ("geohash");--> statement-breakpoint
CREATE INDEX "points_owner_id_index" ON "points" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "points_photo_key_index" ON "points" USING btree ("photo_key") WHERE photo_key is not null;--> statement-breakpoint
CREATE INDEX "stray_caregivers_user_id_index" ON "stray_caregivers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "strays_geohash_index" ON "strays" USING btree ("geohash");--> statement-breakpoint
CREATE INDEX "strays_owner_id_index" ON "strays" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "strays_photo_keys_index" ON "strays" USING gin ("photo_keys");
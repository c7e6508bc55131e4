CREATE TABLE "clinic_datasets" (
	"date" date PRIMARY KEY NOT NULL,
	"attribution" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clinics" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text,
	"phone" text,
	"address" text,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"geohash" text COLLATE "C" NOT NULL,
	"opening_hours" text,
	"time_zone" text NOT NULL,
	"country_code" text NOT NULL
);
--> statement-breakpoint
CREATE INDEX "clinics_geohash_index" ON "clinics" USING btree ("geohash");
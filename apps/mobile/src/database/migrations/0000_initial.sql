CREATE TABLE `pets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`species` text NOT NULL,
	`sex` text DEFAULT 'unknown' NOT NULL,
	`birth_date` text,
	`is_birth_date_estimated` integer DEFAULT false NOT NULL,
	`breed` text,
	`weight_kg` real,
	`microchip` text,
	`photo_path` text,
	`contact_phone` text,
	`tag_id` text,
	`archived_at` integer,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);

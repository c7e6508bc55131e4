CREATE TABLE `saved_deals` (
	`id` text PRIMARY KEY NOT NULL,
	`deal` text NOT NULL,
	`is_withdrawn` integer DEFAULT false NOT NULL,
	`is_reminder_enabled` integer DEFAULT false NOT NULL,
	`used_at` integer,
	`saved_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `hazard_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`hazard_type` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`radius_m` integer NOT NULL,
	`note` text,
	`photo_path` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `hazard_snapshots` (
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`fetched_at` integer NOT NULL,
	`hazards` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `hazard_warnings` (
	`walk_id` text NOT NULL,
	`hazard_id` text NOT NULL,
	`hazard_type` text NOT NULL,
	`warned_at` integer NOT NULL,
	`vote` text,
	PRIMARY KEY(`walk_id`, `hazard_id`)
);
--> statement-breakpoint
CREATE TABLE `pet_revocations` (
	`pet_id` text PRIMARY KEY NOT NULL,
	`revoked_user_id` text
);
--> statement-breakpoint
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
CREATE TABLE `reminder_log_entries` (
	`reminder_id` text NOT NULL,
	`scheduled_at` text NOT NULL,
	`status` text NOT NULL,
	`actual_at` text NOT NULL,
	`actual_timestamp_ms` integer NOT NULL,
	`amount` text,
	`deducted_quantity` real DEFAULT 0 NOT NULL,
	PRIMARY KEY(`reminder_id`, `scheduled_at`),
	FOREIGN KEY (`reminder_id`) REFERENCES `reminders`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reminder_log_entries_actual_time` ON `reminder_log_entries` (`reminder_id`,`status`,`actual_timestamp_ms`);--> statement-breakpoint
CREATE TABLE `reminder_schedules` (
	`reminder_id` text NOT NULL,
	`from_date` text NOT NULL,
	`rule` text NOT NULL,
	`is_suspended` integer NOT NULL,
	`first_day_times` text NOT NULL,
	`prior_count` integer NOT NULL,
	`waived_times` text NOT NULL,
	`open_from_at` text NOT NULL,
	PRIMARY KEY(`reminder_id`, `from_date`),
	FOREIGN KEY (`reminder_id`) REFERENCES `reminders`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`pet_id` text NOT NULL,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`amount` text,
	`instructions` text,
	`is_paused` integer DEFAULT false NOT NULL,
	`supply` text,
	`snooze` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`pet_id`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reminders_pet_id` ON `reminders` (`pet_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `vaccine_doses` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`given_date` text NOT NULL,
	`vet` text,
	`batch` text,
	`is_booster` integer DEFAULT false NOT NULL,
	`ends_series` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `vaccine_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `vaccine_doses_item_date` ON `vaccine_doses` (`item_id`,`given_date`);--> statement-breakpoint
CREATE TABLE `vaccine_items` (
	`id` text PRIMARY KEY NOT NULL,
	`pet_id` text NOT NULL,
	`protocol_key` text,
	`custom_name` text,
	`start_date` text NOT NULL,
	`due_date_override` text,
	`interval_count` integer,
	`interval_unit` text DEFAULT 'months' NOT NULL,
	`booster_weeks_override` integer,
	`is_stopped` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`pet_id`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "vaccine_items_interval_count" CHECK(interval_count > 0),
	CONSTRAINT "vaccine_items_booster_weeks" CHECK(booster_weeks_override BETWEEN 2 AND 6)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `vaccine_items_pet_protocol` ON `vaccine_items` (`pet_id`,`protocol_key`);--> statement-breakpoint
CREATE TABLE `active_walks` (
	`id` text PRIMARY KEY NOT NULL,
	`pet_id` text NOT NULL,
	`started_at` integer NOT NULL,
	FOREIGN KEY (`pet_id`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `active_walks_pet_id_unique` ON `active_walks` (`pet_id`);--> statement-breakpoint
CREATE TABLE `walk_event_batches` (
	`id` integer PRIMARY KEY NOT NULL,
	`walk_id` text NOT NULL,
	`events` text NOT NULL,
	FOREIGN KEY (`walk_id`) REFERENCES `active_walks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `walk_event_batches_walk_id` ON `walk_event_batches` (`walk_id`);--> statement-breakpoint
CREATE TABLE `walk_routes` (
	`walk_id` text PRIMARY KEY NOT NULL,
	`route` text NOT NULL,
	FOREIGN KEY (`walk_id`) REFERENCES `walks`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `walks` (
	`id` text PRIMARY KEY NOT NULL,
	`pet_id` text NOT NULL,
	`started_at` integer NOT NULL,
	`ended_at` integer NOT NULL,
	`distance_m` real NOT NULL,
	`duration_s` integer NOT NULL,
	`kcal` real NOT NULL,
	`potty_pins` text NOT NULL,
	FOREIGN KEY (`pet_id`) REFERENCES `pets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `walks_pet_id_started_at` ON `walks` (`pet_id`,`started_at`);
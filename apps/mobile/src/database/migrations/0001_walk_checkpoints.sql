CREATE TABLE `walk_checkpoints` (
	`walk_id` text PRIMARY KEY NOT NULL,
	`app_version` text NOT NULL,
	`last_batch_id` integer NOT NULL,
	`state` text NOT NULL,
	`path` blob NOT NULL,
	FOREIGN KEY (`walk_id`) REFERENCES `active_walks`(`id`) ON UPDATE no action ON DELETE cascade
);

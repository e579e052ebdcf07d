CREATE TABLE `additions` (
	`id` text PRIMARY KEY NOT NULL,
	`batch_id` text NOT NULL,
	`added_at` text NOT NULL,
	`ingredient` text NOT NULL,
	`amount` real NOT NULL,
	`unit` text NOT NULL,
	`note` text,
	`category` text,
	`abv_percent` real,
	FOREIGN KEY (`batch_id`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "additions_amount" CHECK(amount > 0)
);
--> statement-breakpoint
CREATE INDEX `additions_by_batch` ON `additions` (`batch_id`,`added_at`);--> statement-breakpoint
CREATE TABLE `batches` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`style` text NOT NULL,
	`base` text NOT NULL,
	`start_date` text NOT NULL,
	`volume` real NOT NULL,
	`volume_unit` text NOT NULL,
	`yeast` text,
	`notes` text,
	`status` text NOT NULL,
	`finished_at` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	CONSTRAINT "batches_name" CHECK(name <> ''),
	CONSTRAINT "batches_status" CHECK(status in ('active', 'finished')),
	CONSTRAINT "batches_volume" CHECK(volume >= 0)
);
--> statement-breakpoint
CREATE INDEX `batches_by_status` ON `batches` (`status`,`start_date`);--> statement-breakpoint
CREATE TABLE `bottle_lots` (
	`id` text PRIMARY KEY NOT NULL,
	`batch_id` text NOT NULL,
	`bottled_at` text NOT NULL,
	`size_ml` integer NOT NULL,
	`count_start` integer NOT NULL,
	`count_left` integer NOT NULL,
	FOREIGN KEY (`batch_id`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "bottle_lots_counts" CHECK(count_start >= 1 and count_left >= 0)
);
--> statement-breakpoint
CREATE INDEX `bottle_lots_by_batch` ON `bottle_lots` (`batch_id`,`bottled_at`);--> statement-breakpoint
CREATE TABLE `cellar_operations` (
	`id` text PRIMARY KEY NOT NULL,
	`batch_id` text NOT NULL,
	`performed_at` text NOT NULL,
	`kind` text NOT NULL,
	`volume_after_l` real,
	`note` text,
	FOREIGN KEY (`batch_id`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "cellar_operations_volume" CHECK(volume_after_l > 0)
);
--> statement-breakpoint
CREATE INDEX `cellar_operations_by_batch` ON `cellar_operations` (`batch_id`,`performed_at`);--> statement-breakpoint
CREATE TABLE `lab_tests` (
	`id` text PRIMARY KEY NOT NULL,
	`batch_id` text NOT NULL,
	`tested_at` text NOT NULL,
	`ph` real,
	`ta_gl` real,
	`free_so2_mgl` real,
	`note` text,
	FOREIGN KEY (`batch_id`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "lab_tests_measurement" CHECK(coalesce(ph, ta_gl, free_so2_mgl) is not null)
);
--> statement-breakpoint
CREATE INDEX `lab_tests_by_batch` ON `lab_tests` (`batch_id`,`tested_at`);--> statement-breakpoint
CREATE TABLE `label_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`batch_id` text NOT NULL,
	`template` text NOT NULL,
	`title` text NOT NULL,
	`vintage` integer,
	`style_text` text NOT NULL,
	`abv_text` text NOT NULL,
	`free_text` text NOT NULL,
	`bg_color` text NOT NULL,
	`text_color` text NOT NULL,
	`font` text NOT NULL,
	`text_scale` real NOT NULL,
	`image_file` text,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`batch_id`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `label_settings_by_batch` ON `label_settings` (`batch_id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`batch_id` text NOT NULL,
	`file_name` text NOT NULL,
	`caption` text,
	`taken_at` text NOT NULL,
	FOREIGN KEY (`batch_id`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_by_batch` ON `photos` (`batch_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `photos_by_file_name` ON `photos` (`file_name`);--> statement-breakpoint
CREATE TABLE `readings` (
	`id` text PRIMARY KEY NOT NULL,
	`batch_id` text NOT NULL,
	`taken_at` text NOT NULL,
	`sg` real NOT NULL,
	`temp_c` real,
	`ph` real,
	`ta_gl` real,
	`note` text,
	`instrument` text,
	`measured_brix` real,
	FOREIGN KEY (`batch_id`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "readings_sg" CHECK(sg between 0.98 and 1.2),
	CONSTRAINT "readings_ph" CHECK(ph between 2.5 and 4.5)
);
--> statement-breakpoint
CREATE INDEX `readings_by_batch` ON `readings` (`batch_id`,`taken_at`,`sg`);--> statement-breakpoint
CREATE INDEX `readings_with_acidity` ON `readings` (`batch_id`,`taken_at`) WHERE ph is not null or ta_gl is not null;--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`batch_id` text,
	`title` text NOT NULL,
	`due_at` text NOT NULL,
	`remind` integer NOT NULL,
	`notification_id` text,
	`done` integer NOT NULL,
	`done_at` text,
	`source` text NOT NULL,
	`suggestion_key` text,
	`repeat_interval_days` integer,
	FOREIGN KEY (`batch_id`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "tasks_title" CHECK(title <> '')
);
--> statement-breakpoint
CREATE INDEX `tasks_by_batch` ON `tasks` (`batch_id`);--> statement-breakpoint
CREATE INDEX `tasks_by_due_time` ON `tasks` (`done`,`due_at`);--> statement-breakpoint
CREATE INDEX `tasks_by_done_time` ON `tasks` (`done`,`done_at`);--> statement-breakpoint
CREATE INDEX `tasks_by_suggestion` ON `tasks` (`suggestion_key`);--> statement-breakpoint
CREATE TABLE `tasting_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`batch_id` text NOT NULL,
	`tasted_at` text NOT NULL,
	`appearance` text,
	`aroma` text,
	`palate` text,
	`score` integer,
	`notes` text,
	FOREIGN KEY (`batch_id`) REFERENCES `batches`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "tasting_notes_score" CHECK(score between 1 and 5)
);
--> statement-breakpoint
CREATE INDEX `tasting_notes_by_batch` ON `tasting_notes` (`batch_id`,`tasted_at`);
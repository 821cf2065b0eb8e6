CREATE TABLE `analyses` (
	`id` text PRIMARY KEY NOT NULL,
	`run_id` text NOT NULL,
	`sample_id` text NOT NULL,
	`rank` integer NOT NULL,
	`master_id` text NOT NULL,
	`master_name` text NOT NULL,
	`master_version` integer NOT NULL,
	`distance_km` real,
	`created_at` text NOT NULL,
	`best_end_year` integer,
	`candidates` text NOT NULL,
	`acceptance` text,
	`master_source_text` text NOT NULL,
	FOREIGN KEY (`run_id`) REFERENCES `analysis_runs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `analyses_run_rank` ON `analyses` (`run_id`,`rank`);--> statement-breakpoint
CREATE TABLE `analysis_runs` (
	`id` text PRIMARY KEY NOT NULL,
	`sample_id` text NOT NULL,
	`created_at` text NOT NULL,
	`method` text NOT NULL,
	`library_version` integer NOT NULL,
	`outdated` integer NOT NULL,
	`estimate` text NOT NULL,
	`widths_um` text NOT NULL,
	`searched_master_ids` text NOT NULL,
	FOREIGN KEY (`sample_id`) REFERENCES `samples`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `analysis_runs_sample` ON `analysis_runs` (`sample_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `analysis_runs_created_at` ON `analysis_runs` (`created_at`,`sample_id`);--> statement-breakpoint
CREATE TABLE `masters` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`species` text NOT NULL,
	`scientific_name` text,
	`region` text NOT NULL,
	`chronology_type` text NOT NULL,
	`first_year` integer NOT NULL,
	`last_year` integer NOT NULL,
	`tree_count` integer NOT NULL,
	`lat` real,
	`lon` real,
	`version` integer NOT NULL,
	`retired` integer NOT NULL,
	`origin` text NOT NULL,
	`site_codes` text NOT NULL,
	`member_sample_ids` text NOT NULL,
	`source_text` text NOT NULL,
	`sample_depth` blob,
	`indices` blob NOT NULL
);
--> statement-breakpoint
CREATE INDEX `masters_origin` ON `masters` (`origin`,`retired`,`version`,`first_year`,`last_year`,`name`);--> statement-breakpoint
CREATE TABLE `staged_masters` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`species` text NOT NULL,
	`scientific_name` text,
	`region` text NOT NULL,
	`chronology_type` text NOT NULL,
	`first_year` integer NOT NULL,
	`last_year` integer NOT NULL,
	`tree_count` integer NOT NULL,
	`lat` real,
	`lon` real,
	`version` integer NOT NULL,
	`retired` integer NOT NULL,
	`origin` text NOT NULL,
	`site_codes` text NOT NULL,
	`member_sample_ids` text NOT NULL,
	`source_text` text NOT NULL,
	`sample_depth` blob,
	`indices` blob NOT NULL
);
--> statement-breakpoint
CREATE INDEX `staged_masters_version` ON `staged_masters` (`version`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`site_name` text NOT NULL,
	`region` text NOT NULL,
	`lat` real,
	`lon` real,
	`notes` text NOT NULL,
	`sapwood_model_id` text,
	`archived` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `projects_archived` ON `projects` (`archived`,`updated_at`);--> statement-breakpoint
CREATE TABLE `samples` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`sample_id` text NOT NULL,
	`species` text NOT NULL,
	`site_name` text NOT NULL,
	`unit_source` text NOT NULL,
	`ring_count` integer NOT NULL,
	`pith` integer NOT NULL,
	`bark_edge` integer NOT NULL,
	`sapwood_ring_count` integer,
	`status` text NOT NULL,
	`dated_start_year` integer,
	`dated_end_year` integer,
	`accepted_analysis_id` text,
	`updated_at` text NOT NULL,
	`sample_id_key` text NOT NULL,
	`species_key` text NOT NULL,
	`site_key` text NOT NULL,
	`widths_um` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `samples_project_sample_id` ON `samples` (`project_id`,`sample_id`);--> statement-breakpoint
CREATE INDEX `samples_updated_at` ON `samples` (`updated_at`);--> statement-breakpoint
CREATE INDEX `samples_status` ON `samples` (`status`);--> statement-breakpoint
CREATE INDEX `samples_sample_id_key` ON `samples` (`sample_id_key`);--> statement-breakpoint
CREATE INDEX `samples_species_key` ON `samples` (`species_key`);--> statement-breakpoint
CREATE INDEX `samples_site_key` ON `samples` (`site_key`);--> statement-breakpoint
CREATE TABLE `site_datings` (
	`project_id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`library_version` integer NOT NULL,
	`master_versions` text NOT NULL,
	`request` text NOT NULL,
	`result` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);

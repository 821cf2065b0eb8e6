CREATE TABLE `site_datings` (
	`project_id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`library_version` integer NOT NULL,
	`master_versions` text NOT NULL,
	`request` text NOT NULL,
	`result` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);

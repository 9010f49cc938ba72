CREATE TABLE `assessments` (
	`note_id` text PRIMARY KEY NOT NULL,
	`anticipated` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `differentials` (
	`id` text PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	`order` integer NOT NULL,
	`text` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `differentials_by_note` ON `differentials` (`note_id`);--> statement-breakpoint
CREATE TABLE `evacuations` (
	`note_id` text PRIMARY KEY NOT NULL,
	`urgency` text,
	`mode` text DEFAULT 'Undecided' NOT NULL,
	`reasons` text DEFAULT '' NOT NULL,
	`conditions` text DEFAULT '' NOT NULL,
	`destination` text DEFAULT '' NOT NULL,
	`handover_to` text DEFAULT '' NOT NULL,
	`handover_at` integer,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `exam_findings` (
	`note_id` text NOT NULL,
	`region` text NOT NULL,
	`state` text DEFAULT 'NotExamined' NOT NULL,
	`text` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`note_id`, `region`),
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `interventions` (
	`entry_order` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`note_id` text NOT NULL,
	`at` integer NOT NULL,
	`description` text DEFAULT '' NOT NULL,
	`response` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `interventions_id_unique` ON `interventions` (`id`);--> statement-breakpoint
CREATE INDEX `interventions_by_note` ON `interventions` (`note_id`);--> statement-breakpoint
CREATE TABLE `notes` (
	`patient_number` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`status` text DEFAULT 'Draft' NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`completed_at` integer,
	`utc_offset_minutes` integer NOT NULL,
	`is_incident_time_entered` integer DEFAULT false NOT NULL,
	`is_edited_after_completion` integer DEFAULT false NOT NULL,
	`patient_label` text DEFAULT '' NOT NULL,
	`age` text,
	`sex` text,
	`weight` text,
	`emergency_contact` text DEFAULT '' NOT NULL,
	`incident_at` integer NOT NULL,
	`location_text` text DEFAULT '' NOT NULL,
	`provider_name` text DEFAULT '' NOT NULL,
	`search_text` text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `notes_id_unique` ON `notes` (`id`);--> statement-breakpoint
CREATE INDEX `notes_list` ON `notes` (`created_at`,`patient_number`,`status`,`search_text`);--> statement-breakpoint
CREATE TABLE `pending_entries` (
	`entry_order` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`note_id` text NOT NULL,
	`entry` text NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pending_entries_id_unique` ON `pending_entries` (`id`);--> statement-breakpoint
CREATE INDEX `pending_entries_by_note` ON `pending_entries` (`note_id`);--> statement-breakpoint
CREATE TABLE `plan_extras` (
	`note_id` text PRIMARY KEY NOT NULL,
	`monitoring` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `subjectives` (
	`note_id` text PRIMARY KEY NOT NULL,
	`chief_complaint` text DEFAULT '' NOT NULL,
	`mechanism` text DEFAULT '' NOT NULL,
	`onset_at` integer,
	`symptoms` text DEFAULT '' NOT NULL,
	`allergies` text DEFAULT '' NOT NULL,
	`medications` text DEFAULT '' NOT NULL,
	`history` text DEFAULT '' NOT NULL,
	`last_intake` text DEFAULT '' NOT NULL,
	`events` text DEFAULT '' NOT NULL,
	`pain_score` integer,
	`notes` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `vital_sets` (
	`entry_order` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`note_id` text NOT NULL,
	`taken_at` integer NOT NULL,
	`hr` integer,
	`rr` integer,
	`spo2` integer,
	`sbp` integer,
	`dbp` integer,
	`temp_c` real,
	`avpu` text,
	`orientation` integer,
	`pulse_strength` text,
	`pulse_rhythm` text,
	`radial_pulse` text,
	`breathing_effort` text,
	`breathing_rhythm` text,
	`pupils` text,
	`pain_score` integer,
	`skin_color` text,
	`skin_temperature` text,
	`skin_moisture` text,
	`skin` text DEFAULT '' NOT NULL,
	`note` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `vital_sets_id_unique` ON `vital_sets` (`id`);--> statement-breakpoint
CREATE INDEX `vital_sets_by_note` ON `vital_sets` (`note_id`,`taken_at`);
CREATE TABLE `note_items` (
	`entry_order` integer PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	`list` text NOT NULL,
	`id` text NOT NULL,
	`item` text NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `note_items_by_note` ON `note_items` (`note_id`,`list`,`id`);--> statement-breakpoint
CREATE TABLE `pending_rebuilds` (
	`id` integer PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE `evacuations` ADD `outcome` text;--> statement-breakpoint
ALTER TABLE `evacuations` ADD `outcome_at` integer;--> statement-breakpoint
ALTER TABLE `evacuations` ADD `outcome_party` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `exam_findings` ADD `noted_at` integer;--> statement-breakpoint
ALTER TABLE `exam_findings` ADD `unable_reason` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `exam_findings` ADD `unable_at` integer;--> statement-breakpoint
ALTER TABLE `interventions` ADD `sort_at` integer;--> statement-breakpoint
ALTER TABLE `interventions` ADD `category` text;--> statement-breakpoint
ALTER TABLE `interventions` ADD `volume_ml` integer;--> statement-breakpoint
ALTER TABLE `interventions` ADD `is_ongoing` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `interventions` ADD `stopped_at` integer;--> statement-breakpoint
ALTER TABLE `interventions` ADD `response_at` integer;--> statement-breakpoint
ALTER TABLE `notes` ADD `unitemized_edit_at` integer;--> statement-breakpoint
ALTER TABLE `notes` ADD `incident_id` text;--> statement-breakpoint
CREATE INDEX `notes_by_incident` ON `notes` (`incident_id`);--> statement-breakpoint
ALTER TABLE `subjectives` ADD `position_found` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `vital_sets` ADD `sort_at` integer;--> statement-breakpoint
ALTER TABLE `vital_sets` ADD `out_of_range_temp_c` real;--> statement-breakpoint
ALTER TABLE `vital_sets` ADD `gcs` integer;--> statement-breakpoint
ALTER TABLE `vital_sets` ADD `glucose` text;--> statement-breakpoint
ALTER TABLE `vital_sets` ADD `breathing_depth` text;--> statement-breakpoint
UPDATE `notes` SET `unitemized_edit_at` = `updated_at` WHERE `is_edited_after_completion`;--> statement-breakpoint
UPDATE `evacuations` SET `outcome_at` = `handover_at`, `outcome_party` = `handover_to`,
	`outcome` = iif(`handover_at` IS NULL AND trim(`handover_to`, char(9, 10, 13, 32)) = '', NULL, 'HandedOver')
WHERE `handover_at` IS NOT NULL OR `handover_to` != '';--> statement-breakpoint
UPDATE `vital_sets` SET `breathing_depth` = 'Shallow', `breathing_effort` = NULL WHERE `breathing_effort` = 'Shallow';--> statement-breakpoint
-- The JSON functions throw on malformed text, so each is guarded. Such a row is left as it is.
UPDATE `pending_entries` SET `entry` = json_set(`entry`,
	'$.openedAt', json_extract(`entry`, '$.record.takenAt'),
	'$.glucoseUnit', NULL,
	'$.record.kind', 'vitalSet',
	'$.record.sortAt', json_extract(`entry`, '$.record.takenAt'),
	'$.record.outOfRangeTempC', NULL,
	'$.record.gcs', NULL,
	'$.record.glucose', NULL,
	'$.record.breathingEffort', nullif(json_extract(`entry`, '$.record.breathingEffort'), 'Shallow'),
	'$.record.breathingDepth', iif(json_extract(`entry`, '$.record.breathingEffort') = 'Shallow', 'Shallow', NULL))
WHERE iif(json_valid(`entry`), json_extract(`entry`, '$.kind'), NULL) = 'vitalSet';--> statement-breakpoint
UPDATE `pending_entries` SET `entry` = json_set(`entry`,
	'$.openedAt', json_extract(`entry`, '$.record.at'),
	'$.record.kind', 'intervention',
	'$.record.sortAt', json_extract(`entry`, '$.record.at'),
	'$.record.category', NULL,
	'$.record.volumeMl', NULL,
	'$.record.isOngoing', json('false'),
	'$.record.stoppedAt', NULL,
	'$.record.responseAt', NULL)
WHERE iif(json_valid(`entry`), json_extract(`entry`, '$.kind'), NULL) = 'intervention';--> statement-breakpoint
-- In format 1, a failed VACUUM was not recorded, so a file from which a note was deleted is rebuilt once.
INSERT INTO `pending_rebuilds` SELECT 1 FROM `sqlite_sequence` WHERE `name` = 'notes' AND `seq` > (SELECT count(*) FROM `notes`);--> statement-breakpoint
ALTER TABLE `evacuations` DROP COLUMN `handover_to`;--> statement-breakpoint
ALTER TABLE `evacuations` DROP COLUMN `handover_at`;--> statement-breakpoint
ALTER TABLE `notes` DROP COLUMN `is_edited_after_completion`;

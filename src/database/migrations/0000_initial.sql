CREATE TABLE `calendar_choices` (
	`calendar_id` text NOT NULL,
	`title` text NOT NULL,
	`source_name` text NOT NULL,
	`is_selected` integer DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE `calendar_sync_states` (
	`id` integer PRIMARY KEY NOT NULL,
	`last_read_date` text,
	`tracking_start_date` text,
	`calendar_ids` text NOT NULL,
	`matching_signature` text NOT NULL,
	`revision` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `event_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`scope` text NOT NULL,
	`key` text NOT NULL,
	`title` text NOT NULL,
	`start_time_ms` integer NOT NULL,
	`student_id` text,
	`created_at_ms` integer NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `event_rules_by_key` ON `event_rules` (`scope`,`key`);--> statement-breakpoint
CREATE TABLE `unmatched_events` (
	`id` text PRIMARY KEY NOT NULL,
	`calendar_id` text NOT NULL,
	`calendar_event_id` text NOT NULL,
	`event_series_id` text,
	`original_start_time_ms` integer,
	`title` text NOT NULL,
	`start_time_ms` integer NOT NULL,
	`end_time_ms` integer NOT NULL,
	`local_date` text NOT NULL,
	`is_ignored` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `unmatched_events_by_date` ON `unmatched_events` (`local_date`);--> statement-breakpoint
CREATE INDEX `unmatched_events_by_event` ON `unmatched_events` (`calendar_event_id`);--> statement-breakpoint
CREATE TABLE `lessons` (
	`id` text PRIMARY KEY NOT NULL,
	`student_id` text NOT NULL,
	`start_time_ms` integer NOT NULL,
	`end_time_ms` integer NOT NULL,
	`local_date` text NOT NULL,
	`status` text DEFAULT 'scheduled' NOT NULL,
	`confirmed_at_ms` integer,
	`is_note_resolved` integer DEFAULT false NOT NULL,
	`source` text NOT NULL,
	`series_id` text,
	`calendar_id` text,
	`calendar_event_id` text,
	`event_series_id` text,
	`original_start_time_ms` integer,
	`event_title` text,
	`event_start_time_ms` integer,
	`event_status` text DEFAULT 'active' NOT NULL,
	`is_linked_by_rule` integer DEFAULT false NOT NULL,
	`is_charged` integer DEFAULT false NOT NULL,
	`paid_at_ms` integer,
	`package_id` text,
	`package_share_minor_units` integer,
	`is_trial` integer DEFAULT false NOT NULL,
	`override_price_minor_units` integer,
	`override_currency_code` text,
	`override_commission_basis_points` integer,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`package_id`) REFERENCES `packages`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `lessons_by_date` ON `lessons` (`local_date`,`start_time_ms`);--> statement-breakpoint
CREATE INDEX `lessons_by_start_time` ON `lessons` (`start_time_ms`);--> statement-breakpoint
CREATE INDEX `lessons_by_student` ON `lessons` (`student_id`,`start_time_ms`);--> statement-breakpoint
CREATE INDEX `lessons_by_student_status` ON `lessons` (`student_id`,`status`,`start_time_ms`);--> statement-breakpoint
CREATE INDEX `lessons_by_package` ON `lessons` (`package_id`);--> statement-breakpoint
CREATE INDEX `lessons_by_event` ON `lessons` (`calendar_event_id`);--> statement-breakpoint
CREATE INDEX `lessons_by_event_start` ON `lessons` (`event_start_time_ms`) WHERE event_start_time_ms is not null;--> statement-breakpoint
CREATE INDEX `lessons_needing_note` ON `lessons` (`end_time_ms`) WHERE is_note_resolved = 0 and status in ('scheduled', 'held');--> statement-breakpoint
CREATE INDEX `lessons_scheduled` ON `lessons` (`start_time_ms`) WHERE status = 'scheduled';--> statement-breakpoint
CREATE INDEX `lessons_unpaid` ON `lessons` (`student_id`,`local_date`) WHERE is_charged = 1 and paid_at_ms is null and package_id is null;--> statement-breakpoint
CREATE TABLE `lesson_timers` (
	`lesson_id` text PRIMARY KEY NOT NULL,
	`duration_ms` integer NOT NULL,
	`end_time_ms` integer NOT NULL,
	`paused_at_ms` integer,
	FOREIGN KEY (`lesson_id`) REFERENCES `lessons`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `packages` (
	`id` text PRIMARY KEY NOT NULL,
	`student_id` text NOT NULL,
	`lesson_count` integer NOT NULL,
	`initial_used_count` integer DEFAULT 0 NOT NULL,
	`price_minor_units` integer NOT NULL,
	`currency_code` text NOT NULL,
	`purchase_date` text NOT NULL,
	`paid_at_ms` integer,
	`renewal_threshold` integer DEFAULT 1 NOT NULL,
	`created_at_ms` integer NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `packages_by_student` ON `packages` (`student_id`,`purchase_date`);--> statement-breakpoint
CREATE TABLE `price_records` (
	`id` text PRIMARY KEY NOT NULL,
	`student_id` text NOT NULL,
	`effective_from_date` text,
	`platform` text NOT NULL,
	`price_minor_units` integer,
	`currency_code` text NOT NULL,
	`commission_basis_points` integer NOT NULL,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `price_records_by_student` ON `price_records` (`student_id`,`effective_from_date`);--> statement-breakpoint
CREATE TABLE `error_tags` (
	`id` text PRIMARY KEY NOT NULL,
	`custom_label` text,
	`is_archived` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `homework` (
	`lesson_id` text PRIMARY KEY NOT NULL,
	`student_id` text NOT NULL,
	`done_at_ms` integer,
	FOREIGN KEY (`lesson_id`) REFERENCES `notes`(`lesson_id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`student_id`) REFERENCES `students`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `homework_by_student` ON `homework` (`student_id`,`done_at_ms`);--> statement-breakpoint
CREATE TABLE `note_drafts` (
	`lesson_id` text PRIMARY KEY NOT NULL,
	`content` text NOT NULL,
	`updated_at_ms` integer NOT NULL,
	FOREIGN KEY (`lesson_id`) REFERENCES `lessons`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `note_error_tags` (
	`lesson_id` text NOT NULL,
	`error_tag_id` text NOT NULL,
	PRIMARY KEY(`lesson_id`, `error_tag_id`),
	FOREIGN KEY (`lesson_id`) REFERENCES `notes`(`lesson_id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`error_tag_id`) REFERENCES `error_tags`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `note_error_tags_by_tag` ON `note_error_tags` (`error_tag_id`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` integer PRIMARY KEY NOT NULL,
	`lesson_id` text NOT NULL,
	`covered_text` text DEFAULT '' NOT NULL,
	`errors_text` text DEFAULT '' NOT NULL,
	`homework_text` text DEFAULT '' NOT NULL,
	`plan_text` text DEFAULT '' NOT NULL,
	`other_notes_text` text DEFAULT '' NOT NULL,
	`character_tokens` text DEFAULT '' NOT NULL,
	`updated_at_ms` integer NOT NULL,
	FOREIGN KEY (`lesson_id`) REFERENCES `lessons`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `notes_lessonId_unique` ON `notes` (`lesson_id`);--> statement-breakpoint
CREATE TABLE `cover_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`data_uri` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`is_onboarding_complete` integer DEFAULT false NOT NULL,
	`tutor_name` text DEFAULT '' NOT NULL,
	`currency_code` text NOT NULL,
	`tracking_start_date` text NOT NULL,
	`interface_language` text,
	`dictation_language` text,
	`theme_name` text DEFAULT 'forest' NOT NULL,
	`color_scheme` text DEFAULT 'system' NOT NULL,
	`is_lesson_reminder_enabled` integer DEFAULT true NOT NULL,
	`reminder_lead_minutes` integer DEFAULT 15 NOT NULL,
	`is_note_prompt_enabled` integer DEFAULT true NOT NULL,
	`is_evening_summary_enabled` integer DEFAULT true NOT NULL,
	`evening_summary_minute_of_day` integer DEFAULT 1200 NOT NULL,
	`is_morning_summary_enabled` integer DEFAULT false NOT NULL,
	`morning_summary_minute_of_day` integer DEFAULT 480 NOT NULL,
	`at_risk_threshold_days` integer DEFAULT 21 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `students` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`match_keys` text DEFAULT '[]' NOT NULL,
	`language` text NOT NULL,
	`level` text,
	`goal` text DEFAULT '' NOT NULL,
	`meeting_url` text DEFAULT '' NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`created_at_ms` integer NOT NULL,
	`archived_at_ms` integer,
	`snoozed_until_ms` integer,
	`message_opened_at_ms` integer,
	`renewal_reminder_time_ms` integer
);
--> statement-breakpoint
CREATE INDEX `students_by_archived_time` ON `students` (`archived_at_ms`);
--> statement-breakpoint
INSERT INTO error_tags (id) VALUES
  ('verbTenses'), ('prepositions'), ('wordOrder'), ('articles'), ('pronunciation'),
  ('falseFriends'), ('vocabulary'), ('conjugation'), ('gender'), ('agreement'),
  ('plurals'), ('pronouns'), ('spelling'), ('questions'), ('fluency');

--> statement-breakpoint
-- The tokenizer removes diacritics. This view also folds the letters that have no Unicode decomposition, as
-- normalizeText does for the query.
CREATE VIEW search_documents AS
SELECT note_id, student_id,
  replace(replace(replace(replace(replace(replace(replace(replace(replace(replace(replace(replace(replace(body,
    'ł', 'l'), 'Ł', 'l'), 'ø', 'o'), 'Ø', 'o'), 'ß', 'ss'), 'ẞ', 'ss'), 'đ', 'd'), 'Đ', 'd'), 'ı', 'i'),
    'œ', 'oe'), 'Œ', 'oe'), 'æ', 'ae'), 'Æ', 'ae') AS body
FROM (
  SELECT id AS note_id, NULL AS student_id,
    concat_ws(' ', covered_text, errors_text, homework_text, plan_text, other_notes_text) AS body
  FROM notes
  UNION ALL
  SELECT NULL, id, concat_ws(' ', name, match_keys, goal, notes) FROM students
);
--> statement-breakpoint
-- Only cased letters and numbers form tokens. The characters column spells the other scripts with them.
CREATE VIRTUAL TABLE note_search USING fts5(
  body, characters, content = '', contentless_delete = 1, prefix = '1 2 3',
  tokenize = "unicode61 remove_diacritics 2 categories 'Lu Ll Lt N*'"
);
--> statement-breakpoint
CREATE TRIGGER note_search_after_insert AFTER INSERT ON notes BEGIN
  INSERT INTO note_search (rowid, body, characters)
  SELECT note_id, body, new.character_tokens FROM search_documents WHERE note_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER note_search_after_delete AFTER DELETE ON notes BEGIN
  DELETE FROM note_search WHERE rowid = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER note_search_after_update AFTER UPDATE ON notes BEGIN
  DELETE FROM note_search WHERE rowid = old.id;
  INSERT INTO note_search (rowid, body, characters)
  SELECT note_id, body, new.character_tokens FROM search_documents WHERE note_id = new.id;
END;
--> statement-breakpoint
-- The id is a column, because VACUUM can renumber the implicit rowid of students.
CREATE VIRTUAL TABLE student_search USING fts5(
  student_id UNINDEXED, body,
  tokenize = "unicode61 remove_diacritics 2 categories 'Lu Ll Lt N*'"
);
--> statement-breakpoint
CREATE TRIGGER student_search_after_insert AFTER INSERT ON students BEGIN
  INSERT INTO student_search SELECT student_id, body FROM search_documents WHERE student_id = new.id;
END;
--> statement-breakpoint
CREATE TRIGGER student_search_after_delete AFTER DELETE ON students BEGIN
  DELETE FROM student_search WHERE student_id = old.id;
END;
--> statement-breakpoint
CREATE TRIGGER student_search_after_update AFTER UPDATE OF name, match_keys, goal, notes ON students BEGIN
  DELETE FROM student_search WHERE student_id = old.id;
  INSERT INTO student_search SELECT student_id, body FROM search_documents WHERE student_id = new.id;
END;

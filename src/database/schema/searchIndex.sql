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

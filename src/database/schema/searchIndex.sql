CREATE VIRTUAL TABLE note_search USING fts5(
  covered_text, errors_text, homework_text, plan_text, other_notes_text,
  content = 'notes', content_rowid = 'id', tokenize = 'unicode61 remove_diacritics 2'
);
--> statement-breakpoint
CREATE TRIGGER note_search_after_insert AFTER INSERT ON notes BEGIN
  INSERT INTO note_search (rowid, covered_text, errors_text, homework_text, plan_text, other_notes_text)
  VALUES (new.id, new.covered_text, new.errors_text, new.homework_text, new.plan_text, new.other_notes_text);
END;
--> statement-breakpoint
CREATE TRIGGER note_search_after_delete AFTER DELETE ON notes BEGIN
  INSERT INTO note_search (note_search, rowid, covered_text, errors_text, homework_text, plan_text, other_notes_text)
  VALUES ('delete', old.id, old.covered_text, old.errors_text, old.homework_text, old.plan_text, old.other_notes_text);
END;
--> statement-breakpoint
CREATE TRIGGER note_search_after_update AFTER UPDATE ON notes BEGIN
  INSERT INTO note_search (note_search, rowid, covered_text, errors_text, homework_text, plan_text, other_notes_text)
  VALUES ('delete', old.id, old.covered_text, old.errors_text, old.homework_text, old.plan_text, old.other_notes_text);
  INSERT INTO note_search (rowid, covered_text, errors_text, homework_text, plan_text, other_notes_text)
  VALUES (new.id, new.covered_text, new.errors_text, new.homework_text, new.plan_text, new.other_notes_text);
END;

INSERT INTO error_tags (id) VALUES
  ('verbTenses'), ('prepositions'), ('wordOrder'), ('articles'), ('pronunciation'),
  ('falseFriends'), ('vocabulary'), ('conjugation'), ('gender'), ('agreement'),
  ('plurals'), ('pronouns'), ('spelling'), ('questions'), ('fluency');

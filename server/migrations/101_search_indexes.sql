-- Trigram indexes of `search_text`, which is already lowercased and without accents.
CREATE VIRTUAL TABLE products_search USING fts5 (
  search_text, content = products, content_rowid = search_key, tokenize = 'trigram case_sensitive 1', columnsize = 0
);
INSERT INTO products_search (products_search) VALUES ('rebuild');

CREATE TRIGGER products_index_insert AFTER INSERT ON products
BEGIN
  INSERT INTO products_search (rowid, search_text) VALUES (new.search_key, new.search_text);
END;
CREATE TRIGGER products_index_update AFTER UPDATE OF search_text ON products WHEN old.search_text != new.search_text
BEGIN
  INSERT INTO products_search (products_search, rowid, search_text) VALUES ('delete', old.search_key, old.search_text);
  INSERT INTO products_search (rowid, search_text) VALUES (new.search_key, new.search_text);
END;

ALTER TABLE customers ADD COLUMN search_text TEXT NOT NULL DEFAULT '';
-- The key of the search index. VACUUM may renumber rowids, but not this column.
ALTER TABLE customers ADD COLUMN search_key INTEGER NOT NULL DEFAULT 0;
UPDATE customers SET search_text = normalize_search_text(name), search_key = rowid;
CREATE UNIQUE INDEX customers_by_search_key ON customers (search_key);

CREATE VIRTUAL TABLE customers_search USING fts5 (
  search_text, content = customers, content_rowid = search_key, tokenize = 'trigram case_sensitive 1', columnsize = 0
);
INSERT INTO customers_search (customers_search) VALUES ('rebuild');

CREATE TRIGGER customers_index_insert AFTER INSERT ON customers
BEGIN
  INSERT INTO customers_search (rowid, search_text) VALUES (new.search_key, new.search_text);
END;
CREATE TRIGGER customers_index_update AFTER UPDATE OF search_text ON customers WHEN old.search_text != new.search_text
BEGIN
  INSERT INTO customers_search (customers_search, rowid, search_text) VALUES ('delete', old.search_key, old.search_text);
  INSERT INTO customers_search (rowid, search_text) VALUES (new.search_key, new.search_text);
END;

CREATE INDEX quotes_by_customer ON quotes (customer_id);

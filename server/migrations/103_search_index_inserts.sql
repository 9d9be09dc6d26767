-- database/searchIndex.ts indexes new rows. Inside a trigger, FTS5 flushes after every row, which slows an import.
DROP TRIGGER products_index_insert;
DROP TRIGGER customers_index_insert;

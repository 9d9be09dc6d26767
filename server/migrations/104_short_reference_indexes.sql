-- A document's short reference encodes the last ten digits of its id.
CREATE INDEX quotes_by_reference ON quotes (substr(id, -10));
CREATE INDEX orders_by_reference ON orders (substr(id, -10));

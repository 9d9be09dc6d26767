-- The business's terms when the order was placed. 0: due on receipt.
ALTER TABLE orders ADD COLUMN payment_terms_days INTEGER NOT NULL DEFAULT 0;

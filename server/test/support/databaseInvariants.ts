const VIOLATION_QUERIES = {
  integrity: `SELECT * FROM pragma_integrity_check WHERE integrity_check <> 'ok'`,
  foreignKeys: 'SELECT * FROM pragma_foreign_key_check',
  onHandEqualsMovements: `
    SELECT product_id FROM (
      SELECT product_id, location_id, on_hand AS qty FROM stock_levels
      UNION ALL SELECT product_id, location_id, -delta FROM stock_movements
    ) GROUP BY product_id, location_id HAVING sum(qty) <> 0`,
  reservedEqualsReservations: `
    SELECT product_id FROM (
      SELECT product_id, location_id, reserved AS qty FROM stock_levels
      UNION ALL SELECT product_id, location_id, -qty FROM reservations
    ) GROUP BY product_id, location_id HAVING sum(qty) <> 0`,
  documentsHaveLines: 'SELECT id FROM document_contents WHERE id NOT IN (SELECT content_id FROM document_lines)',
  ordersAreInFeed: 'SELECT id FROM orders WHERE id NOT IN (SELECT record_id FROM changes)',
};

/** Returns the names of the invariants that `database` violates. */
export function listViolatedInvariants(database) {
  return Object.keys(VIOLATION_QUERIES).filter(name => database.findRow(VIOLATION_QUERIES[name]));
}

import type {BusinessContext} from '../../context.ts';
import type {Database, StoredRow} from '../../database/database.ts';
import {recordChange} from '../../feed/changes.ts';
import type {Business} from './schemas.ts';

export function hasAnyBusiness(database: Database): boolean {
  return database.findRow('SELECT 1 FROM businesses LIMIT 1') !== undefined;
}

export function getBusiness(context: BusinessContext): Business {
  const row = context.database.getRow<StoredRow<Business, 'isSetupDismissed', 'wastePresets'>>(
    `SELECT id, name, currency, owner_id AS ownerId, color, logo_url AS logoUrl, terms,
       payment_instructions AS paymentInstructions, quote_expiry_days AS quoteExpiryDays,
       deposit_percent / 1e4 AS depositPercent, payment_terms_days AS paymentTermsDays,
       waste_presets AS wastePresets, is_setup_dismissed AS isSetupDismissed
     FROM businesses WHERE id = ?`,
    [context.businessId],
  );
  return {...row, wastePresets: JSON.parse(row.wastePresets), isSetupDismissed: row.isSetupDismissed === 1};
}

export function insertBusiness(context: BusinessContext, business: Business): void {
  context.database.run(
    `INSERT INTO businesses (id, name, currency, owner_id, color, logo_url, terms, payment_instructions,
       quote_expiry_days, deposit_percent, payment_terms_days, waste_presets, created_at)
     VALUES (@id, @name, @currency, @ownerId, @color, @logoUrl, @terms, @paymentInstructions,
       @quoteExpiryDays, round(@depositPercent * 1e4), @paymentTermsDays, @wastePresets, @now)`,
    {...business, wastePresets: JSON.stringify(business.wastePresets), now: context.now},
  );
  recordChange(context, 'businesses', business.id);
}

export function saveBusiness(context: BusinessContext, business: Business): void {
  context.database.run(
    `UPDATE businesses SET name = @name, currency = @currency, color = @color, logo_url = @logoUrl, terms = @terms,
       payment_instructions = @paymentInstructions, quote_expiry_days = @quoteExpiryDays,
       deposit_percent = round(@depositPercent * 1e4), payment_terms_days = @paymentTermsDays,
       waste_presets = @wastePresets, is_setup_dismissed = @isSetupDismissed
     WHERE id = @id`,
    {
      ...business,
      wastePresets: JSON.stringify(business.wastePresets),
      isSetupDismissed: Number(business.isSetupDismissed),
    },
  );
  recordChange(context, 'businesses', business.id);
}

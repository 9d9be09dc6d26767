import {v7 as createId} from 'uuid';
import {createBusinessContext, type RequestContext, type Runtime} from '../../context.ts';
import {makeColorReadable} from '../../domain/color.ts';
import {mergeFieldEdits} from '../../feed/fieldEdits.ts';
import {ApiError} from '../../http/apiError.ts';
import {runTransaction} from '../../transaction.ts';
import {createLocation} from '../locations/service.ts';
import type {SessionTokens} from '../sessions/schemas.ts';
import {hashPassword, startSession} from '../sessions/service.ts';
import {createUser} from '../users/service.ts';
import {getBusiness, hasAnyBusiness, insertBusiness, saveBusiness} from './queries.ts';
import type {RegisterBusinessInput, UpdateBusinessInput} from './schemas.ts';

const DEFAULT_SETTINGS = {
  color: '#4F46E5',
  logoUrl: null,
  terms:
    'Quantities are based on the measurements shown and are rounded up to full boxes. ' +
    'Color and grain vary between samples and dye lots. Subfloor repairs are quoted separately.',
  paymentInstructions: 'Please call or visit the store to pay by card, check or cash.',
  quoteExpiryDays: 30,
  depositPercent: 50,
  paymentTermsDays: 0,
  wastePresets: [
    {name: 'Straight', percent: 8},
    {name: 'Diagonal', percent: 15},
    {name: 'Herringbone', percent: 20},
  ],
  isSetupDismissed: false,
};

function assertRegistrationOpen({settings, database}: Runtime): void {
  if (settings.registrationMode === 'first-business' && hasAnyBusiness(database)) {
    throw new ApiError(403, 'registration_closed', 'REGISTRATION_MODE=first-business and a business already exists');
  }
}

export async function registerBusiness(runtime: Runtime, input: RegisterBusinessInput): Promise<SessionTokens> {
  const passwordHash = await hashPassword(input.password);
  const context = createBusinessContext(runtime, createId());
  const ownerId = createId();
  runTransaction(context, () => {
    assertRegistrationOpen(runtime);
    insertBusiness(context, {
      ...DEFAULT_SETTINGS,
      id: context.businessId,
      name: input.businessName,
      currency: input.currency,
      ownerId,
    });
    const locationId = createLocation(context, {
      name: input.locationName,
      address: '',
      taxRate: input.taxRate,
      timeZone: input.timeZone,
    });
    createUser(context, {
      id: ownerId,
      email: input.email,
      name: input.name,
      role: 'admin',
      locationIds: [locationId],
      passwordHash,
    });
  });
  return startSession(runtime, ownerId, input.deviceName);
}

export function updateBusiness(context: RequestContext, input: UpdateBusinessInput): string {
  // Emails, PDFs and customer pages put white text on the stored color.
  const color = input.color && makeColorReadable(input.color);
  saveBusiness(context, mergeFieldEdits(context, getBusiness(context), {...input, color}));
  return context.businessId;
}

export function setBusinessLogo(context: RequestContext, logoUrl: string | null): string {
  saveBusiness(context, {...getBusiness(context), logoUrl});
  return context.businessId;
}

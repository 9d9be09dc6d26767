import {v7 as createId} from 'uuid';
import type {BusinessContext, RequestContext} from '../../context.ts';
import {
  getDefaultTaxRate,
  priceContent,
  takeProductSnapshot,
  type ProductSnapshot,
} from '../../domain/documentContent.ts';
import {LIMITS} from '../../domain/limits.ts';
import {calculateRoomArea} from '../../domain/measurements.ts';
import {createFieldError} from '../../http/apiError.ts';
import {getCustomer} from '../customers/service.ts';
import {getAssignedLocation} from '../locations/service.ts';
import {getProductPricing} from '../products/service.ts';
import type {CostedLine, StoredContent} from './queries.ts';
import type {ContentInput, LineInput, SalesDocumentInput} from './schemas.ts';

function createOneOffSnapshot({name, unitPrice}: LineInput, lineIndex: number): ProductSnapshot {
  if (name === undefined || unitPrice === undefined) {
    throw createFieldError(`lines.${lineIndex}`, 'A line without productId requires name and unitPrice');
  }
  return {
    productId: null,
    sku: null,
    name,
    kind: 'service',
    unit: 'unit',
    coveragePerBox: null,
    rollWidth: null,
    listPrice: unitPrice,
    unitPrice,
    taxable: true,
  };
}

/** The input's values win over the catalog's: a line keeps what the customer saw, also for an archived product. */
function buildLine(context: BusinessContext, input: LineInput, lineIndex: number): CostedLine {
  if (input.rooms?.some(room => calculateRoomArea(room) <= 0)) {
    throw createFieldError(`lines.${lineIndex}.rooms`, 'Expected every room to have an area above 0');
  }
  const product = input.productId ? getProductPricing(context, input.productId) : undefined;
  const snapshot = product ? takeProductSnapshot(product) : createOneOffSnapshot(input, lineIndex);
  return {
    ...snapshot,
    wastePercent: 0,
    rooms: [],
    rollDirection: null,
    ...input,
    id: input.id ?? createId(),
    kind: product?.kind ?? input.kind ?? snapshot.kind,
    cost: product?.cost ?? null,
  };
}

function assertValidContent(content: StoredContent): void {
  if (content.discountPercent && content.discountAmount) {
    throw createFieldError('discountAmount', 'Expected either discountPercent or discountAmount, not both');
  }
  if ((content.discountAmount ?? 0) > content.subtotal) {
    throw createFieldError(
      'discountAmount',
      `discountAmount=${content.discountAmount} exceeds subtotal=${content.subtotal}`,
    );
  }
  if (content.subtotal > LIMITS.maxDocumentTotal) {
    throw createFieldError('lines', `subtotal=${content.subtotal} exceeds ${LIMITS.maxDocumentTotal}`);
  }
  if (content.lines.some(line => line.qty <= 0)) {
    throw createFieldError('lines', 'Expected every line to have a qty above 0');
  }
  if (new Set(content.lines.map(line => line.id)).size < content.lines.length) {
    throw createFieldError('lines', 'Expected every line id to be unique');
  }
}

export function buildContent(context: BusinessContext, input: ContentInput, defaultTaxRate: number): StoredContent {
  const content = priceContent({
    lines: input.lines.map((line, lineIndex) => buildLine(context, line, lineIndex)),
    discountPercent: input.discountPercent ?? null,
    discountAmount: input.discountAmount ?? null,
    taxRate: input.taxRate ?? defaultTaxRate,
    jobSiteAddress: input.jobSiteAddress ?? null,
    notes: input.notes ?? '',
  });
  assertValidContent(content);
  return content;
}

/** Checks the customer and the caller's access to the location, then prices a new quote or order. */
export function buildNewDocumentContent(context: RequestContext, input: SalesDocumentInput): StoredContent {
  const location = getAssignedLocation(context, input.locationId);
  const customer = getCustomer(context, input.customerId);
  return buildContent(context, input, getDefaultTaxRate(location, customer));
}

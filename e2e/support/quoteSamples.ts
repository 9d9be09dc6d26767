import {priceContent, type DraftLine} from '../../server/src/domain/documentContent.ts';
import type {QuoteDocumentSource} from '../../server/src/domain/documents/quoteDocument.ts';

export const CUSTOMER_NAME = 'Inès <script>document.title = "ran"</script> Carvalho-Müller de la Peña y Ørsted';
const THUMBNAIL_URL = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1 1"><rect width="1" height="1" fill="tan"/></svg>',
)}`;

function createLine(index: number): DraftLine {
  const isCarpet = index % 3 === 1;
  return {
    id: `line-${index}`,
    productId: 'oak',
    sku: `HW-${1000 + index}`,
    name:
      index % 3 === 0
        ? 'Château Réserve Wire-Brushed European White Oak Herringbone, Matte Hardwax Oil, 5 × 24'
        : 'Dune Berber',
    kind: 'goods',
    unit: 'sqft',
    coveragePerBox: isCarpet ? null : 23.77,
    rollWidth: isCarpet ? 12 : null,
    rollDirection: null,
    listPrice: 8.99,
    unitPrice: 8.49,
    taxable: true,
    requestedQty: 1,
    wastePercent: isCarpet ? 0 : 8,
    rooms: [
      {id: 'room', name: 'Living room', rectangles: [{lengthInches: 216, widthInches: 168, isSubtracted: false}]},
    ],
  };
}

/** A signed quote with long names, accents and markup in the customer's name. */
export function createQuoteSample(lineCount: number): QuoteDocumentSource {
  const content = priceContent({
    lines: Array.from({length: lineCount}, (_, index) => createLine(index)),
    discountPercent: 5,
    discountAmount: null,
    taxRate: 0.0825,
    jobSiteAddress: '92 Quarry Road, Fairview',
    notes: 'Furniture is moved by the customer.',
  });
  return {
    quote: {
      ...content,
      id: '0194f3a2-7c1e-7b55-9c3d-26aac40b8d71',
      number: 'Q-1087',
      revision: 2,
      createdAt: '2027-01-11T18:00:00.000Z',
      expiresAt: '2027-02-11T04:59:59.999Z',
      acceptance: {
        signature: {signerName: 'Inès Carvalho', path: 'M40 160L90 40L110 150L170 60L210 150L330 110L540 90'},
        method: 'onSite',
        at: '2027-01-11T18:48:00.000Z',
      },
    },
    business: {
      name: 'Riverside Floors',
      color: '#4F46E5',
      logoUrl: null,
      currency: 'USD',
      terms: 'A 50% deposit confirms the order. Natural materials vary in color and grain.',
    },
    location: {name: 'Riverside Showroom', address: '1200 River Road, Fairview', timeZone: 'America/New_York'},
    customer: {name: CUSTOMER_NAME, address: '418 Larkspur Lane', phone: '(555) 010-4471', email: 'ines@example.com'},
    salespersonName: 'Dana Whitfield',
    thumbnailUrls: {oak: THUMBNAIL_URL},
  };
}

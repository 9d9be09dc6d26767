import type {Quote} from '../../../server/src/modules/quotes/schemas.ts';
import type {DemoDealer, SeedStep} from './demoDealer.ts';

const SIGNATURE_POINT_COUNT = 160;

/** A looping stroke that narrows toward its end, like a quick signature. */
function drawSignature(): string {
  return Array.from({length: SIGNATURE_POINT_COUNT}, (_, index) => {
    const progress = index / SIGNATURE_POINT_COUNT;
    const angle = progress * 44;
    const height = (1 - progress) * (42 + 26 * Math.cos(angle / 3));
    const x = 50 + progress * 500 + height * 0.6 * Math.sin(angle + 0.7);
    const y = 115 - progress * 20 + height * Math.cos(angle);
    return `${index === 0 ? 'M' : 'L'}${Math.round(x)} ${Math.round(y)}`;
  }).join('');
}

function buildRoom(name: string, lengthFeet: number, widthFeet: number) {
  return {
    id: crypto.randomUUID(),
    name,
    rectangles: [{lengthInches: lengthFeet * 12, widthInches: widthFeet * 12, isSubtracted: false}],
  };
}

async function postToCustomerPage(
  link: string | null,
  action: string,
  fields: Record<string, string> = {},
): Promise<void> {
  const response = await fetch(`${link}/${action}`, {method: 'POST', body: new URLSearchParams(fields)});
  if (!response.ok) {
    throw new Error(`The customer page answered status=${response.status} for action=${action}`);
  }
}

function buildMeasuredQuote({buildDocument, getProduct}: DemoDealer, sku: string): object {
  const rooms = [buildRoom('Living room', 19, 15), buildRoom('Kitchen', 12.5, 11)];
  return {
    ...buildDocument('Grace Adeyemi', {}),
    lines: [
      {productId: getProduct(sku).id, requestedQty: 422.5, rooms, wastePercent: 8},
      {productId: getProduct('SV-7040').id, requestedQty: 422.5},
      {productId: getProduct('SV-7010').id, requestedQty: 422.5},
    ],
    discountPercent: 5,
    notes: 'Installation takes three days. We move the refrigerator and the range.',
  };
}

export const seedQuotes: SeedStep = async dealer => {
  const {clients, buildDocument, setClock, server} = dealer;
  const {sales, admin} = clients;

  function saveQuote(dayOffset: number, document: object, client = sales): Promise<Quote> {
    setClock(dayOffset, 9.25);
    return client.post<Quote>('/quotes', document);
  }

  async function sendQuote({id}: Quote, channel = 'email'): Promise<string> {
    const {link} = await sales.post<Quote>(`/quotes/${id}/send`, {channel});
    return server.url + new URL(link ?? '').pathname;
  }

  await sendQuote(await saveQuote(-41, buildDocument('Walter Nyberg', {'CP-5010': 384, 'SV-7030': 384})));
  await sendQuote(await saveQuote(-27, buildDocument('Fairview Public Library', {'LV-2020': 1850, 'SV-7050': 1})));

  const declinedLink = await sendQuote(
    await saveQuote(-12, buildDocument('Noah Lindqvist', {'HW-1040': 610, 'SV-7010': 610}), admin),
  );
  setClock(-9, 19.5);
  await postToCustomerPage(declinedLink, 'decline', {reason: 'Walnut is over our budget this year.'});

  const acceptedLink = await sendQuote(
    await saveQuote(-5, buildDocument('Rosa Delgado', {'TL-4020': 132, 'SV-7020': 132}), admin),
    'sms',
  );
  setClock(-2, 18.1);
  await postToCustomerPage(acceptedLink, 'view');
  setClock(-2, 18.3);
  await postToCustomerPage(acceptedLink, 'accept', {signerName: 'Rosa Delgado', path: drawSignature()});

  const signedQuote = await saveQuote(-3, buildDocument('Ines Carvalho', {'LV-2010': 430}));
  setClock(-3, 9.5);
  await sales.post(`/quotes/${signedQuote.id}/accept`, {
    signature: {signerName: 'Ines Carvalho', path: drawSignature()},
  });

  await saveQuote(-2, buildDocument('Joon Park', {'LM-3010': 540, 'SV-7050': 1}));

  const revisedQuote = await saveQuote(-1, buildMeasuredQuote(dealer, 'HW-1040'));
  setClock(-1, 11.5);
  await sales.post(`/quotes/${revisedQuote.id}/revisions`, buildMeasuredQuote(dealer, 'HW-1020'));
  setClock(-1, 11.6);
  const viewedLink = await sendQuote(revisedQuote);
  setClock(-1, 20.2);
  await postToCustomerPage(viewedLink, 'view');
};

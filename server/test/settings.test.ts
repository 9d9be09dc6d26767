import fc from 'fast-check';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {getContrastRatio, makeColorReadable, WHITE} from '../src/domain/color.ts';
import {createBusinessFixture, createSaleFixture} from './support/business.ts';

describe('business', () => {
  test('changes only the given settings', async () => {
    const {adminClient} = await createBusinessFixture();

    const response = await adminClient.patch('/business', {depositPercent: 33.33, terms: 'Net 30'});

    expect(response.body).toMatchObject({
      name: 'Test Floors',
      color: '#4F46E5',
      depositPercent: 33.33,
      terms: 'Net 30',
    });
  });

  test('applies quoteExpiryDays to new quotes', async () => {
    const {adminClient, documentInput} = await createSaleFixture();
    await adminClient.patch('/business', {quoteExpiryDays: 7});

    const quote = await adminClient.create('/quotes', documentInput);

    expect(quote.expiresAt).toBe('2027-02-28T04:59:59.999Z');
  });

  test('stores the payment terms', async () => {
    const {adminClient} = await createBusinessFixture();

    expect((await adminClient.patch('/business', {paymentTermsDays: 30})).body.paymentTermsDays).toBe(30);
  });

  test('keeps a color that is readable under white text', async () => {
    const {adminClient} = await createBusinessFixture();

    expect((await adminClient.patch('/business', {color: '#0f766e'})).body.color).toBe('#0F766E');
  });

  test('darkens yellow until white text is readable', async () => {
    const {adminClient} = await createBusinessFixture();

    const response = await adminClient.patch('/business', {color: '#FFFF00'});

    expect(getContrastRatio(response.body.color, WHITE)).toBeGreaterThanOrEqual(4.5);
  });

  test('finds a readable shade of any color against any other', () => {
    const colorArbitrary = fc.integer({min: 0, max: 0xffffff}).map(value => `#${value.toString(16).padStart(6, '0')}`);

    fc.assert(
      fc.property(
        colorArbitrary,
        colorArbitrary,
        (color, otherColor) => getContrastRatio(makeColorReadable(color, otherColor), otherColor) >= 4.5,
      ),
    );
  });

  test.each([{color: 'red;display:none'}, {quoteExpiryDays: 0}, {depositPercent: 101}, {currency: 'dollars'}])(
    'rejects %o',
    async fields => {
      const {adminClient} = await createBusinessFixture();

      expect((await adminClient.patch('/business', fields)).status).toBe(422);
    },
  );

  test('serves an uploaded logo', async () => {
    const {server, adminClient} = await createBusinessFixture();
    const logo = await sharp({create: {width: 8, height: 8, channels: 3, background: 'teal'}})
      .png()
      .toBuffer();

    const {body} = await adminClient.upload('/business/logo', logo, 'logo.png');

    expect((await server.publicClient.get(body.logoUrl)).status).toBe(200);
  });

  test('leaves the settings of another business unchanged', async () => {
    const {server, adminClient} = await createBusinessFixture();
    const otherBusiness = await createBusinessFixture(server);

    await adminClient.patch('/business', {name: 'Renamed'});

    expect((await otherBusiness.adminClient.get('/business')).body.name).toBe('Test Floors');
  });
});

describe('locations', () => {
  test('stores a tax rate with six decimals exactly', async () => {
    const {adminClient, locationId} = await createBusinessFixture();

    expect((await adminClient.patch(`/locations/${locationId}`, {taxRate: 0.088751})).body.taxRate).toBe(0.088751);
  });

  test.each([{taxRate: 0.31}, {taxRate: -0.01}, {taxRate: 0.0887512}, {timeZone: 'Mars/Olympus'}, {name: ' '}])(
    'rejects %o',
    async fields => {
      const {adminClient, locationId} = await createBusinessFixture();

      expect((await adminClient.patch(`/locations/${locationId}`, fields)).status).toBe(422);
    },
  );

  test('assigns a new location to every Admin', async () => {
    const {adminClient, addLocation} = await createBusinessFixture();

    const warehouse = await addLocation();

    expect((await adminClient.get(`/users/${adminClient.user.id}`)).body.locationIds).toContain(warehouse.id);
  });

  test('answers 404 for a location of another business', async () => {
    const {server, locationId} = await createBusinessFixture();
    const {adminClient: otherClient} = await createBusinessFixture(server);

    expect((await otherClient.get(`/locations/${locationId}`)).status).toBe(404);
    expect((await otherClient.patch(`/locations/${locationId}`, {name: 'Taken'})).status).toBe(404);
  });

  test('lists only the locations of the caller’s business', async () => {
    const {server, adminClient, locationId} = await createBusinessFixture();
    await createBusinessFixture(server);

    expect((await adminClient.get('/locations')).body.items).toMatchObject([{id: locationId}]);
  });
});

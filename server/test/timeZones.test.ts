import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {convertToTime, convertToWallClock, getDayRange, getMinuteOfDay} from '../src/domain/wallClock.ts';
import {createSaleFixture} from './support/business.ts';

const LOCATION_TIME_ZONE = 'America/New_York';

describe.each(['America/New_York', 'America/Los_Angeles', 'Asia/Tokyo'])('with the process in %s', timeZone => {
  beforeEach(() => void vi.stubEnv('TZ', timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  test.each([
    ['2027-03-23T03:59:59Z', undefined],
    ['2027-03-23T04:00:00Z', 'quote_expired'],
  ])('converting a 30-day quote of 2027-02-20 at %s answers code=%s', async (time, expectedCode) => {
    const {server, salesClient, documentInput} = await createSaleFixture();
    const quote = await salesClient.create('/quotes', documentInput);
    server.setTime(time);

    const response = await salesClient.post(`/quotes/${quote.id}/convert`);

    expect(response.body.code).toBe(expectedCode);
  });

  test('March 15 at 9:00 is 13:00Z', () => {
    expect(convertToTime({date: '2027-03-15', clockTime: '09:00'}, LOCATION_TIME_ZONE)).toBe(
      '2027-03-15T13:00:00.000Z',
    );
  });

  test('13:00Z on March 15 is 9:00', () => {
    expect(convertToWallClock('2027-03-15T13:00:00.000Z', LOCATION_TIME_ZONE)).toEqual({
      date: '2027-03-15',
      clockTime: '09:00',
    });
  });

  test('March 14 has 23 hours', () => {
    expect(getDayRange('2027-03-14', LOCATION_TIME_ZONE)).toEqual({
      start: '2027-03-14T05:00:00.000Z',
      end: '2027-03-15T04:00:00.000Z',
    });
  });

  test('9:00 on March 14 is minute 540 of the day, although only 8 hours have passed', () => {
    expect(getMinuteOfDay('2027-03-14T13:00:00.000Z', LOCATION_TIME_ZONE)).toBe(540);
  });
});

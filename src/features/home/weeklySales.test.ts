import {calculateWeeklySales} from './weeklySales';

const WEDNESDAY_NOON = '2027-02-24T17:00:00.000Z';
const TIME_ZONE = 'America/New_York';

test('counts a sale on Sunday night in the week of the local date', () => {
  const sales = [{createdAt: '2027-02-22T04:59:00.000Z', amountOwed: 972}];

  const weeks = calculateWeeklySales(sales, WEDNESDAY_NOON, TIME_ZONE);

  expect(weeks.slice(-2)).toMatchObject([
    {weekStart: '2027-02-15', amount: 972},
    {weekStart: '2027-02-22', amount: 0},
  ]);
});

test('compares the current week with the same part of the week before', () => {
  const sales = [
    {createdAt: '2027-02-16T15:00:00.000Z', amountOwed: 100},
    {createdAt: '2027-02-19T15:00:00.000Z', amountOwed: 900},
    {createdAt: '2027-02-23T15:00:00.000Z', amountOwed: 150},
  ];

  expect(calculateWeeklySales(sales, WEDNESDAY_NOON, TIME_ZONE).at(-1)?.change).toBe(0.5);
});

test('has no change after a week without sales', () => {
  const sales = [{createdAt: '2027-02-23T15:00:00.000Z', amountOwed: 150}];

  expect(calculateWeeklySales(sales, WEDNESDAY_NOON, TIME_ZONE).at(-1)?.change).toBeNull();
});

import {calculateWeeklySales} from './weeklySales';

const WEDNESDAY_NOON = '2027-02-24T17:00:00.000Z';
const TIME_ZONE = 'America/New_York';

function buildOrder(createdAt: string, total: number) {
  return {createdAt, total, changeOrders: [], returns: []};
}

test('counts a sale on Sunday night in the week of the local date', () => {
  const orders = [buildOrder('2027-02-22T04:59:00.000Z', 972)];

  const weeks = calculateWeeklySales(orders, WEDNESDAY_NOON, TIME_ZONE);

  expect(weeks.slice(-2)).toMatchObject([
    {weekStart: '2027-02-15', amount: 972},
    {weekStart: '2027-02-22', amount: 0},
  ]);
});

test('compares the current week with the same part of the week before', () => {
  const orders = [
    buildOrder('2027-02-16T15:00:00.000Z', 100),
    buildOrder('2027-02-19T15:00:00.000Z', 900),
    buildOrder('2027-02-23T15:00:00.000Z', 150),
  ];

  expect(calculateWeeklySales(orders, WEDNESDAY_NOON, TIME_ZONE).at(-1)?.change).toBe(0.5);
});

test('has no change after a week without sales', () => {
  const orders = [buildOrder('2027-02-23T15:00:00.000Z', 150)];

  expect(calculateWeeklySales(orders, WEDNESDAY_NOON, TIME_ZONE).at(-1)?.change).toBeNull();
});

test('counts a change order and a return in their own week', () => {
  const order = {
    createdAt: '2027-02-16T15:00:00.000Z',
    total: 1200,
    changeOrders: [{at: '2027-02-23T15:00:00.000Z', difference: 200}],
    returns: [{at: '2027-02-23T16:00:00.000Z', credit: 50}],
  };

  expect(calculateWeeklySales([order], WEDNESDAY_NOON, TIME_ZONE).slice(-2)).toMatchObject([
    {amount: 1000},
    {amount: 150},
  ]);
});

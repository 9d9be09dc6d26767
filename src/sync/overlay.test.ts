import {createOverlayBuilder} from './overlay';

function createOverlayFixture() {
  const createQuote = jest.fn((view, quote) => view.insert('quotes', quote));
  const addVisit = (view, {id}) => view.update('customers', id, ({visitCount}) => ({visitCount: visitCount + 1}));
  const definitions = new Map([
    ['createQuote', {apply: createQuote}],
    ['addVisit', {apply: addVisit}],
    ['throwError', {apply: (_view, payload) => payload.missing.field}],
  ]);
  return {createQuote, buildOverlay: createOverlayBuilder(definitions)};
}

function createEntry(type, id, status = 'pending') {
  return {type, payload: {id}, status};
}

function createCache(visitCount) {
  return {customers: {records: {maya: {id: 'maya', version: 1, visitCount}}}};
}

test('applies each command to the result of the earlier ones', () => {
  const {buildOverlay} = createOverlayFixture();

  const overlay = buildOverlay(createCache(1), [createEntry('addVisit', 'maya'), createEntry('addVisit', 'maya')]);

  expect(overlay.customers.maya.visitCount).toBe(3);
});

test('does not run a command again after an unrelated change', () => {
  const {buildOverlay, createQuote} = createOverlayFixture();
  const entry = createEntry('createQuote', 'quote');
  const firstOverlay = buildOverlay(createCache(1), [entry]);

  const secondOverlay = buildOverlay(createCache(2), [entry, createEntry('addVisit', 'maya')]);

  expect(createQuote).toHaveBeenCalledTimes(1);
  expect(secondOverlay.quotes).toBe(firstOverlay.quotes);
});

test('runs a command again after a record that it read has changed', () => {
  const {buildOverlay} = createOverlayFixture();
  const entries = [createEntry('addVisit', 'maya')];
  buildOverlay(createCache(1), entries);

  expect(buildOverlay(createCache(5), entries).customers.maya.visitCount).toBe(6);
});

test('keeps the record that a rejected command created, and omits its updates', () => {
  const {buildOverlay} = createOverlayFixture();
  const entries = [createEntry('createQuote', 'quote', 'rejected'), createEntry('addVisit', 'maya', 'rejected')];

  expect(buildOverlay(createCache(1), entries)).toEqual({quotes: {quote: {id: 'quote', version: 0}}});
});

test('skips a command that throws or has an unknown type', () => {
  const {buildOverlay} = createOverlayFixture();
  const entries = ['throwError', 'unknownType', 'addVisit'].map(type => createEntry(type, 'maya'));

  expect(buildOverlay(createCache(1), entries).customers.maya.visitCount).toBe(2);
});

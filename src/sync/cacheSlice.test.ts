import {cacheReducer, changesPulled, recordsReceived} from './cacheSlice';

function createPull(page) {
  const changes = {jobs: {records: [], deletedIds: [], isReset: false, ...page}};
  return changesPulled({
    cursors: {jobs: 'cursor'},
    changes,
    hasMore: false,
    remainingCount: 0,
    incompletePartitions: [],
  });
}

function createResponse(id, version) {
  return recordsReceived({partitionName: 'jobs', records: [{id, version}]});
}

function reduceToRecords(...actions) {
  return Object.values(actions.reduce(cacheReducer, {}).jobs.records);
}

test('keeps a higher version when a lower one arrives later', () => {
  const latePull = createPull({isReset: true, version: 3, records: [{id: 'a', version: 3}]});

  expect(reduceToRecords(createResponse('a', 7), latePull)).toEqual([{id: 'a', version: 7}]);
});

test('removes a record on its tombstone', () => {
  const firstPull = createPull({isReset: true, version: 3, records: [{id: 'a', version: 3}]});

  expect(reduceToRecords(firstPull, createPull({version: 4, deletedIds: ['a']}))).toEqual([]);
});

test('removes a record from a response when the first page covers its version and omits it', () => {
  expect(reduceToRecords(createResponse('a', 2), createPull({isReset: true, version: 3}))).toEqual([]);
});

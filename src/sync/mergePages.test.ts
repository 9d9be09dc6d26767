import {cacheReducer, changesPulled} from './cacheSlice';
import {mergePages} from './mergePages';

function createResponse(version, page) {
  const changes = {customers: {records: [], deletedIds: [], isReset: false, version, ...page}};
  return {cursors: {customers: String(version)}, hasMore: false, remainingCount: 0, incompletePartitions: [], changes};
}

const applyResponses = responses =>
  responses.reduce((cache, response) => cacheReducer(cache, changesPulled(response)), {});

test.each([
  ['a newer version', {records: [{id: 'a', version: 2}]}, {records: [{id: 'a', version: 3}]}],
  ['a record and then its tombstone', {records: [{id: 'a', version: 2}]}, {deletedIds: ['a']}],
  ['a tombstone and then its record', {deletedIds: ['a']}, {records: [{id: 'a', version: 3}]}],
  ['a reset', {records: [{id: 'a', version: 2}]}, {isReset: true, records: [{id: 'b', version: 3}]}],
])('merged pages with %s give the same cache as the separate pages', (_name, earlierPage, laterPage) => {
  const first = createResponse(1, {isReset: true, records: [{id: 'a', version: 1}]});
  const [earlier, later] = [createResponse(2, earlierPage), createResponse(3, laterPage)];

  expect(applyResponses([first, mergePages(earlier, later)])).toEqual(applyResponses([first, earlier, later]));
});

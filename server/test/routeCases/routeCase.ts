export const ALL = ['admin', 'sales', 'inventory', 'installer'];
export const ADMIN = ['admin'];
export const SALES = ['admin', 'sales'];
export const INVENTORY = ['admin', 'inventory'];
export const OFFICE = ['admin', 'sales', 'inventory'];
export const FIELD = ['admin', 'sales', 'installer'];

export const SIGNATURE = {signerName: 'Maya Okafor', path: 'M10 10L90 40L160 20'};

/** `buildInput(fixture, role)` returns the `params`, `query`, `body` and `file` of a request that succeeds. */
function createCaseFactory(scope) {
  return (roles, buildInput = () => ({})) => ({scope, roles, buildInput});
}

/** Needs no token. */
export const expectPublic = buildInput => createCaseFactory('public')([], buildInput);
/** Acts on the caller's own business. An id in its query only filters a list. */
export const expectOwnBusiness = createCaseFactory('ownBusiness');
/** Lists only records at the caller's locations. */
export const expectLocationList = createCaseFactory('locationList');
/** Names a record that the whole business shares. */
export const expectBusinessRecord = createCaseFactory('businessRecord');
/** Names a record that staff of other locations may not use. */
export const expectLocationRecord = createCaseFactory('locationRecord');

/** Builds a request whose `:id` is that of `fixture[recordName]`. `body` is a value or a function of the fixture. */
export function targetRecord(recordName, body = {}) {
  return fixture => ({params: {id: fixture[recordName].id}, body: typeof body === 'function' ? body(fixture) : body});
}

import {getLinkToken} from '../support/accounts.ts';
import {PASSWORD} from '../support/business.ts';
import {
  ADMIN,
  ALL,
  expectBusinessRecord,
  expectLocationRecord,
  expectOwnBusiness,
  expectPublic,
  SALES,
  targetRecord,
} from './routeCase.ts';

const LOCATION_INPUT = {name: 'Annex', taxRate: 0.08, timeZone: 'America/New_York'};
const targetPos = () => ({params: {kind: 'pos'}});
const targetSalesReport = ({locationId}) => ({params: {name: 'salesByWeek'}, query: {locationId}});
const targetSalesUser = ({salesClient}) => ({params: {id: salesClient.user.id}});

function getSessionId({server}, client) {
  return server.database.getRow('SELECT id FROM sessions WHERE user_id = ?', [client.user.id]).id;
}

export const ACCOUNT_CASES = {
  getHealth: expectPublic(),
  logIn: expectPublic(({adminClient}) => ({body: {email: adminClient.user.email, password: PASSWORD}})),
  refreshSession: expectPublic(({adminClient}) => ({body: {refreshToken: adminClient.refreshToken}})),
  logOut: expectPublic(({adminClient}) => ({body: {refreshToken: adminClient.refreshToken}})),
  registerBusiness: expectPublic(() => ({
    body: {
      businessName: 'New Floors',
      locationName: 'Shop',
      name: 'Ola',
      email: 'ola@example.com',
      password: PASSWORD,
      timeZone: 'UTC',
    },
  })),
  getInvitePage: expectPublic(({invite}) => ({params: {token: getLinkToken(invite.link)}})),
  previewInvite: expectPublic(({invite}) => ({body: {token: getLinkToken(invite.link)}})),
  acceptInvite: expectPublic(({invite}) => ({
    body: {token: getLinkToken(invite.link), name: 'Ola', password: PASSWORD},
  })),
  requestPasswordReset: expectPublic(({adminClient}) => ({body: {email: adminClient.user.email}})),
  getPasswordResetPage: expectPublic(({resetToken}) => ({params: {token: resetToken}})),
  resetPassword: expectPublic(({resetToken}) => ({body: {token: resetToken, password: PASSWORD}})),

  pullChanges: expectOwnBusiness(ALL, () => ({body: {cursors: {customers: 'scope.2027-01-01.1'}}})),
  updateProfile: expectOwnBusiness(ALL, () => ({body: {name: 'Ola'}})),
  changePassword: expectOwnBusiness(ALL, () => ({body: {currentPassword: PASSWORD, newPassword: `new ${PASSWORD}`}})),
  listSignedInDevices: expectOwnBusiness(ALL),
  signOutDevice: expectLocationRecord(ALL, (fixture, role) => ({
    params: {id: getSessionId(fixture, fixture.clients[role])},
  })),
  savePushToken: expectOwnBusiness(ALL, () => ({body: {pushToken: 'token'}})),

  getBusiness: expectOwnBusiness(ALL),
  updateBusiness: expectOwnBusiness(ADMIN, () => ({body: {name: 'Renamed Floors'}})),
  setBusinessLogo: expectOwnBusiness(ADMIN, ({photo}) => ({file: {content: photo, name: 'logo.jpg'}})),
  removeBusinessLogo: expectOwnBusiness(ADMIN),
  listLocations: expectOwnBusiness(ALL),
  getLocation: expectBusinessRecord(ALL, ({locationId}) => ({params: {id: locationId}})),
  createLocation: expectOwnBusiness(ADMIN, () => ({body: LOCATION_INPUT})),
  updateLocation: expectBusinessRecord(ADMIN, ({locationId}) => ({params: {id: locationId}, body: LOCATION_INPUT})),
  listUsers: expectOwnBusiness(ALL),
  getUser: expectBusinessRecord(ALL, targetSalesUser),
  updateUser: expectBusinessRecord(ADMIN, fixture => ({
    ...targetSalesUser(fixture),
    body: {locationIds: [fixture.locationId]},
  })),
  createPasswordResetLink: expectBusinessRecord(ADMIN, targetSalesUser),
  listInvites: expectOwnBusiness(ADMIN),
  createInvite: expectBusinessRecord(ADMIN, ({locationId}) => ({
    body: {email: 'ola@example.com', role: 'sales', locationIds: [locationId]},
  })),
  resendInvite: expectBusinessRecord(ADMIN, targetRecord('invite')),
  revokeInvite: expectBusinessRecord(ADMIN, targetRecord('invite')),

  listIntegrations: expectOwnBusiness(ADMIN),
  saveIntegration: expectOwnBusiness(ADMIN, () => ({params: {kind: 'payment'}})),
  disconnectIntegration: expectOwnBusiness(ADMIN, targetPos),
  testIntegration: expectOwnBusiness(ADMIN, targetPos),
  syncIntegration: expectOwnBusiness(ADMIN, targetPos),
  listSyncLog: expectOwnBusiness(ADMIN, targetPos),
  retrySyncRecords: expectOwnBusiness(ADMIN, targetPos),

  getReport: expectLocationRecord(SALES, targetSalesReport),
  listReportRecords: expectLocationRecord(SALES, targetSalesReport),
  exportReport: expectLocationRecord(SALES, targetSalesReport),
  getPeriodClosing: expectOwnBusiness(ADMIN),
  closePeriod: expectOwnBusiness(ADMIN, () => ({body: {closedThrough: '2026-12-31'}})),
  exportProducts: expectOwnBusiness(ADMIN),
  exportStock: expectOwnBusiness(ADMIN),
  exportCustomers: expectOwnBusiness(ADMIN),
  exportInvoices: expectOwnBusiness(ADMIN),
  exportPayments: expectOwnBusiness(ADMIN),
  importProducts: expectOwnBusiness(ADMIN, () => ({
    file: {content: 'sku,name,manufacturer,category,unit,price\nFL-9,Ash,Mill,Hardwood,sqft,4\n', name: 'products.csv'},
  })),
  importCustomers: expectOwnBusiness(ADMIN, () => ({file: {content: 'name\nOla Berg\n', name: 'customers.csv'}})),
  getImportProgress: expectBusinessRecord(ADMIN, ({importId}) => ({params: {id: importId}})),
};

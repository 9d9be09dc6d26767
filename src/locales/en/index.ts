import account from './account.json';
import auth from './auth.json';
import calendar from './calendar.json';
import cart from './cart.json';
import catalog from './catalog.json';
import common from './common.json';
import connections from './connections.json';
import crash from './crash.json';
import customers from './customers.json';
import documents from './documents.json';
import home from './home.json';
import imports from './imports.json';
import jobs from './jobs.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import orders from './orders.json';
import payments from './payments.json';
import pdf from './pdf.json';
import pipeline from './pipeline.json';
import quotes from './quotes.json';
import reports from './reports.json';
import settings from './settings.json';
import signature from './signature.json';
import staff from './staff.json';
import stock from './stock.json';
import supply from './supply.json';
import sync from './sync.json';
import tasks from './tasks.json';

export const en = {
  account,
  auth,
  calendar,
  cart,
  catalog,
  common,
  connections,
  crash,
  customers,
  documents,
  home,
  imports,
  jobs,
  navigation,
  notifications,
  orders,
  payments,
  pdf,
  pipeline,
  quotes,
  reports,
  settings,
  signature,
  staff,
  stock,
  supply,
  sync,
  tasks,
};

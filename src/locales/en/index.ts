import auth from './auth.json';
import cart from './cart.json';
import catalog from './catalog.json';
import common from './common.json';
import crash from './crash.json';
import customers from './customers.json';
import documents from './documents.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import orders from './orders.json';
import payments from './payments.json';
import pdf from './pdf.json';
import quotes from './quotes.json';
import signature from './signature.json';
import stock from './stock.json';
import supply from './supply.json';
import sync from './sync.json';

export const en = {
  auth,
  cart,
  catalog,
  common,
  crash,
  customers,
  documents,
  navigation,
  notifications,
  orders,
  payments,
  pdf,
  quotes,
  signature,
  stock,
  supply,
  sync,
};

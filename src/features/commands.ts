import type {CommandDefinition} from '../sync/command';
import {
  createAppointment,
  updateAppointment,
  changeJobStatus,
  addJobNote,
  addJobPhoto,
  signOffJob,
} from './appointments/commands';
import {createProduct, updateProduct, addProductImage, removeProductImage} from './catalog/commands';
import {createCustomer, updateCustomer, addCommEntry} from './customers/commands';
import {saveJobSite} from './jobSites/commands';
import {createLead, updateLead, moveLead} from './leads/commands';
import {readNotification} from './notifications/commands';
import {createOrder} from './orders/commands';
import {pickOrder, deliverOrder, returnGoods, createChangeOrder, cancelOrder} from './orders/fulfillmentCommands';
import {recordPayment, recordRefund} from './orders/paymentCommands';
import {createQuote, reviseQuote, acceptQuote, declineQuote, convertQuote} from './quotes/commands';
import {updateBusiness, setBusinessLogo, createLocation, updateLocation} from './settings/commands';
import {adjustStock, countStock, setReorderPoint} from './stock/commands';
import {
  createPurchaseOrder,
  updatePurchaseOrder,
  receivePurchaseOrder,
  cancelPurchaseOrder,
  closePurchaseOrder,
} from './supply/purchaseOrderCommands';
import {createTransfer, updateTransfer, receiveTransfer, cancelTransfer} from './supply/transferCommands';
import {createVendor, updateVendor} from './supply/vendorCommands';
import {createTask, updateTask, setTaskCompletion} from './tasks/commands';

/** Every command that the outbox can hold. */
export const commandCreators: readonly {definition: CommandDefinition}[] = [
  createAppointment,
  updateAppointment,
  changeJobStatus,
  addJobNote,
  addJobPhoto,
  signOffJob,
  createProduct,
  updateProduct,
  addProductImage,
  removeProductImage,
  createCustomer,
  updateCustomer,
  addCommEntry,
  saveJobSite,
  createLead,
  updateLead,
  moveLead,
  readNotification,
  createOrder,
  pickOrder,
  deliverOrder,
  returnGoods,
  createChangeOrder,
  cancelOrder,
  recordPayment,
  recordRefund,
  createQuote,
  reviseQuote,
  acceptQuote,
  declineQuote,
  convertQuote,
  updateBusiness,
  setBusinessLogo,
  createLocation,
  updateLocation,
  adjustStock,
  countStock,
  setReorderPoint,
  createPurchaseOrder,
  updatePurchaseOrder,
  receivePurchaseOrder,
  cancelPurchaseOrder,
  closePurchaseOrder,
  createTransfer,
  updateTransfer,
  receiveTransfer,
  cancelTransfer,
  createVendor,
  updateVendor,
  createTask,
  updateTask,
  setTaskCompletion,
];

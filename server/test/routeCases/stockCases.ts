import {
  ADMIN,
  expectBusinessRecord,
  expectLocationList,
  expectLocationRecord,
  expectOwnBusiness,
  expectPublic,
  INVENTORY,
  OFFICE,
  targetRecord,
} from './routeCase.ts';

const targetStock =
  fields =>
  ({product, locationId}) => ({body: {productId: product.id, locationId, ...fields}});

export const STOCK_CASES = {
  listProducts: expectOwnBusiness(OFFICE),
  getProduct: expectBusinessRecord(OFFICE, targetRecord('product')),
  createProduct: expectOwnBusiness(ADMIN, () => ({
    body: {sku: 'FL-9', name: 'Ash', manufacturer: 'Mill', category: 'Hardwood', unit: 'sqft', price: 4},
  })),
  updateProduct: expectBusinessRecord(ADMIN, targetRecord('product', {price: 6})),
  addProductImage: expectBusinessRecord(ADMIN, ({product, photo}) => ({
    params: {id: product.id},
    file: {content: photo, name: 'oak.jpg'},
  })),
  removeProductImage: expectBusinessRecord(ADMIN, ({product, imageFileName}) => ({
    params: {id: product.id, fileName: imageFileName},
  })),
  getImage: expectPublic(({imageFileName}) => ({params: {fileName: imageFileName}})),

  getStockedProduct: expectBusinessRecord(OFFICE, targetRecord('product')),
  listStockLevels: expectOwnBusiness(OFFICE),
  listStockMovements: expectOwnBusiness(OFFICE, ({product}) => ({query: {productId: product.id}})),
  adjustStock: expectLocationRecord(INVENTORY, targetStock({delta: 5, note: 'Found'})),
  countStock: expectLocationRecord(INVENTORY, targetStock({qty: 4000, note: 'Count'})),
  setReorderPoint: expectLocationRecord(INVENTORY, targetStock({reorderPoint: 100})),

  listTransfers: expectLocationList(OFFICE),
  getTransfer: expectLocationRecord(OFFICE, targetRecord('transfer')),
  createTransfer: expectLocationRecord(OFFICE, ({transferInput}) => ({body: transferInput})),
  updateTransfer: expectLocationRecord(
    INVENTORY,
    targetRecord('transfer', ({transferInput: {lines}}) => ({lines})),
  ),
  sendTransfer: expectLocationRecord(INVENTORY, targetRecord('transfer')),
  receiveTransfer: expectLocationRecord(
    INVENTORY,
    targetRecord('sentTransfer', ({sentTransfer}) => ({lines: [{lineId: sentTransfer.lines[0].id, qty: 5}]})),
  ),
  cancelTransfer: expectLocationRecord(INVENTORY, targetRecord('sentTransfer')),

  listVendors: expectOwnBusiness(INVENTORY),
  getVendor: expectBusinessRecord(INVENTORY, targetRecord('vendor')),
  createVendor: expectOwnBusiness(INVENTORY, () => ({body: {name: 'Tile Supply'}})),
  updateVendor: expectBusinessRecord(INVENTORY, targetRecord('vendor', {name: 'Tile Supply'})),

  listPurchaseOrders: expectLocationList(OFFICE),
  getPurchaseOrder: expectLocationRecord(OFFICE, targetRecord('purchaseOrder')),
  createPurchaseOrder: expectLocationRecord(OFFICE, ({purchaseOrderInput}) => ({body: purchaseOrderInput})),
  updatePurchaseOrder: expectLocationRecord(
    INVENTORY,
    targetRecord('purchaseOrder', ({purchaseOrderInput: {vendorId, lines}}) => ({vendorId, lines})),
  ),
  sendPurchaseOrder: expectLocationRecord(INVENTORY, targetRecord('purchaseOrder')),
  receivePurchaseOrder: expectLocationRecord(
    INVENTORY,
    targetRecord('sentPurchaseOrder', ({sentPurchaseOrder}) => ({
      lines: [{lineId: sentPurchaseOrder.lines[0].id, qty: 30}],
    })),
  ),
  cancelPurchaseOrder: expectLocationRecord(INVENTORY, targetRecord('sentPurchaseOrder')),
  closePurchaseOrder: expectLocationRecord(INVENTORY, targetRecord('partialPurchaseOrder')),
};

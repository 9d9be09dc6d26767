import type {CommandDefinition} from '../sync/command';
import {createProduct, updateProduct, addProductImage, removeProductImage} from './catalog/commands';
import {createCustomer, updateCustomer, addCommEntry} from './customers/commands';
import {createOrder} from './orders/commands';
import {createQuote, convertQuote} from './quotes/commands';

/** Every command that the outbox can hold. */
export const commandCreators: readonly {definition: CommandDefinition}[] = [
  createProduct,
  updateProduct,
  addProductImage,
  removeProductImage,
  createCustomer,
  updateCustomer,
  addCommEntry,
  createOrder,
  createQuote,
  convertQuote,
];

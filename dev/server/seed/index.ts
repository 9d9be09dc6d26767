import type {SeedStep} from './demoDealer.ts';
import {seedCatalog} from './10-catalog.ts';
import {seedSettings} from './12-settings.ts';
import {seedCustomers} from './15-customers.ts';
import {seedOpeningStock} from './20-stock.ts';
import {seedQuotes} from './30-quotes.ts';
import {seedOrders} from './40-orders.ts';
import {seedFieldWork} from './50-field.ts';
import {seedSupply} from './55-supply.ts';
import {seedClosedLeads} from './60-closedLeads.ts';
import {seedCustomerNotes} from './70-customerNotes.ts';
import {seedConnections} from './90-connections.ts';
import {seedDevices} from './95-devices.ts';

export const seedSteps: readonly SeedStep[] = [
  seedCatalog,
  seedSettings,
  seedCustomers,
  seedOpeningStock,
  seedQuotes,
  seedOrders,
  seedFieldWork,
  seedSupply,
  seedClosedLeads,
  seedCustomerNotes,
  seedConnections,
  seedDevices,
];

import {SALES_EDITS} from './salesEdits.ts';
import {SUPPLY_EDITS} from './supplyEdits.ts';
import {WORK_EDITS} from './workEdits.ts';

/** An update leaves no trace once it is overwritten, so these triggers log each one. */
export const UPDATE_LOG_SQL = `
  CREATE TABLE update_log (value TEXT);
  CREATE TRIGGER log_phone AFTER UPDATE ON customers WHEN new.phone IS NOT old.phone
  BEGIN INSERT INTO update_log VALUES (new.phone); END;
  CREATE TRIGGER log_lost_reason AFTER UPDATE ON leads WHEN new.lost_reason IS NOT old.lost_reason
  BEGIN INSERT INTO update_log VALUES (new.lost_reason); END;
  CREATE TRIGGER log_task_title AFTER UPDATE ON tasks WHEN new.title IS NOT old.title
  BEGIN INSERT INTO update_log VALUES (new.title); END`;

/**
 * Each builder returns the command and its `effect`: the table, column and value of the row that it
 * adds. `isShared` marks an effect that another device's command can also have. It returns `undefined`
 * when the device shows no suitable record. `marker` is text that is unique to the edit.
 */
const EDIT_BUILDERS = {...SALES_EDITS, ...SUPPLY_EDITS, ...WORK_EDITS};

const SUPPLY_WEIGHTS = {
  adjustStock: 3,
  createTransfer: 1,
  receiveTransfer: 2,
  createPurchaseOrder: 1,
  receivePurchaseOrder: 3,
};

const SALES_WEIGHTS = {
  createCustomer: 2,
  changePhone: 6,
  addNote: 3,
  createQuote: 4,
  createOrder: 2,
  signQuote: 2,
  convertQuote: 4,
  recordCash: 4,
  cancelOrder: 1,
  addJobNote: 1,
  addJobPhoto: 1,
  createLead: 2,
  loseLead: 2,
  createTask: 2,
};

const TASK_WEIGHTS = {renameTask: 2, completeTask: 2};

/** The server refuses a Sales user's stock adjustment, which exercises rejection. */
const WEIGHTS_BY_ROLE = {
  admin: {...SALES_WEIGHTS, ...SUPPLY_WEIGHTS, ...TASK_WEIGHTS},
  sales: {...SALES_WEIGHTS, ...TASK_WEIGHTS, adjustStock: 3},
  inventory: {...SUPPLY_WEIGHTS, ...TASK_WEIGHTS},
};

export async function buildRandomEdit(context) {
  const {device, random} = context;
  const pickRecord = (collectionName, isEligible = _record => true) =>
    random.pickItem(device.listRecords(collectionName).filter(isEligible));
  const editName = random.pickKey(WEIGHTS_BY_ROLE[device.workspace.session.identity.user.role]);
  return EDIT_BUILDERS[editName]({...context, pickRecord});
}

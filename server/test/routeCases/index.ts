import {ACCOUNT_CASES} from './accountCases.ts';
import {SALES_CASES} from './salesCases.ts';
import {STOCK_CASES} from './stockCases.ts';
import {WORK_CASES} from './workCases.ts';

/** By `operationId`: who may call the route, and a valid request. The access matrix and the fuzz test share these. */
export const ROUTE_CASES = {...ACCOUNT_CASES, ...SALES_CASES, ...STOCK_CASES, ...WORK_CASES};

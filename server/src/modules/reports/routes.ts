import {z} from 'zod';
import {REPORT_NAMES, type ReportName} from '../../domain/reports.ts';
import {requireRecord} from '../../http/apiError.ts';
import {defineRoute} from '../../http/route.ts';
import type {ServerModule} from '../../module.ts';
import {closePeriod, findClosedThrough} from './closing.ts';
import {listReportRecordPage} from './records.ts';
import {
  closePeriodSchema,
  periodClosingSchema,
  periodQuerySchema,
  recordsQuerySchema,
  reportRecordSchema,
  reportSchema,
} from './schemas.ts';
import {buildReport} from './service.ts';

export function parseReportName(value: string): ReportName {
  return requireRecord(
    REPORT_NAMES.find(name => name === value),
    'reports',
    value,
  );
}

export const reportsModule: ServerModule = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/reports/:name',
      operationId: 'getReport',
      summary: `Get a report: ${REPORT_NAMES.join(', ')}`,
      permission: 'reports.read',
      query: periodQuerySchema,
      response: reportSchema,
      handle: (context, {params, query}) => buildReport(context, parseReportName(params.name), query),
    }),
    defineRoute({
      method: 'get',
      path: '/reports/:name/records',
      operationId: 'listReportRecords',
      summary: 'List the records behind a figure',
      permission: 'reports.read',
      query: recordsQuerySchema,
      response: z.object({items: z.array(reportRecordSchema), nextCursor: z.string().nullable()}),
      handle: (context, {params, query}) => listReportRecordPage(context, parseReportName(params.name), query),
    }),
    defineRoute({
      method: 'get',
      path: '/period-closing',
      operationId: 'getPeriodClosing',
      summary: 'Get the last date of the closed period',
      permission: 'business.manage',
      response: periodClosingSchema,
      handle: context => ({closedThrough: findClosedThrough(context)}),
    }),
    defineRoute({
      method: 'put',
      path: '/period-closing',
      operationId: 'closePeriod',
      summary: 'Close all dates up to one, so that a late sale, credit or payment counts on the first open day',
      permission: 'business.manage',
      body: closePeriodSchema,
      response: periodClosingSchema,
      handle(context, {body}) {
        closePeriod(context, body.closedThrough);
        return {closedThrough: findClosedThrough(context)};
      },
    }),
  ],
};

// The entry point of the child process that workbook.ts forks. It is JavaScript so that Node runs it without a loader.
import {once} from 'node:events';
import process from 'node:process';
import readExcelFile from 'read-excel-file/node';

const [{bytes, maxRowCount, maxColumnCount}] = await once(process, 'message');
const worksheets = (await readExcelFile(bytes)).map(({sheet, data}) => ({
  name: sheet,
  rows: data
    .map((values, index) => ({rowNumber: index + 1, values: values.slice(0, maxColumnCount)}))
    .filter(row => row.values.some(value => value !== null))
    .slice(0, maxRowCount),
}));
process.send(worksheets);

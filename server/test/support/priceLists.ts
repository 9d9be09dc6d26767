import {utils, write} from '@e965/xlsx';
import {stringify} from 'csv-stringify/sync';

const HEADER = ['ITEM #', 'DESCRIPTION', 'BRAND', 'CATEGORY', 'PRICE / SQ.FT', 'SQ.FT / CTN', 'ON HAND'];

function buildPriceList(rowCount, {skuPrefix = 'PV', priceOffset = 0, onHand = undefined} = {}) {
  const rows = Array.from({length: rowCount}, (_value, index) => {
    const price = (200 + priceOffset * 100 + (index % 900)) / 100;
    return [`${skuPrefix}-${index}`, `Crème Porcelain ${index} 12" x 24"`, 'Pietravela', 'Tile', price, 11.62, onHand];
  });
  return [HEADER, ...rows];
}

export function createPriceListCsv(rowCount, options) {
  return Buffer.from(stringify(buildPriceList(rowCount, options), {record_delimiter: 'windows'}));
}

export function createWorkbook(rows) {
  const workbook = utils.book_new(utils.aoa_to_sheet(rows, {dense: true}), 'Prices');
  return write(workbook, {type: 'buffer', bookType: 'xlsx', bookSST: true, compression: true});
}

export function createPriceListWorkbook(rowCount, options) {
  return createWorkbook(buildPriceList(rowCount, options));
}

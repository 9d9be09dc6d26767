import iconv from 'iconv-lite';
import {describe, expect, test} from 'vitest';
import {createImportFixture, importIntoNewBusiness, readImportFixture} from './support/imports.ts';

function encodePriceList(name, encoding) {
  return iconv.encode(`sku,name,price\r\nA-1,${name},4.10\r\n`, encoding);
}

async function previewProducts(bytes, mapping = {}) {
  const {importProducts} = await createImportFixture();
  return importProducts(bytes, mapping, {dryRun: 'true'});
}

describe('without a chosen encoding', () => {
  test.each([
    {format: 'CSV UTF-8', encoding: 'utf-8', addBOM: true, delimiter: ','},
    {format: 'CSV', encoding: 'windows-1252', addBOM: false, delimiter: ','},
    {format: 'Text (Tab delimited)', encoding: 'windows-1252', addBOM: false, delimiter: '\t'},
    {format: 'Unicode Text', encoding: 'utf-16le', addBOM: true, delimiter: '\t'},
    {format: 'UTF-8 without a byte order mark', encoding: 'utf-8', addBOM: false, delimiter: ','},
  ])('keeps the text of $format', async ({encoding, addBOM, delimiter}) => {
    const name = 'Crème Brûlée 12” – 7½™';
    const text = `sku,name,price\r\nA-1,${name},4.10\r\n`.replaceAll(',', delimiter);

    const {products} = await importIntoNewBusiness(iconv.encode(text, encoding, {addBOM}));

    expect(products['A-1'].name).toBe(name);
  });

  test.each(['Müller Beech', 'Éclat Marble', 'Plank 7½”'])('keeps %s in Windows-1252', async name => {
    const {products} = await importIntoNewBusiness(encodePriceList(name, 'windows-1252'));

    expect(products['A-1'].name).toBe(name);
  });

  test('keeps an accent that first appears after 300 KB of ASCII', async () => {
    const text = `${'\r\n'.repeat(150_000)}A-1,Café Maple,4.10`;

    const {products} = await importIntoNewBusiness(iconv.encode(`sku,name,price${text}`, 'windows-1252'));

    expect(products['A-1'].name).toBe('Café Maple');
  });

  test('detects an MS-DOS CSV with several accents', async () => {
    const text = readImportFixture('vendor-price-list.csv').toString();

    const {products} = await importIntoNewBusiness(iconv.encode(text, 'cp437'));

    expect(products['00413'].name).toBe('Crème Brûlée Mosaic');
  });
});

describe('readings', () => {
  test('lists each distinct reading of an ambiguous file, the used one first', async () => {
    const result = await previewProducts(encodePriceList('Oak 7½ in', 'cp437'));

    expect(result.readings).toEqual([
      {encoding: 'windows-1252', words: ['7«']},
      {encoding: 'cp437', words: ['7½']},
      {encoding: 'macintosh', words: ['7´']},
    ]);
  });

  test('has one word for each affected character', async () => {
    const result = await previewProducts(encodePriceList('Café Décor Peña 45°', 'windows-1252'));

    expect(result.readings[0].words).toEqual(['Café', 'Peña', '45°']);
  });

  test('fills in the encoding, so that the import reads the file as its preview did', async () => {
    const result = await previewProducts(encodePriceList('Café Maple', 'windows-1252'));

    expect(result.mapping.encoding).toBe('windows-1252');
  });

  test.each(['utf-8', 'utf-16'])('is empty for %s', async encoding => {
    expect((await previewProducts(encodePriceList('Café Maple', encoding))).readings).toEqual([]);
  });
});

describe('with a chosen encoding', () => {
  test.each([
    {encoding: 'cp437', name: 'Peña 7½ 45°'},
    {encoding: 'cp850', name: 'AquaGuard® 12×24 ¾'},
    {encoding: 'macintosh', name: 'Builder’s Müller™'},
  ])('decodes $encoding', async ({encoding, name}) => {
    const {products} = await importIntoNewBusiness(encodePriceList(name, encoding), {encoding});

    expect(products['A-1'].name).toBe(name);
  });

  test('refuses a row with a byte that the encoding does not define', async () => {
    const result = await previewProducts(encodePriceList('Müller Beech', 'cp437'), {encoding: 'windows-1252'});

    expect(result.errors).toMatchObject([{rowNumber: 2, code: 'unreadable_character', column: 'name'}]);
  });
});

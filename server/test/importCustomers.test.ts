import {expect, test} from 'vitest';
import {createImportFixture, readImportFixture} from './support/imports.ts';

test('reads names, contacts, addresses and notes from customers.csv', async () => {
  const {importCustomers, listCustomers} = await createImportFixture();

  await importCustomers(readImportFixture('customers.csv'));

  expect(await listCustomers()).toMatchObject([
    {
      name: 'Inès Example',
      email: 'ines@example.com',
      phone: '+12025550143',
      address: '12 Sample St, Fairview, MA 02108',
      notes: 'Two dogs,\nside gate',
    },
    {name: '=Acme Builders', email: null, phone: '+12025550178', address: null},
  ]);
});

test('changes nothing when the file is imported again', async () => {
  const {importCustomers} = await createImportFixture();
  await importCustomers(readImportFixture('customers.csv'));

  const result = await importCustomers(readImportFixture('customers.csv'));

  expect(result).toMatchObject({createdCount: 0, updatedCount: 0, unchangedCount: 2});
});

test('matches by name and phone in any format, and appends the notes', async () => {
  const {addCustomer, importCustomers, listCustomers} = await createImportFixture();
  await addCustomer({name: 'Maya Okafor', phone: '202-555-0143', notes: 'Has a cat'});

  await importCustomers('Name,Phone,Notes\nMAYA OKAFOR,(202) 555 0143,Side gate');

  expect(await listCustomers()).toMatchObject([{name: 'Maya Okafor', notes: 'Has a cat\nSide gate'}]);
});

test('keeps two people who share an email apart', async () => {
  const {importCustomers} = await createImportFixture();

  const result = await importCustomers('Name,Email\nMaya Okafor,home@example.com\nDan Okafor,home@example.com');

  expect(result.createdCount).toBe(2);
});

test('restores the leading zero of a New England ZIP code', async () => {
  const {importCustomers, listCustomers} = await createImportFixture();

  await importCustomers('Name,City,State,Zip\nMaya,Boston,MA,2108');

  expect(await listCustomers()).toMatchObject([{address: 'Boston, MA 02108'}]);
});

test.each([
  ['Name,Email\n,maya@example.com', {rowNumber: 2, code: 'missing_value'}],
  ['Name,Email\n-----,', {rowNumber: 2, code: 'missing_value'}],
  ['Name,Email\nMaya,maya at example', {rowNumber: 2, code: 'invalid_email'}],
  ['Name,Phone\nMaya,ask Dan', {rowNumber: 2, code: 'invalid_phone'}],
  ['Name,Phone\nMaya,2025550143\nMaya,202-555-0143', {rowNumber: 3, code: 'duplicate', firstRowNumber: 2}],
])('refuses %j with %o', async (content, expectedError) => {
  const {importCustomers} = await createImportFixture();

  expect((await importCustomers(content)).errors).toMatchObject([expectedError]);
});

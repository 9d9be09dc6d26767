export async function chooseFile(device, buttonName, files) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.press(buttonName);
  await (await fileChooser).setFiles(files);
}

export async function openImport(device) {
  await device.openTab('Settings');
  await device.press(/^Import/);
}

export function chooseImportFixture(device, fileName) {
  return chooseFile(device, 'Choose file', `server/test/fixtures/import/${fileName}`);
}

/** "Oak Plank 7½ in" in code page 437, which Windows-1252 reads as "7«". */
export function chooseMsDosFile(device) {
  const buffer = Buffer.from('SKU,Name,Price\r\nOP-1,Oak Plank 7\xAB in,4.10\r\n', 'latin1');
  return chooseFile(device, 'Choose file', {name: 'prices.csv', mimeType: 'text/csv', buffer});
}

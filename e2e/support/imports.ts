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

export async function openCustomer(device, name) {
  await device.openTab('Customers');
  await device.fill('Search customers', name);
  await device.press(new RegExp(`^${name}`));
}

export async function addNote(device, text) {
  await device.press('Add note');
  await device.fill('Note', text);
  await device.press('Save note');
}

export async function changePhone(device, phone) {
  await device.press('Edit customer');
  await device.fill('Phone', phone);
  await device.press('Save customer');
}

export function openSync(device) {
  return device.press(/^Sync status/);
}

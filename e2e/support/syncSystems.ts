/** Submits a form of the fake POS or accounting system's page. */
export async function submitFakeControl(server, kind, control, fields) {
  await fetch(`${server.url}/dev/${kind}/controls/${control}`, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
  });
}

export async function openConnection(device, title) {
  await device.openTab('Settings');
  await device.press(/^Connections/);
  await device.press(new RegExp(`^${title}`));
}

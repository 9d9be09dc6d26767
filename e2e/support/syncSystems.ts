/** Submits a form on the page of a fake: `gateway`, `pos` or `accounting`. */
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

/** Requests $50 on an unpaid order, presses its Pay now button and returns where that leads. */
export async function startCheckout(api) {
  const order = (await api.listItems('/orders')).find(
    ({paid, paymentStatus}) => paid === 0 && paymentStatus !== 'paid',
  );
  const request = await api.sales.post(`/orders/${order.id}/payment-requests`, {amount: 50, channel: 'email'});
  const response = await fetch(request.link, {method: 'POST', redirect: 'manual'});
  return {order, checkoutUrl: response.headers.get('location')};
}

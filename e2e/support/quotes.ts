/** Saves a $972 quote for a new customer, Lena Fischer, as the Sales user. */
export async function createQuote(api, {customerFields = {}, quoteFields = {}} = {}) {
  const customer = await api.sales.post('/customers', {
    name: 'Lena Fischer',
    email: 'lena@example.com',
    ...customerFields,
  });
  const product = await api.admin.post('/products', {
    sku: 'QT-100',
    name: 'Quarry Slate',
    manufacturer: 'Mill',
    category: 'Tile',
    unit: 'sqft',
    price: 5,
  });
  const quote = await api.sales.post('/quotes', {
    customerId: customer.id,
    locationId: (await api.getLocation()).id,
    lines: [{productId: product.id, requestedQty: 200}],
    discountPercent: 10,
    taxRate: 0.08,
    ...quoteFields,
  });
  return {customer, product, quote, getQuote: () => api.sales.get(`/quotes/${quote.id}`)};
}

export async function openQuote(device, customerName = 'Lena Fischer') {
  await device.openTab('Quotes');
  await device.press(new RegExp(`^${customerName}`));
  await device.getByRole('heading', customerName).waitFor();
}

export async function openProduct(device, sku) {
  await device.openTab('Catalog');
  await device.fill('Name, manufacturer or SKU', sku);
  await device.press(new RegExp(sku));
}

export async function addQuantity(device, sku, quantity, mode) {
  await openProduct(device, sku);
  if (mode) {
    await device.choose(mode);
  }
  await device.fill('Quantity', quantity);
  await device.press(/^Add to cart/);
}

/** `rooms` holds `[name, length, width]` as typed. */
export async function enterRooms(device, rooms) {
  for (const [index, [name, length, width]] of rooms.entries()) {
    if (index > 0) {
      await device.press('Add room');
    }
    await device.fill(`Room ${index + 1} name`, name);
    await device.fill(`Room ${index + 1} length`, length);
    await device.fill(`Room ${index + 1} width`, width);
  }
}

export async function chooseCustomer(device, name) {
  await device.press(/Add customer/);
  await device.fill('Search customers', name);
  await device.press(new RegExp(name));
}

export async function applyDiscount(device, percent) {
  await device.press('Discount & job site');
  await device.fill('Discount', percent);
  await device.press('Apply');
}

export const OAK_ROOMS = [
  ['Living room', `18' 6"`, '14'],
  ['Dining room', '12', '11 ft 6 in'],
  ['Hall', '14', '42"'],
];

/** Three rooms of oak, a tiled bath, underlayment and installation. With a 5% discount they total $6,655.29. */
export async function buildWholeHouseCart(device, openCart = async () => undefined) {
  await openProduct(device, 'HW-1010');
  await enterRooms(device, OAK_ROOMS);
  await device.press('Add to cart · $4,237.95');
  await openProduct(device, 'TL-4010');
  await enterRooms(device, [['Bath', '8', '8']]);
  await device.choose('Custom');
  await device.fill('Waste percent', '10');
  await device.press(/^Add to cart/);
  await addQuantity(device, 'AC-6010', '5');
  await device.press('Clear search');
  await openCart();
  await device.press('Add service');
  await device.press(/Hardwood installation/);
  await device.choose('Natural White Oak · 446 sq ft');
  await device.press('Add to cart');
  await chooseCustomer(device, 'Maya Okafor');
  await applyDiscount(device, '5');
}

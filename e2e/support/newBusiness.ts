export async function createBusiness(device) {
  await device.press('Create a business');
  await device.fill('Business name', 'Cedar Street Floors');
  await device.fill('First location', 'Cedar Street');
  await device.fill('Sales tax', '8');
  await device.fill('Your name', 'Alex Rivera');
  await device.fill('Email', 'alex@example.com');
  await device.fill('Password', 'a long enough password');
  await device.press('Create business');
  await device.expectText(/^Live$/);
}

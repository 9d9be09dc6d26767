import type {SeedStep} from './demoDealer.ts';

export const seedSettings: SeedStep = async ({clients: {admin}, locationIds}) => {
  await admin.send('PATCH', `/locations/${locationIds.showroom}`, {address: '410 River Street, Fairview'});
  await admin.send('PATCH', '/business', {
    paymentInstructions: 'Pay by card at (202) 555-0100, or send a check to 410 River Street, Fairview.',
    isSetupDismissed: true,
  });
};

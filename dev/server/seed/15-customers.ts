import type {SeedStep} from './demoDealer.ts';

const CUSTOMERS = [
  {
    name: 'Maya Okafor',
    address: '418 Larkspur Lane',
    notes: 'Two dogs. Wants the same oak through the living room, dining room and hall.',
  },
  {name: 'Tomás Herrera', address: '92 Quarry Road, Fairview', notes: 'Slab foundation. Gate code 4471.'},
  {name: 'Ines Carvalho', address: '1550 Alder Street', notes: 'Prefers texts. Home after 1 PM.'},
  {name: 'Joon Park', address: '27 Heron Court'},
  {name: 'Priya Raman', address: '803 Willow Bend Drive'},
  {name: 'Walter Nyberg', address: '66 Old Mill Road, Oak Hill'},
  {name: 'Brightwater Dental', address: '300 Commerce Plaza, Suite 12', notes: 'Work only on Fridays and weekends.'},
  {
    name: 'Linden & Vale Builders',
    address: '7 Foundry Court, unit 3',
    notes: 'Trade account. Put the lot number on every invoice.',
  },
  {name: 'Fairview Public Library', address: '10 Civic Square, Fairview', taxExempt: true},
  {name: 'Grace Adeyemi', address: '1219 Juniper Avenue'},
  {name: 'Noah Lindqvist', address: '54 Canal Street, apartment 4B'},
  {name: 'Rosa Delgado', address: '731 Sycamore Circle'},
];

export const seedCustomers: SeedStep = async ({clients, customers, setClock}) => {
  setClock(-95);
  for (const [index, customer] of CUSTOMERS.entries()) {
    const email = `${customer.name.normalize('NFD').split(' ')[0]?.replace(/\W/g, '').toLowerCase()}@example.com`;
    const {id} = await clients.sales.post('/customers', {...customer, email, phone: `(512) 555-01${10 + index * 7}`});
    customers.push({id, ...customer});
  }
};

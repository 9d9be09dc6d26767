import type {SeedStep} from './demoDealer.ts';

const LOG_ENTRIES = [
  {
    name: 'Brightwater Dental',
    dayOffset: -9,
    channel: 'call',
    summary: 'Office manager wants the waiting room done before the spring recall.',
  },
  {
    name: 'Maya Okafor',
    dayOffset: -8,
    channel: 'note',
    summary: 'Took home the white oak and hickory samples. Leaning toward the oak.',
  },
  {
    name: 'Tomás Herrera',
    dayOffset: -6,
    channel: 'call',
    summary: 'Slab moisture test passed. Furniture moves to the garage the day before.',
  },
  {
    name: 'Ines Carvalho',
    dayOffset: -3,
    channel: 'sms',
    summary: 'Asked whether the grey plank also comes as stair nosing.',
  },
  {
    name: 'Maya Okafor',
    dayOffset: -2,
    channel: 'call',
    summary: 'Confirmed the hall runs the same direction as the living room.',
  },
];

export const seedCustomerNotes: SeedStep = async ({clients, getCustomerId, getTime}) => {
  for (const {name, dayOffset, ...entry} of LOG_ENTRIES) {
    await clients.sales.post(`/customers/${getCustomerId(name)}/comm-entries`, {
      ...entry,
      occurredAt: getTime(dayOffset, 11),
    });
  }
};

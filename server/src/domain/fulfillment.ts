export const FULFILLMENT_STEPS = ['new', 'reserved', 'picked', 'delivered', 'installed'] as const;
export const FULFILLMENT_STATUSES = [...FULFILLMENT_STEPS, 'cancelled'] as const;
export type Fulfillment = (typeof FULFILLMENT_STATUSES)[number];

const NEXT_STATUSES: Record<Fulfillment, readonly Fulfillment[]> = {
  new: ['reserved', 'picked', 'delivered', 'installed', 'cancelled'],
  reserved: ['picked', 'delivered', 'installed', 'cancelled'],
  picked: ['delivered', 'installed', 'cancelled'],
  delivered: ['installed', 'cancelled'],
  installed: ['cancelled'],
  cancelled: [],
};

export function canAdvanceFulfillment(current: Fulfillment, next: Fulfillment): boolean {
  return NEXT_STATUSES[current].includes(next);
}

import type {Vendor} from '../../services/api.generated';
import {defineCommand} from '../../sync/command';
import type {FieldUpdate} from '../../sync/fieldUpdate';

declare module '../../sync/records' {
  interface RecordTypes {
    vendors: Vendor;
  }
}

type VendorFields = Omit<Vendor, 'id' | 'version'>;

export const createVendor = defineCommand<VendorFields & {id: string}>({
  type: 'vendor.create',
  buildRequest: vendor => ({method: 'POST', url: '/vendors', body: vendor}),
  getWrittenIds: ({id}) => [id],
  apply: (view, vendor) => view.insert('vendors', vendor),
  describe: ({name}, _records, t) => ({icon: 'factory', title: t('supply.commands.createVendor', {name})}),
});

export const updateVendor = defineCommand<FieldUpdate<VendorFields>>({
  type: 'vendor.update',
  buildRequest: ({id, fields, base}) => ({method: 'PATCH', url: `/vendors/${id}`, body: {...fields, base}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id, fields}) => view.update('vendors', id, () => fields),
  describe: ({id}, records, t) => ({
    icon: 'pencil-outline',
    title: t('supply.commands.updateVendor', {name: records.find('vendors', id)?.name}),
  }),
});

import type {Business, Invite, Location} from '../../services/api.generated';
import {defineCommand} from '../../sync/command';
import type {FieldUpdate} from '../../sync/fieldUpdate';

declare module '../../sync/records' {
  interface RecordTypes {
    invites: Invite;
  }
}

export type BusinessFields = Omit<Business, 'id' | 'version' | 'ownerId' | 'logoUrl'>;
export type LocationFields = Pick<Location, 'name' | 'address' | 'taxRate' | 'timeZone'>;

export const updateBusiness = defineCommand<FieldUpdate<BusinessFields>>({
  type: 'business.update',
  buildRequest: ({fields, base}) => ({method: 'PATCH', url: '/business', body: {...fields, base}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id, fields}) => view.update('businesses', id, () => fields),
  describe: (_update, _records, t) => ({icon: 'cog-outline', title: t('settings.commands.updateBusiness')}),
});

/** Until the upload ends, `logoUrl` holds the image's path on the device. A null `photoPath` removes the logo. */
export const setBusinessLogo = defineCommand<{businessId: string; photoPath: string | null}>({
  type: 'business.setLogo',
  buildRequest: ({photoPath}) =>
    photoPath === null
      ? {method: 'DELETE', url: '/business/logo'}
      : {method: 'POST', url: '/business/logo', attachmentPath: photoPath},
  getWrittenIds: ({businessId}) => [businessId],
  apply: (view, {businessId, photoPath}) => view.update('businesses', businessId, () => ({logoUrl: photoPath})),
  describe: (_logo, _records, t) => ({icon: 'image-outline', title: t('settings.commands.setLogo')}),
});

export const createLocation = defineCommand<{id: string; businessId: string; fields: LocationFields}>({
  type: 'location.create',
  buildRequest: ({id, fields}) => ({method: 'POST', url: '/locations', body: {...fields, id}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id, businessId, fields}, {occurredAt}) =>
    view.insert('locations', {...fields, id, businessId, createdAt: occurredAt}),
  describe: ({fields}, _records, t) => ({
    icon: 'map-marker-plus-outline',
    title: t('settings.commands.createLocation', {name: fields.name}),
  }),
});

export const updateLocation = defineCommand<FieldUpdate<LocationFields>>({
  type: 'location.update',
  buildRequest: ({id, fields, base}) => ({method: 'PATCH', url: `/locations/${id}`, body: {...fields, base}}),
  getWrittenIds: ({id}) => [id],
  apply: (view, {id, fields}) => view.update('locations', id, () => fields),
  describe: ({id}, records, t) => ({
    icon: 'map-marker-outline',
    title: t('settings.commands.updateLocation', {name: records.find('locations', id)?.name}),
  }),
});

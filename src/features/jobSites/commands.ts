import {getJobSiteId, mergeRooms} from '../../../server/src/domain/jobSites';
import type {JobSite, Room} from '../../services/api.generated';
import {defineCommand} from '../../sync/command';

declare module '../../sync/records' {
  interface RecordTypes {
    jobSites: JobSite;
  }
}

export const saveJobSite = defineCommand<{
  customerId: string;
  address: string;
  rooms: Room[];
  removedRoomIds: string[];
}>({
  type: 'jobSite.save',
  buildRequest: ({customerId, ...body}) => ({method: 'POST', url: `/customers/${customerId}/job-sites`, body}),
  getWrittenIds: ({customerId, address}) => [getJobSiteId(customerId, address)],
  apply(view, {customerId, address, rooms, removedRoomIds}) {
    const id = getJobSiteId(customerId, address);
    view.insert('jobSites', {id, customerId, address, rooms});
    view.update('jobSites', id, jobSite => ({rooms: mergeRooms(jobSite.rooms, rooms, removedRoomIds)}));
  },
  describe: ({customerId}, records, t) => ({
    icon: 'floor-plan',
    title: t('cart.jobSites.command', {name: records.find('customers', customerId)?.name}),
  }),
});

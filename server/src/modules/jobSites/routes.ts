import type {Collection} from '../../feed/collection.ts';
import {defineCommandRoute} from '../../http/recordRoutes.ts';
import type {ServerModule} from '../../module.ts';
import {findJobSite} from './queries.ts';
import {jobSiteSchema, saveJobSiteSchema, type JobSite} from './schemas.ts';
import {saveJobSite} from './service.ts';

const collection: Collection<JobSite> = {
  name: 'jobSites',
  schema: jobSiteSchema,
  views: {admin: jobSiteSchema, sales: jobSiteSchema},
  findRecord: findJobSite,
};

export const jobSitesModule: ServerModule = {
  collections: [collection],
  routes: [
    defineCommandRoute({
      method: 'post',
      path: '/customers/:id/job-sites',
      operationId: 'saveJobSite',
      summary: "Add, replace or remove rooms of a customer's job site",
      permission: 'customers.manage',
      collection,
      body: saveJobSiteSchema,
      execute: (context, {params, body}) => saveJobSite(context, params.id, body),
    }),
  ],
};

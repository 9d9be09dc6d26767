import type {SeedStep} from './demoDealer.ts';

/** The seed signs in again whenever it moves the clock, and each sign-in would show as a device in Profile. */
export const seedDevices: SeedStep = async ({server}) => {
  server.app.runtime.database.run(
    'DELETE FROM sessions WHERE rowid NOT IN (SELECT max(rowid) FROM sessions GROUP BY user_id)',
  );
};

import type {Router} from 'express';
import type {Runtime} from '../../../server/src/context.ts';

/** A stand-in for an outside system, mounted beside the app on the dev server. Its paths start with `/dev/`. */
export type FakeService = (runtime: Runtime) => Router;

import type {FakeService} from './fakeService.ts';

export const fakeServices: readonly FakeService[] = [];

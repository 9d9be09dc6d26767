import type {FakeService} from './fakeService.ts';
import {paymentGateway} from './paymentGateway.ts';
import {createFakePos, createFakeAccounting} from './syncSystems.ts';

export const fakeServices: readonly FakeService[] = [paymentGateway, createFakePos, createFakeAccounting];

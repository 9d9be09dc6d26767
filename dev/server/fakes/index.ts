import type {FakeService} from './fakeService.ts';
import {paymentGateway} from './paymentGateway.ts';

export const fakeServices: readonly FakeService[] = [paymentGateway];

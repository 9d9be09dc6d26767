import {RetryLoop} from './retryLoop';

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

test('doubles the delay after each failure, up to 15 s', async () => {
  const attemptTimes = [];
  await new RetryLoop(async () => {
    attemptTimes.push(Date.now());
    throw new Error('Unreachable');
  }).run();

  await jest.advanceTimersByTimeAsync(46_000);

  expect(attemptTimes).toEqual([0, 500, 1500, 3500, 7500, 15_500, 30_500, 45_500]);
});

test('runs once more for requests that arrive during a step', async () => {
  const step = jest.fn(async () => 'done');
  const loop = new RetryLoop(step);
  step.mockImplementationOnce(async () => {
    void loop.run();
    void loop.run();
    return 'done';
  });

  await loop.run();

  expect(step).toHaveBeenCalledTimes(2);
});

test('does not retry after it is stopped', async () => {
  const step = jest.fn().mockRejectedValue(new Error('Unreachable'));
  const loop = new RetryLoop(step);
  await loop.run();

  loop.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(step).toHaveBeenCalledTimes(1);
});

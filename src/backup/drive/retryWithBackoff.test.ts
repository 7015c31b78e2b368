import { retryWithBackoff, TransientError } from './retryWithBackoff';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('retryWithBackoff doubles the delay and adds jitter', async () => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0.25);
  const attemptTimesMs: number[] = [];

  const result = retryWithBackoff(async (retryCount) => {
    attemptTimesMs.push(Date.now());
    if (retryCount < 3) throw new TransientError('refused', 'simulated failure');
  }, 1000);
  await jest.runAllTimersAsync();
  await result;

  expect(attemptTimesMs).toEqual([0, 1250, 3500, 7750]);
});

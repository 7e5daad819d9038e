import { CancellationError, runInSlices } from './taskScheduler';

/** Makes every step of a task appear to take one second. */
function simulateSlowSteps() {
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 1000));
}

function* countSteps() {
  yield 0.5;
  yield 1;
  return 'result';
}

afterEach(() => jest.restoreAllMocks());

describe('runInSlices', () => {
  it('resolves to the return value of the task', async () => {
    expect(await runInSlices(countSteps())).toBe('result');
  });

  it('runs timers between slices', async () => {
    simulateSlowSteps();
    const reportedSteps = [];
    await runInSlices(countSteps(), { onProgress: (step) => setTimeout(() => reportedSteps.push(step), 0) });

    expect(reportedSteps).toEqual([0, 0.5, 1]);
  });

  it('rejects when signal aborts', async () => {
    simulateSlowSteps();
    const controller = new AbortController();
    const result = runInSlices(countSteps(), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toThrow(CancellationError);
  });
});

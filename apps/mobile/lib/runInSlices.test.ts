import { CancellationError, runInSlices } from './runInSlices';

/** Makes every step of a task appear to take one second. */
function simulateSlowSteps() {
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (time += 1000));
}

function* countSteps(onExit = () => {}) {
  try {
    yield 1;
    yield 2;
    return 'result';
  } finally {
    onExit();
  }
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

    expect(reportedSteps).toEqual([1, 2]);
  });

  it('rejects and lets the task clean up when signal aborts', async () => {
    simulateSlowSteps();
    const controller = new AbortController();
    const onExit = jest.fn();
    const result = runInSlices(countSteps(onExit), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(result).rejects.toThrow(CancellationError);
    expect(onExit).toHaveBeenCalledTimes(1);
  });
});

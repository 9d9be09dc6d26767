const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

/** Runs `step` until it reports that no work remains, one run at a time, and retries with backoff after an error. */
export class RetryLoop {
  private activeRun: Promise<void> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isRequested = false;
  private isStopped = false;

  constructor(
    private readonly step: () => Promise<'continue' | 'done'>,
    private readonly onError?: (error: unknown) => void,
  ) {}

  /** Resolves when no work remains or a step has failed. */
  run(): Promise<void> {
    this.isRequested = true;
    clearTimeout(this.retryTimer);
    this.activeRun ??= this.runSteps();
    return this.activeRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runSteps(): Promise<void> {
    // Lets run() assign activeRun before any step can clear it.
    await Promise.resolve();
    try {
      while (this.isRequested && !this.isStopped) {
        this.isRequested = false;
        const outcome = await this.step();
        this.isRequested ||= outcome === 'continue';
        this.failureCount = 0;
      }
    } catch (error) {
      this.onError?.(error);
      this.scheduleRetry();
    } finally {
      this.activeRun = undefined;
    }
  }

  private scheduleRetry(): void {
    if (!this.isStopped) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
      this.failureCount += 1;
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(() => this.run(), delayMs);
    }
  }
}

import { type FailureCode, failureCodeOf } from "../../api/requestFailure";
import { type Signal, createSignal } from "../../utilities/signal";
import { takingTurns } from "../../utilities/takingTurns";

const AFTER_EDIT_MS = 300;
const FIRST_RETRY_MS = 2_000;
/** The pause between rounds when nothing happens, and the longest wait after a failure. */
const IDLE_MS = 60_000;

interface SyncState {
  isRunning: boolean;
  /** Why the last round stopped, if it did not finish. */
  failure: FailureCode | null;
  /** Whether a round has finished since the app opened. */
  hasSynced: boolean;
}

/** Decides when rounds run: one at a time, soon after an edit, and ever more rarely while they fail. */
export class SyncScheduler {
  readonly state: Signal<SyncState> = createSignal<SyncState>({
    isRunning: false,
    failure: null,
    hasSynced: false
  });
  private readonly inTurn = takingTurns();
  private waitingRound: Promise<FailureCode | null> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private isStarted = false;

  constructor(private readonly round: () => Promise<void>) {}

  start(): void {
    this.isStarted = true;
    void this.now();
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.timer);
  }

  soon(): void {
    this.runAfter(AFTER_EDIT_MS);
  }

  /** Resolves after a round that began after this call: to its failure, or to null. */
  now(): Promise<FailureCode | null> {
    this.waitingRound ??= this.inTurn(() => this.run());
    return this.waitingRound;
  }

  private async run(): Promise<FailureCode | null> {
    this.waitingRound = null;
    clearTimeout(this.timer);
    this.timer = undefined;
    this.state.set({ ...this.state.get(), isRunning: true });

    const failure = await this.round().then(() => null, failureCodeOf);
    this.failures = failure ? this.failures + 1 : 0;
    this.state.set({ isRunning: false, failure, hasSynced: this.state.get().hasSynced || !failure });
    // An edit made during the round has set its own, sooner, timer.
    if (this.timer === undefined) {
      this.runAfter(failure ? Math.min(IDLE_MS, FIRST_RETRY_MS * 2 ** (this.failures - 1)) : IDLE_MS);
    }
    return failure;
  }

  private runAfter(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isStarted) this.timer = setTimeout(() => void this.now(), delayMs);
  }
}

import { type CrashEvent, createCrashEvent } from '@/domain/crashEvent';
import type { AppInfo, Clock, CrashReporter } from '@/types/Services';

const MAX_QUEUED_EVENT_COUNT = 50;

/** Synchronous, because a fatal error ends the process before a promise can settle. */
export interface CrashQueueStorage {
  readEvents(): CrashEvent[];
  writeEvents(events: readonly CrashEvent[]): void;
}

type CrashReporterOptions = {
  storage: CrashQueueStorage;
  clock: Clock;
  appInfo: AppInfo;
  /** Rejects unless every event was delivered. Without it, events are only queued. */
  sendEvents?: (events: readonly CrashEvent[]) => Promise<void>;
};

function takeLatestEvents(events: readonly CrashEvent[], eventCount: number): CrashEvent[] {
  return events.slice(Math.max(0, events.length - eventCount));
}

export function createCrashReporter(options: CrashReporterOptions): CrashReporter {
  const { storage, clock, appInfo, sendEvents } = options;
  let isRecordingEnabled = true;
  let isFlushing = false;
  let eventCountSinceFlushStart = 0;

  function record(error: unknown): void {
    if (!isRecordingEnabled) return;
    try {
      const events = [...storage.readEvents(), createCrashEvent(error, appInfo, clock.getNowMs())];
      storage.writeEvents(takeLatestEvents(events, MAX_QUEUED_EVENT_COUNT));
      eventCountSinceFlushStart += 1;
    } catch {
      // The caller is an error handler, where a second error would replace the first.
    }
  }

  async function flush(): Promise<void> {
    if (!sendEvents || isFlushing) return;
    isFlushing = true;
    eventCountSinceFlushStart = 0;
    try {
      const events = storage.readEvents();
      if (events.length > 0) {
        await sendEvents(events);
        storage.writeEvents(takeLatestEvents(storage.readEvents(), eventCountSinceFlushStart));
      }
    } catch {
      // The events stay queued for the next flush.
    } finally {
      isFlushing = false;
    }
  }

  function clear(): void {
    // Runs at each launch while reports are disabled, so it must not fail on a full disk.
    if (storage.readEvents().length > 0) storage.writeEvents([]);
  }

  function setEnabled(isEnabled: boolean): void {
    isRecordingEnabled = isEnabled;
    try {
      if (!isEnabled) clear();
    } catch {
      // Rewriting the queue fails on a full disk. The next launch tries again.
    }
  }

  return { record, flush, clear, setEnabled };
}

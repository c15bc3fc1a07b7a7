/** An event is a name from this list and nothing else, so it cannot carry a user's text. */
export type AnalyticsEvent =
  | "activity_added"
  | "activity_done"
  | "backup_exported"
  | "backup_imported"
  | "calendar_exported"
  | "focus_started"
  | "plan_accepted"
  | "plan_generated"
  | "pool_created"
  | "template_loaded"
  | "wheel_spun";

export interface Analytics {
  track(event: AnalyticsEvent): void;
  /** Opting out also forgets what was tracked. */
  setEnabled(enabled: boolean): void;
}

export const QUEUE_LIMIT = 200;

/** Keeps the latest events in memory. Nothing sends them anywhere. */
export function createAnalyticsQueue(): Analytics & { queued(): readonly AnalyticsEvent[] } {
  let queue: AnalyticsEvent[] = [];
  let isEnabled = false;
  return {
    track(event) {
      if (isEnabled) queue = [...queue, event].slice(-QUEUE_LIMIT);
    },
    setEnabled(enabled) {
      isEnabled = enabled;
      if (!enabled) queue = [];
    },
    queued: () => queue,
  };
}

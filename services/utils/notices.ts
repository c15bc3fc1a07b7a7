import { createStore } from "zustand/vanilla";
import { causeOf } from "@/services/text/wording";

export interface Notice {
  text: string;
  isError?: boolean;
  undo?: () => void;
  /** How many earlier undos wait behind this one. */
  depth?: number;
}

const SHOWN_MS = 5000;

export type Notices = ReturnType<typeof createNotices>;

/** The one message at the foot of the screen. News goes after 5 seconds; an error stays until it is dismissed. */
export function createNotices() {
  const state = createStore<{ notice?: Notice }>(() => ({}));
  let expiry: ReturnType<typeof setTimeout> | undefined;

  function show(notice?: Notice) {
    clearTimeout(expiry);
    state.setState({ notice });
    if (notice && !notice.isError) expiry = setTimeout(dismiss, SHOWN_MS);
  }

  function dismiss() {
    show(undefined);
  }

  /** An undo that this one takes the place of is offered again once this one is used. */
  function offerUndo(text: string, takeBack: () => void) {
    const { notice } = state.getState();
    const earlier = notice?.undo && notice;
    function undo() {
      show(earlier);
      takeBack();
    }
    show({ text, undo, depth: (earlier?.depth ?? -1) + 1 });
  }

  /** Runs device work. If it fails, the user sees `failure` and the cause. Resolves to whether it worked. */
  async function attempt(failure: string, work: () => Promise<unknown>): Promise<boolean> {
    try {
      await work();
      return true;
    } catch (error) {
      show({ text: `${failure}: ${causeOf(error)}`, isError: true });
      return false;
    }
  }

  return { state, show, dismiss, offerUndo, attempt };
}

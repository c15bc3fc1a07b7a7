import { type ReactNode, useState } from "react";
import { Dialog } from "@/components/ui/Dialog";
import { useApp } from "@/hooks/useApp";
import { useFeedback } from "@/hooks/useFeedback";
import { useGo } from "@/hooks/useGo";
import { usePerform } from "@/hooks/usePerform";
import { StartAndFinishContext } from "@/hooks/useStartAndFinish";
import { appearanceOf } from "@/services/activities/appearance";
import { doneText } from "@/services/done/doneText";
import { type Done, doubtAbout, finishActivity, type Origin } from "@/services/done/finishActivity";
import { startActivity } from "@/services/done/startActivity";
import { minutesSpent } from "@/services/focus/timer";
import { minutesText } from "@/services/text/wording";
import { ForgottenTimerDialog } from "./ForgottenTimerDialog";
import { NewBestCard } from "./NewBestCard";
import { useNewBest } from "./useNewBest";

type After = (() => void) | undefined;

/** Starts and finishes activities for every screen, and asks the questions that may come first. */
export function StartAndFinishProvider({ children }: { children: ReactNode }) {
  const { database, clock, analytics } = useApp();
  const perform = usePerform();
  const cue = useFeedback();
  const go = useGo();
  const { newBest, celebrateIfBest } = useNewBest();
  const [doubt, setDoubt] = useState<{ ran: number; planned: number; done: Done; after: After }>();
  const [rival, setRival] = useState<{ activityId: string; message: string; begin: () => void }>();

  function record(done: Done, after: After) {
    const { data } = database.state.getState();
    const changed = perform(finishActivity, done, (result) => doneText(result, done, clock.now()));
    if (changed === data) return;
    analytics.track("activity_done");
    cue("success", celebrateIfBest(data, changed) ? "longFanfare" : "fanfare");
    after?.();
  }

  function finish(done: Done, after?: After) {
    const found = doubtAbout(database.state.getState().data, done, clock.now());
    if (found) setDoubt({ ...found, done, after });
    else record(done, after);
  }

  function start(origin: Origin, after?: After) {
    const begin = () => {
      perform(startActivity, origin);
      analytics.track("focus_started");
      after?.();
      go.focus();
    };
    const {
      device: { timer },
      activities,
    } = database.state.getState().data;
    if (!timer || timer.activityId === origin.activityId) return begin();
    const { name } = appearanceOf(activities, timer.activityId);
    const message = `${name} has ${minutesText(minutesSpent(timer, clock.now()))} on it. Starting this one stops it.`;
    setRival({ activityId: timer.activityId, message, begin });
  }

  const answering = (answer: () => void) => () => {
    setRival(undefined);
    answer();
  };

  return (
    <StartAndFinishContext value={{ start, finish }}>
      {children}
      <NewBestCard best={newBest} />
      {doubt && (
        <ForgottenTimerDialog
          ran={doubt.ran}
          planned={doubt.planned}
          onRecord={(minutes) => {
            setDoubt(undefined);
            record({ ...doubt.done, minutes }, doubt.after);
          }}
          onCancel={() => setDoubt(undefined)}
        />
      )}
      {rival && (
        <Dialog
          title="A timer is running"
          message={rival.message}
          actions={[
            {
              label: "Record it and start",
              onPress: answering(() =>
                finish({ activityId: rival.activityId, isUnfinished: true }, rival.begin),
              ),
            },
            { label: "Discard it and start", onPress: answering(rival.begin) },
          ]}
          onCancel={() => setRival(undefined)}
        />
      )}
    </StartAndFinishContext>
  );
}

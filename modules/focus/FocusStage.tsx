import { createContext, use } from "react";
import { StyleSheet, View } from "react-native";
import type { Mood } from "@/components/art/moods";
import { Dial, Stopwatch } from "@/components/art/Stopwatch";
import { paint } from "@/constants/colors";
import { space } from "@/constants/layout";
import { dialArc, leftMs } from "@/services/focus/progress";
import type { FocusTimer } from "@/services/records/device";
import { Countdown } from "./Countdown";
import { useTicking } from "./useTicking";

/** Carries the time past the character to its dial, so that a tick redraws nothing between them. */
const DialContext = createContext<Parameters<typeof Dial>[0]>({ from: 0, to: 360, color: paint.red });

function TickingDial() {
  const { from, to, color } = use(DialContext);
  return <Dial from={from} to={to} color={color} />;
}

function Companion({ mood }: { mood: Mood }) {
  return (
    <Stopwatch mood={mood}>
      <TickingDial />
    </Stopwatch>
  );
}

/** The character that keeps a timer company, above its countdown. */
export function FocusStage({ timer, color }: { timer: FocusTimer; color: string }) {
  const now = useTicking(timer);
  const isOver = leftMs(timer, now) <= 0;
  return (
    <View style={styles.stage}>
      <DialContext value={{ ...dialArc(timer, now), color: isOver ? paint.gold : color }}>
        <Companion mood={timer.runningSince ? (isOver ? "ringing" : "walking") : "sitting"} />
      </DialContext>
      <Countdown timer={timer} now={now} />
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flexGrow: 1, justifyContent: "center", gap: space.xs } });

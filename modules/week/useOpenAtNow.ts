import { useEffect, useEffectEvent, useRef, useState } from "react";
import { type LayoutChangeEvent, type ScrollViewInstance, useWindowDimensions } from "react-native";
import { useVisible } from "@/hooks/useData";
import type { Day } from "@/services/time/days";

// As shares of the window's height.
const LOWEST_IN_SIGHT = 0.7;
const RESTS_AT = 0.3;

/** Scrolls to the now line when the tab or a day opens. If it is in sight from the top, the header stays too. */
export function useOpenAtNow(nowTop: number | undefined, openDay: Day | undefined) {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [axisTop, setAxisTop] = useState<number>();
  const { height } = useWindowDimensions();
  const isShown = useVisible() && axisTop !== undefined;

  const scroll = useEffectEvent(() => {
    const line = nowTop === undefined ? 0 : (axisTop ?? 0) + nowTop;
    const y = line > height * LOWEST_IN_SIGHT ? line - height * RESTS_AT : 0;
    scrollRef.current?.scrollTo({ y, animated: false });
  });
  useEffect(() => {
    if (isShown) scroll();
  }, [isShown, openDay]);

  function onAxisLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A browser measures a hidden tab as nothing.
    if (layout.height > 0) setAxisTop(layout.y);
  }

  return { scrollRef, onAxisLayout };
}

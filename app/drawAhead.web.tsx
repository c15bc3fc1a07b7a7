import { Activity, type ComponentType, useDeferredValue, useState } from "react";
import { useVisible } from "@/hooks/useData";
import { useHasLaterParts } from "./useLaterParts.web";

/** The options of a tab that is mounted before it is opened: once its code has arrived, and without holding up the wheel. */
export const useDrawAheadOptions = () => ({ lazy: !useDeferredValue(useHasLaterParts(), false) });

/** Until a screen is first seen, React draws it in spare moments, runs none of its effects and keeps its errors back. */
export function drawnAhead(Screen: ComponentType) {
  return function DrawnAhead() {
    const visible = useVisible();
    const [wasSeen, setSeen] = useState(visible);
    if (visible && !wasSeen) setSeen(true);
    return (
      <Activity mode={wasSeen ? "visible" : "hidden"}>
        <Screen />
      </Activity>
    );
  };
}

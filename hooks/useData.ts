import { createContext, use, useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import type { Data } from "@/services/records/data";
import { useApp } from "./useApp";

/** False inside a screen that is out of sight. */
export const VisibleContext = createContext(true);

export const useVisible = () => use(VisibleContext);

const stayQuiet = () => () => undefined;

/** Reads from the state. A screen that is out of sight is not redrawn for changes; it catches up when shown. */
export function useSelected<T>(select: (data: Data) => T): T {
  const { state } = useApp().database;
  return useSyncExternalStore(useVisible() ? state.subscribe : stayQuiet, () =>
    select(state.getState().data),
  );
}

/** The named parts of the state, as one object that changes only when one of them does. */
export function useData<K extends keyof Data>(...keys: K[]): Pick<Data, K> {
  return useSelected(
    useShallow((data: Data) => Object.fromEntries(keys.map((key) => [key, data[key]])) as Pick<Data, K>),
  );
}

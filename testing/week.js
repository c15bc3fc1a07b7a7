import { screen } from "@testing-library/react-native";
import { openApp, tap } from "./phone";

export async function openWeek(...args) {
  const app = await openApp(...args);
  await tap("tab", "Week");
  return app;
}

/** The accessible names of the blocks on screen, or of those that match. */
export const shownBlocks = (pattern = /./) =>
  screen
    .queryAllByTestId("block")
    .map(({ props }) => props.accessibilityLabel)
    .filter((name) => pattern.test(name));

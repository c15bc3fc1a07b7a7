import type { ActivityOdds } from "./odds";

export interface OddsHeading {
  title: string;
  count: number;
}

export const CROSSED_OFF = "Crossed off";
const TITLES = ["On the wheel", "Resting", "Archived", CROSSED_OFF];

const titleOf = ({ off }: ActivityOdds) =>
  !off ? "On the wheel" : off === "crossedOff" ? CROSSED_OFF : off === "archived" ? "Archived" : "Resting";

/** A pool's activities under their headings, newest first. What was crossed off is listed only on request. */
export const oddsSections = (odds: readonly ActivityOdds[], withCrossedOff: boolean) =>
  TITLES.flatMap((title): (OddsHeading | ActivityOdds)[] => {
    const members = odds.filter((entry) => titleOf(entry) === title).reverse();
    if (members.length === 0) return [];
    return [{ title, count: members.length }, ...(title !== CROSSED_OFF || withCrossedOff ? members : [])];
  });

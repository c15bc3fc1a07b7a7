import {
  type Backup,
  BACKUP_KEYS,
  BACKUP_LISTS,
  type BackupKey,
  contentsText,
} from "@/services/backup/format";
import type { Data } from "@/services/records/data";
import { counted, minutesText, namesText } from "@/services/text/wording";
import { weekText } from "@/services/time/days";
import { notIn } from "@/services/utils/lists";
import { merge, type MergeReport } from "./merge";

function joinedText({ joined }: MergeReport): string {
  const parts = Object.entries(joined).flatMap(([key, records]) =>
    records.length > 0
      ? `the ${BACKUP_LISTS[key as BackupKey][records.length > 1 ? 1 : 0]} ${namesText(records)}`
      : [],
  );
  return parts.length > 0 ? `It joins with yours: ${parts.join("; ")}.` : "";
}

function leftOutText({ blocksLeftOut, tickedTwice }: MergeReport): string {
  const parts = [
    blocksLeftOut > 0 && `${counted(blocksLeftOut, "block")} that your plans have no place for`,
    tickedTwice > 0 && `the second tick of ${counted(tickedTwice, "block")} done on both sides`,
  ].filter(Boolean);
  return parts.length > 0 ? `It leaves out ${parts.join(", and ")}.` : "";
}

function outrankedText({ outranked: [first, ...others] }: MergeReport): string {
  if (!first) return "";
  return others.length === 0
    ? `Your plan for ${weekText(first.weekStartDate)} stays. The file's is set aside, and its completions count.`
    : `Your plans stay for the ${others.length + 1} weeks that both sides planned. The file's are set aside, and their completions count.`;
}

/** What a merge would add, join and leave out, in sentences. */
export function mergeSummary(data: Data, backup: Backup): string[] {
  const { data: merged, report } = merge(data, backup);
  const added = Object.fromEntries(
    BACKUP_KEYS.map((key) => [key, notIn<{ id: string }>(merged[key], data[key])]),
  );
  return [
    `It adds ${contentsText(added as Record<BackupKey, unknown[]>)}.`,
    joinedText(report),
    report.updated.length > 0 ? `It takes the file's later edits of ${namesText(report.updated)}.` : "",
    ...report.renamedTemplates.map(({ name }) => `A template that differs from yours comes in as “${name}”.`),
    ...report.cut.map(
      ({ activity, was, becomes }) =>
        `${activity.name} is cut from ${minutesText(was)} to ${minutesText(becomes)}.`,
    ),
    outrankedText(report),
    leftOutText(report),
    report.takesSettings ? "It takes the file's settings." : "",
  ].filter(Boolean);
}

import { isBlank } from "@/services/text/characters";
import { findNamed } from "@/services/text/matching";
import { name as nameSchema } from "./fields";

/** Why text cannot be a name, if it cannot. */
export const nameError = (name: string) =>
  nameSchema.safeParse(isBlank(name) ? "" : name).error?.issues[0]?.message;

/** The same, where no two of `records` may share a name. `ownId` is the one being renamed. */
export function uniqueNameError(
  kind: "pool" | "category" | "template",
  records: readonly { id: string; name: string }[],
  name: string,
  ownId?: string,
): string | undefined {
  const others = records.filter(({ id }) => id !== ownId);
  const namesake = findNamed(others, name);
  return namesake ? `there is already a ${kind} named “${namesake.name}”` : nameError(name);
}

/** For changes whose form has shown the fault already: nothing invalid may reach the Store. */
export function throwIfInvalid(error: string | undefined) {
  if (error) throw new Error(error);
}

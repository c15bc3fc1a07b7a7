/** Whether two JSON values are the same, whatever the order of their keys. An undefined field counts as absent. */
export function isSameValue(first: unknown, second: unknown): boolean {
  if (typeof first !== "object" || typeof second !== "object" || !first || !second) return first === second;
  const [a, b] = [first, second] as [Record<string, unknown>, Record<string, unknown>];
  return Object.keys({ ...a, ...b }).every((key) => isSameValue(a[key], b[key]));
}

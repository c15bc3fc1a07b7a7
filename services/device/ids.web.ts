/** A version 4 uuid. Browsers withhold randomUUID from plain-http pages, such as the app served on a home network. */
export function newId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(36));
  return "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (slot, at: number) =>
    (slot === "x" ? bytes[at]! % 16 : 8 + (bytes[at]! % 4)).toString(16),
  );
}

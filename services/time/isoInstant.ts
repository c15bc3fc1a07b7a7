// Databases put a space before the time, and some programs one before the offset.
const ISO_8601 =
  /^(\d{4})-?(\d\d)-?(\d\d)[T ](\d\d):?(\d\d)(?::?(\d\d)(?:[.,](\d+))?)? ?(?:(Z)|([+-]\d\d)(?::?(\d\d))?)?$/i;

/** Spells an ISO 8601 date and time out in the one form that every engine's `Date` reads. Other text stays as it is. */
export function inFullForm(text: string): string {
  const match = ISO_8601.exec(text);
  if (!match) return text;
  const [, year, month, day, hour, minute, second = "00", fraction = "", utc, hoursAhead, minutesAhead] =
    match;
  const zone = utc ? "Z" : hoursAhead ? `${hoursAhead}:${minutesAhead ?? "00"}` : "";
  return `${year}-${month}-${day}T${hour}:${minute}:${second}.${fraction.padEnd(3, "0").slice(0, 3)}${zone}`;
}

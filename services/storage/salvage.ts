export type Fields = Record<string, unknown>;

export const isFields = (value: unknown): value is Fields =>
  typeof value === "object" && value !== null && !Array.isArray(value);

export interface Salvaged {
  records: unknown[];
  /** Set if the text is damaged: the place among `records` where some are lost, and how many, if the text tells. */
  gap?: { at: number; count?: number };
}

/** Undefined for what is not JSON: here that is an answer, and no error. */
function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The text from the brace at `start` to the one that closes it, or nothing. */
function objectTextAt(text: string, start: number): string {
  const tokens = /"[^"\\]*(?:\\.[^"\\]*)*"|[{}]/g;
  tokens.lastIndex = start;
  for (let depth = 0, token; (token = tokens.exec(text)?.[0]);) {
    if (token === "{") depth++;
    if (token === "}" && --depth === 0) return text.slice(start, tokens.lastIndex);
  }
  return "";
}

/** Reads a page. From one that is cut short or garbled, it takes the whole records on both sides of the damage. */
export function salvage(text: string): Salvaged {
  const whole = parsed(text);
  if (Array.isArray(whole) && whole.length > 0) return { records: whole };

  const records: unknown[] = [];
  let [end, readLength] = [0, 0];
  let gapAt: number | undefined;
  // A quote in a user's text is escaped, so this finds only the starts of objects.
  for (const { index } of text.matchAll(/\{"\w+":/g)) {
    const isFieldValue = text.endsWith('":', index);
    if (index < end || isFieldValue) continue;
    const json = objectTextAt(text, index);
    const record = parsed(json);
    // Without an id it is a part of a broken record, unless it opens the page, as the settings do.
    if (!isFields(record) || !("id" in record || index === 1)) continue;
    if (index > end + 1) gapAt ??= records.length;
    records.push(record);
    end = index + json.length;
    readLength += json.length + 1;
  }

  const at = gapAt ?? records.length;
  if (records.length === 0 || !text.endsWith("]")) return { records, gap: { at } };
  const unreadLength = text.length - 1 - readLength;
  if (unreadLength <= 0) return { records };
  return {
    records,
    gap: { at, count: Math.max(1, Math.round((unreadLength / readLength) * records.length)) },
  };
}

import { z } from "zod/mini";
import { fitsIn, shorten } from "@/services/text/characters";
import { inFullForm } from "@/services/time/isoInstant";

// Every message names its field in plain words, so a form and an import refusal can both show it.

export const NAME_LIMIT = 60;

const LONGEST_QUOTE = 40;

function described(value: unknown): string {
  if (typeof value === "string") return `the text "${shorten(value, LONGEST_QUOTE)}"`;
  if (typeof value === "number") return `the number ${value}`;
  if (typeof value === "object") return Array.isArray(value) ? "a list" : "a record";
  return String(value);
}

/** The message for a value that is absent, or is not of the `kind` that the field takes. */
const expecting = (label: string, kind: string, whenAbsent = label) => ({
  error: ({ input }: { input?: unknown }) =>
    input === undefined || input === null
      ? `${whenAbsent} is missing`
      : `${label} must be ${kind}, not ${described(input)}`,
});

export const anyText = (label: string) => z.string(expecting(label, "text"));

export const text = (label: string, limit: number) =>
  anyText(label).check(
    z.trim(),
    z.minLength(1, `${label} can't be empty`),
    z.refine((value) => fitsIn(value, limit), `${label} must be at most ${limit} characters`),
  );

export const name = text("name", NAME_LIMIT);

export const id = (label = "id") =>
  anyText(label).check(z.regex(/^[\w-]{1,64}$/, `${label} must be 1 to 64 letters, digits or dashes`));

export const list = <T extends z.ZodMiniType>(label: string, item: T) =>
  z.array(item, expecting(label, "a list", `the list of ${label}`));

export const ids = (label: string) =>
  list(label, id(`an id in ${label}`)).check(z.overwrite((values) => [...new Set(values)]));

/** Of any size. After the largest that `z.int` takes, the app's next sort index would fail its own check. */
export const integer = (label: string) =>
  z.number(expecting(label, "a number")).check(z.refine(Number.isInteger, `${label} must be a whole number`));

export function whole(label: string, min: number, max: number) {
  const message = `${label} must be ${min} to ${max}`;
  return integer(label).check(z.gte(min, message), z.lte(max, message));
}

export const flag = (label: string) => z.boolean(expecting(label, "true or false"));

export const oneOf = <const T extends readonly (string | number)[]>(label: string, values: T) =>
  z.literal(values, expecting(label, values.join(" or ")));

export const color = anyText("color").check(z.regex(/^#[\da-f]{6}$/i, "color must be like #E2604B"));

export const day = (label: string) =>
  anyText(label).check(
    z.regex(/^\d{4}-\d\d-\d\d$/, expecting(label, "written like 2027-01-04")),
    z.iso.date(`${label} must be a real date`),
  );

/** A day that can be counted from. */
export const nearDay = (label: string) =>
  day(label).check(z.regex(/^[12]/, `${label} must be in the years 1000 to 2999`));

export const weekdayList = (label: string) =>
  list(label, whole("a weekday", 0, 6)).check(z.overwrite((values) => [...new Set(values)]));

const isStoredForm = (value: string) => /^[\d-]{10}T[\d:]{8}\.\d{3}Z$/.test(value);

function instantError(label: string, value: unknown): string {
  const [isIso, zone] = /^[\d-]{10}T[\d:]{8}\.\d{3}(Z|[+-][\d:]{5})?$/.exec(String(value)) ?? [];
  if (!isIso) return `${label} must be written like 2027-01-04T18:30:00Z, not ${described(value)}`;
  return zone
    ? `${label} must be a real date and time`
    : `${label} has no time zone; end it with Z for UTC, or with an offset like +01:00`;
}

/** Any offset is read; the stored form is UTC with milliseconds, so instants compare as text. */
export const instant = (label: string) =>
  anyText(label).check(
    z.overwrite((value) => (isStoredForm(value) ? value : inFullForm(value))),
    z.iso.datetime({ offset: true, abort: true, error: ({ input }) => instantError(label, input) }),
    z.overwrite((value) => (isStoredForm(value) ? value : new Date(value).toISOString())),
    z.regex(/^[12]/, `${label} must be in the years 1000 to 2999`),
  );

/** A field that may be absent. Other programs write null for that. */
export const maybe = <T extends z.ZodMiniType>(schema: T) =>
  z.optional(
    z.pipe(
      z.nullable(schema),
      z.transform((value) => value ?? undefined),
    ),
  );

export const record = <T extends z.core.$ZodLooseShape>(shape: T) => z.object(shape, "it is not a record");

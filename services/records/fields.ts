import { z } from "zod/mini";
import { fitsIn } from "@/services/text/characters";

// Every message names its field in plain words, so a form and an import refusal can both show it.

export const NAME_LIMIT = 60;

export const text = (label: string, limit: number) =>
  z.string(`${label} is missing, or is not text`).check(
    z.trim(),
    z.minLength(1, `${label} can't be empty`),
    z.refine((value) => fitsIn(value, limit), `${label} must be at most ${limit} characters`),
  );

export const name = text("name", NAME_LIMIT);

export const id = (label = "id") =>
  z
    .string(`${label} is missing`)
    .check(z.regex(/^[\w-]{1,64}$/, `${label} must be 1 to 64 letters, digits or dashes`));

export const list = <T extends z.ZodMiniType>(label: string, item: T) =>
  z.array(item, `${label} must be a list`);

export const ids = (label: string) =>
  list(label, id(`an id in ${label}`)).check(z.overwrite((values) => [...new Set(values)]));

export function whole(label: string, min: number, max: number) {
  const message = `${label} must be ${min} to ${max}`;
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}

export const flag = (label: string) => z.boolean(`${label} must be true or false`);

export const oneOf = <const T extends readonly (string | number)[]>(label: string, values: T) =>
  z.literal(values, `${label} must be ${values.join(" or ")}`);

export const color = z
  .string("color must be text")
  .check(z.regex(/^#[\da-f]{6}$/i, "color must be like #E2604B"));

export const day = (label: string) => z.iso.date(`${label} must be a real date, like 2027-01-04`);

const isStoredForm = (value: string) => value.length === 24 && value[10] === "T" && value.endsWith("Z");

/** Any offset is read; the stored form is UTC with milliseconds, so instants compare as text. */
export function instant(label: string) {
  const error = `${label} must be a real date and time, like 2027-01-04T18:30:00Z`;
  return z.string(error).check(
    // Databases put a space before the time, and some programs leave the colon out of the offset.
    z.overwrite((value) =>
      isStoredForm(value) ? value : value.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"),
    ),
    z.iso.datetime({ offset: true, abort: true, error }),
    z.overwrite((value) => (isStoredForm(value) ? value : new Date(value).toISOString())),
    z.regex(/^[12]/, error),
  );
}

/** A field that may be absent. Other programs write null for that. */
export const maybe = <T extends z.ZodMiniType>(schema: T) =>
  z.optional(
    z.pipe(
      z.nullable(schema),
      z.transform((value) => value ?? undefined),
    ),
  );

export const record = <T extends z.core.$ZodLooseShape>(shape: T) => z.object(shape, "it is not a record");

import type { z } from "zod/mini";
import { categorySchema, withActivityFields } from "./activity";
import { id, instant, list, maybe, name, record } from "./fields";
import { ruleSetSchema } from "./ruleSet";

export const templateSchema = record({
  id: id(),
  name,
  activities: list(
    "activities",
    withActivityFields({
      createdAt: maybe(instant("creation time")),
      updatedAt: maybe(instant("update time")),
    }),
  ),
  /** Those of its activities, so that loading can bring back one that was deleted. */
  categories: maybe(list("categories", categorySchema)),
  ruleSet: maybe(ruleSetSchema),
  createdAt: instant("creation time"),
});

export type Template = z.infer<typeof templateSchema>;

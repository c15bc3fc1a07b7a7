/** Props that lay a drawing out left to right in any language. Mirrored, the wheel would point at the wrong segment. */
export const leftToRight = { style: { direction: "ltr" } } as const;

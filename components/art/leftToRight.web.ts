export const leftToRight = { dir: "ltr", style: {} } as const;

/** Paints for drawn things and coloured fills. They stay the same when the lights go down. */
export const paint = {
  ink: "#231A14",
  cream: "#FFF8E6",
  sand: "#F3E5C4",
  white: "#FFFFFF",
  red: "#B52E23",
  gold: "#EDB53F",
  teal: "#24786F",
  olive: "#AEB963",
  pink: "#EFA79A",
  mint: "#62B3A6",
  leather: "#8A4B24",
  steel: "#DDD3BD",
  limelight: "#8C7450",
  black: "#000000",
} as const;

const light = {
  paper: paint.sand,
  card: paint.cream,
  /** A quiet fill on a card: tracks, badges, pressed rows. */
  well: "#EBDBB4",
  ray: "#EDDBAF",
  text: paint.ink,
  muted: "#66553F",
  /** Red and teal as text. As fills they come from `paint`. */
  accent: "#A9291F",
  success: "#1F6A62",
  outline: paint.ink,
  hairline: "#D8C496",
  shadow: paint.ink,
  chosen: paint.ink,
  onChosen: paint.cream,
  scrim: "rgba(35, 26, 20, 0.45)",
};

export type Palette = Record<keyof typeof light, string>;

const dark: Palette = {
  paper: "#18120E",
  card: "#2B211A",
  well: "#3D3025",
  ray: "#201812",
  text: "#F8EDD3",
  muted: "#C9B692",
  accent: "#F59A88",
  success: "#7FCDBF",
  outline: "#9A8463",
  hairline: "#4A3C2E",
  shadow: paint.black,
  chosen: paint.sand,
  onChosen: paint.ink,
  scrim: "rgba(0, 0, 0, 0.65)",
};

export const palettes: Record<"light" | "dark", Palette> = { light, dark };

/** The colours offered for activities and categories. Each holds 4.9:1 or more against ink. */
export const swatches = [
  { color: "#E2604B", name: "Tomato" },
  { color: "#EDB53F", name: "Gold" },
  { color: "#62B3A6", name: "Mint" },
  { color: "#EFA79A", name: "Pink" },
  { color: "#7FA6D1", name: "Sky" },
  { color: "#AEB963", name: "Olive" },
  { color: "#EC9450", name: "Orange" },
  { color: "#BE93BA", name: "Lilac" },
  { color: "#F2D98A", name: "Butter" },
  { color: "#A9D3D8", name: "Ice" },
  { color: "#C9A27A", name: "Toffee" },
  { color: "#7DB37A", name: "Fern" },
] as const;

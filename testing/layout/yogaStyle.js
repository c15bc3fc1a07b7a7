/* global Yoga */

const constant = (kind, value) => Yoga[`${kind}_${value.toUpperCase().replaceAll("-", "_")}`];

// React Native swaps left and right in a right-to-left layout.
const EDGES = {
  "": "all",
  Top: "top",
  Bottom: "bottom",
  Left: "start",
  Right: "end",
  Start: "start",
  End: "end",
  Horizontal: "horizontal",
  Vertical: "vertical",
};

const SETTERS = {
  alignContent: (node, value) => node.setAlignContent(constant("ALIGN", value)),
  alignItems: (node, value) => node.setAlignItems(constant("ALIGN", value)),
  alignSelf: (node, value) => node.setAlignSelf(constant("ALIGN", value)),
  direction: (node, value) => node.setDirection(constant("DIRECTION", value)),
  display: (node, value) => node.setDisplay(constant("DISPLAY", value)),
  flexDirection: (node, value) => node.setFlexDirection(constant("FLEX_DIRECTION", value)),
  flexWrap: (node, value) => node.setFlexWrap(constant("WRAP", value.replace("nowrap", "no-wrap"))),
  justifyContent: (node, value) => node.setJustifyContent(constant("JUSTIFY", value)),
  overflow: (node, value) => node.setOverflow(constant("OVERFLOW", value)),
  position: (node, value) => node.setPositionType(constant("POSITION_TYPE", value)),
  gap: (node, value) => node.setGap(Yoga.GUTTER_ALL, value),
  columnGap: (node, value) => node.setGap(Yoga.GUTTER_COLUMN, value),
  rowGap: (node, value) => node.setGap(Yoga.GUTTER_ROW, value),
};

const SIZES = ["width", "height", "minWidth", "minHeight", "maxWidth", "maxHeight", "aspectRatio"];
for (const key of [...SIZES, "flex", "flexGrow", "flexShrink", "flexBasis"]) {
  const method = `set${key[0].toUpperCase()}${key.slice(1)}`;
  SETTERS[key] = (node, value) => node[method](value);
}

for (const [side, name] of Object.entries(EDGES)) {
  const edge = constant("EDGE", name);
  SETTERS[`margin${side}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${side}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
  SETTERS[side.toLowerCase() || "inset"] = (node, value) => node.setPosition(edge, value);
}

/** Gives a Yoga node the parts of a React Native style that bear on layout. */
export function applyStyle(node, style) {
  for (const key in style) if (style[key] !== undefined) SETTERS[key]?.(node, style[key]);
}

const CHARACTER_WIDTH = 0.54;
const WIDE_CHARACTERS = /[\u2190-\uFFFF]/g;

/** A rough measure function for text, which wraps at spaces. Icons, CJK and emoji are a whole em wide. */
export function textMeasure(text, { fontSize = 14, lineHeight = fontSize * 1.2 }, mostLines) {
  const widthOf = (word) =>
    fontSize *
    (word.length * CHARACTER_WIDTH + (word.match(WIDE_CHARACTERS)?.length ?? 0) * (1 - CHARACTER_WIDTH));
  const words = text.split(/(?= )/).map(widthOf);

  return (offered, mode) => {
    const room = mode === Yoga.MEASURE_MODE_UNDEFINED ? Infinity : Math.max(offered, fontSize) + 1;
    let [lines, used] = [1, 0];
    for (const word of words) {
      if (used > 0 && used + word > room) [lines, used] = [lines + 1, 0];
      for (used += word; used > room; used -= room) lines++;
    }
    return { width: lines > 1 ? offered : used, height: lineHeight * Math.min(lines, mostLines || lines) };
  };
}

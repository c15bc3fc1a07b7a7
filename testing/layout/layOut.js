/* global Yoga */
import { applyStyle, textMeasure } from "./yogaStyle";

function configWith(errata) {
  const config = Yoga.Config.create();
  config.setErrata(errata);
  config.setPointScaleFactor(3);
  return config;
}

export const PHONE_RULES = configWith(Yoga.ERRATA_ALL);
export const STANDARD_RULES = configWith(Yoga.ERRATA_CLASSIC);

/** Each view's frame: `x` and `y` in its parent, and its four edges in the window. */
export function layOut(root, { width, height, isRTL }, rules) {
  const nodes = new Map();
  function build(view) {
    const node = Yoga.Node.create(rules);
    nodes.set(view, node);
    applyStyle(node, view.style);
    if (view.text) node.setMeasureFunc(textMeasure(view.text, view.style, view.props.numberOfLines));
    view.children.forEach((child, index) => node.insertChild(build(child), index));
    return node;
  }
  build(root).calculateLayout(width, height, isRTL ? Yoga.DIRECTION_RTL : Yoga.DIRECTION_LTR);

  const frames = new Map();
  for (const [view, node] of nodes) {
    const { left: x, top: y, ...size } = node.getComputedLayout();
    const outer = frames.get(view.parent) ?? { left: 0, top: 0 };
    const [left, top] = [outer.left + x, outer.top + y];
    frames.set(view, { ...size, x, y, left, top, right: left + size.width, bottom: top + size.height });
  }
  nodes.get(root).freeRecursive();
  return frames;
}

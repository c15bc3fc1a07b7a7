// The rules that a laid-out screen must keep. Each function gives its faults in words.
import { TOUCH } from "@/constants/layout";
import { closest, flattened } from "./nativeViews";

const TOLERANCE = 2;
const LINE = 22;

export const isField = (view) => view.type === "TextInput" && !view.isHidden;
export const isControl = (view) => isField(view) || (!!view.props.onClick && !view.isHidden);

export const nameOf = (view) =>
  view.props.accessibilityLabel ?? view.props["aria-label"] ?? flattened(view).find(({ text }) => text)?.text;

export const scrollerOf = (view, horizontal = false) =>
  closest(view, ({ type, props }) => type === "RCTScrollView" && !!props.horizontal === horizontal);

export function sizeFaults(onPhone, standard) {
  const text = ({ width, height }) => `${Math.round(width)}×${Math.round(height)}`;
  const differs = ["width", "height"].some((side) => Math.abs(onPhone[side] - standard[side]) > TOLERANCE);
  return differs ? [`is ${text(onPhone)} and should be ${text(standard)}`] : [];
}

/** A control that scrolls can be wherever its scroll view is, so that is held to the safe area in its place. */
export function placeFaults(control, frames, { width, height, insets, keyboard = 0 }) {
  const scroller = scrollerOf(control);
  const { top, bottom } = frames.get(scroller ?? control);
  const { left, right } = frames.get(scrollerOf(control, true) ?? control);
  const floor = height - Math.max(insets.bottom, keyboard);
  const mustScroll = keyboard > 0 && isField(control) && frames.get(control).bottom > bottom;
  const caret = floor - scroller?.props.bottomOffset;
  return [
    top < insets.top - TOLERANCE && "is above the safe area",
    bottom > floor + TOLERANCE && (keyboard ? "is under the keyboard" : "is below the safe area"),
    (left < insets.left - TOLERANCE || right > width - insets.right + TOLERANCE) && "is beside the safe area",
    scroller && bottom - top < TOUCH - TOLERANCE && "has no room to scroll in",
    mustScroll && !(caret <= bottom && caret - LINE >= top) && "is not scrolled into view for typing",
  ].filter(Boolean);
}

const wasFlattened = new WeakMap();

/** As in React Native's ViewShadowNode.cpp: without one of these, a view's children go to its native parent. */
const holdsItsChildren = ({ props, style }) =>
  props.collapsable === false ||
  [props.accessible, props["aria-hidden"], props["aria-modal"], style.transform].some(Boolean) ||
  style.overflow === "hidden" ||
  style.zIndex !== undefined ||
  (style.opacity ?? 1) !== 1;

/** A navigator, a scroll view or a field loses its state when it is moved to another native parent. */
export function movesItsChildren(view) {
  const [was, is] = [wasFlattened.get(view.element), view.type === "View" && !holdsItsChildren(view)];
  wasFlattened.set(view.element, is);
  if (was === undefined || was === is) return false;
  return view.element.queryAll(({ type }) => /^(RNSScreen|RCTScrollView|TextInput)/.test(type)).length > 0;
}

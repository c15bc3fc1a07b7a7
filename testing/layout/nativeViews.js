// Turns the tree that Jest renders into the views that a phone would lay out.
import { StyleSheet } from "react-native";

/** The width that FlashList is told it has. */
export const LIST_WIDTH = 390;

const textOf = (element) => (typeof element === "string" ? element : element.children.map(textOf).join(""));

const isSheet = (view) => view?.style.flexDirection === "column-reverse";

/** What native code or a library's own measuring adds to a view's style. */
function nativeStyle({ type, props }, style, parent, insets) {
  if (type === "RCTScrollView") {
    const flexDirection = props.horizontal ? "row" : "column";
    return { flexGrow: 1, flexShrink: 1, overflow: "scroll", flexDirection, ...style };
  }
  if (parent?.type === "RCTScrollView")
    return {
      flexDirection: parent.style.flexDirection,
      ...StyleSheet.flatten(parent.props.contentContainerStyle),
    };
  if (type === "RNCSafeAreaView") {
    const { top: paddingTop, bottom: paddingBottom, left: paddingLeft, right: paddingRight } = insets;
    return { ...style, paddingTop, paddingBottom, paddingLeft, paddingRight };
  }
  // A sheet slides up until its foot is at the bottom, and is as tall as its content.
  if (isSheet({ style })) return { ...style, top: undefined, bottom: 0 };
  if (isSheet(parent?.parent)) return { ...style, position: "relative" };
  const inList = (points) => `${(100 * points) / LIST_WIDTH}%`;
  return props.index === undefined
    ? style
    : { ...style, left: inList(style.left), width: inList(style.width) };
}

export function viewOf(element, insets, parent) {
  const { type, props } = element;
  const style = nativeStyle(element, StyleSheet.flatten(props.style) ?? {}, parent, insets);
  const isHidden = !!(parent?.isHidden || props["aria-hidden"] || style.display === "none");
  const view = { element, type, props, style, parent, isHidden, children: [] };
  // A drawing, or a screen that is covered, takes its size from outside and holds nothing to check.
  const isOpaque =
    type === "RNSVGSvgView" || (isHidden && (style.position === "absolute" || style.flex === 1));
  if (type === "Text") view.text = textOf(element);
  else if (type === "TextInput") view.text = " ";
  else if (!isOpaque) view.children = element.children.map((child) => viewOf(child, insets, view));
  return view;
}

export const flattened = (view) => [view, ...view.children.flatMap(flattened)];

export const closest = (view, matches) => view && (matches(view) ? view : closest(view.parent, matches));

/** The list and the sheet are placed by `nativeStyle`, so they are not told their sizes. */
export const wantsLayout = (view) =>
  view.props.onLayout &&
  view.props.index === undefined &&
  ![view.parent, view.parent?.parent, view.children[0]].some(isSheet) &&
  !(view.style.overflow === "hidden" && view.children[0]?.type === "RCTScrollView");

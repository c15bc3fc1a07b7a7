import { type ReactNode, useRef } from "react";
import { StyleSheet, View, type ViewInstance } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/constants/layout";
import { Column } from "./Column";
import { inertProps } from "./hiding";
import { NoticeBar } from "./NoticeBar";
import { type Layer, useLayers } from "./Overlay";
import { useFocusTrap } from "./useFocusTrap";

function ShownLayer({ label, onClose, children, isTop }: Layer & { isTop: boolean }) {
  const view = useRef<ViewInstance>(null);
  const { top } = useSafeAreaInsets();
  useFocusTrap(view, isTop, onClose);
  return (
    <View
      ref={view}
      role="dialog"
      aria-modal={isTop}
      aria-label={label}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      style={styles.layer}
      {...(!isTop && inertProps)}
    >
      {children}
      <View style={[styles.notice, { top: top + space.sm }]}>
        <Column style={styles.margins}>{isTop && <NoticeBar />}</Column>
      </View>
    </View>
  );
}

/** Draws the app, and the open sheets and dialogs above it. Only the topmost can be reached. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const layers = [...useLayers()];
  return (
    <View style={styles.fill}>
      {/* Flattened, it would hand the navigator to a new native parent whenever it is hidden. */}
      <Column wide role="main" collapsable={false} style={styles.fill} {...(layers.length > 0 && inertProps)}>
        {children}
      </Column>
      {layers.map(([id, layer], index) => (
        <ShownLayer key={id} {...layer} isTop={index === layers.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { position: "absolute", inset: 0, overflow: "hidden", outlineWidth: 0 },
  notice: { position: "absolute", right: 0, left: 0, pointerEvents: "box-none" },
  margins: { paddingHorizontal: space.md },
});

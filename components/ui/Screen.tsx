import { useIsFocused } from "@react-navigation/native";
import { createContext, type ReactNode, type Ref, use, useDeferredValue, useEffect, useRef } from "react";
import { Platform, type ScrollViewInstance, StyleSheet, View, type ViewInstance } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/constants/layout";
import { useVisible, VisibleContext } from "@/hooks/useData";
import { useTheme } from "@/hooks/useTheme";
import { Column, useColumnStyle } from "./Column";
import { hiddenStyle, restyleDormant } from "./hiding";
import { KeyboardScrollView } from "./keyboard";
import { NoticeBar } from "./NoticeBar";
import { useHasOverlay } from "./Overlay";

/** The height of the floating tab bar, for the screens that lie under it. */
export const DockHeightContext = createContext(0);

/** Wraps each route, so that all inside knows whether it can be seen. */
export function VisibilityProvider({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  // A screen that is left learns of it a moment later, so that the one being opened is drawn first.
  const wasFocused = useDeferredValue(isFocused);
  return <VisibleContext value={isFocused || wasFocused}>{children}</VisibleContext>;
}

function NoticeBarIfOnTop() {
  const [isFocused, isCovered] = [useIsFocused(), useHasOverlay()];
  return isFocused && !isCovered && <NoticeBar />;
}

// A phone is told what to announce; a browser watches this region instead.
const LIVE = Platform.select({ web: "polite" } as const);

interface Props {
  children: ReactNode;
  /** The children scroll by themselves, as a list does. */
  fixed?: boolean;
  /** Uses the width of a tablet. */
  wide?: boolean;
  backdrop?: ReactNode;
  /** Floats over the foot of the content, below the undo bar, so that it holds still when that comes and goes. */
  floating?: ReactNode;
  /** Told how far down the content the floating things begin. */
  onFloatingTop?: (top: number) => void;
  /** The place among the children of one that stays at the top while the rest scroll. */
  stickyIndex?: number;
  scrollRef?: Ref<ScrollViewInstance>;
  /** Stays below the content. */
  footer?: ReactNode;
}

export function Screen({
  children,
  fixed,
  wide,
  backdrop,
  floating,
  onFloatingTop,
  stickyIndex,
  scrollRef,
  footer,
}: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const dockHeight = use(DockHeightContext);
  const visible = useVisible();
  const column = useColumnStyle(wide);
  const edges = { paddingTop: insets.top, paddingBottom: dockHeight || insets.bottom };
  const whole = useRef<ViewInstance>(null);
  useEffect(() => {
    if (!visible) restyleDormant(whole.current);
  }, [visible]);
  return (
    <View
      ref={whole}
      style={[styles.screen, edges, { backgroundColor: colors.paper }, !visible && hiddenStyle]}
    >
      {backdrop}
      <View style={styles.fill}>
        {fixed ? (
          <Column wide={wide} style={styles.fill}>
            {children}
          </Column>
        ) : (
          <KeyboardScrollView
            ref={scrollRef}
            alwaysBounceVertical={false}
            stickyHeaderIndices={stickyIndex === undefined ? undefined : [stickyIndex]}
            contentContainerStyle={[styles.content, column]}
          >
            {children}
          </KeyboardScrollView>
        )}
        <Column
          aria-live={LIVE}
          style={styles.floating}
          onLayout={onFloatingTop && (({ nativeEvent }) => onFloatingTop(nativeEvent.layout.y - space.lg))}
        >
          <NoticeBarIfOnTop />
          {floating}
        </Column>
      </View>
      {footer && <Column style={styles.footer}>{footer}</Column>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
  floating: { position: "absolute", bottom: space.sm, gap: space.sm, paddingHorizontal: space.md },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});

import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, space, stroke } from "@/constants/layout";
import { themedStyles } from "@/hooks/useTheme";
import { GlyphButton } from "./Button";
import { Column } from "./Column";
import { KeyboardScrollView } from "./keyboard";
import { DiscardDialog } from "./LeaveGuard";
import { Overlay } from "./Overlay";
import { Scrim } from "./Scrim";
import { Inline } from "./Stack";
import { Text } from "./Text";

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in sight below the content. */
  footer?: ReactNode;
  /** As tall as it can be, for children that scroll by themselves, as a list does. */
  tall?: boolean;
  /** Keeps the screen behind readable. */
  seeThrough?: boolean;
  /** It holds typed text, so closing asks first. */
  edited?: boolean;
  /** Work is under way whose end the user must see, so it stays open. */
  busy?: boolean;
}

const HANDLE_HEIGHT = 24;
const NOTICE_ROOM = 44;
const LONG_TITLE = 24;
const SLIDE = { duration: 220 };

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

function Panel({ title, onClose, children, footer, tall, seeThrough, edited, busy }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The keyboard shrinks the app, so the room is measured and not taken from the window.
  const [room, setRoom] = useState(useWindowDimensions().height);
  const height = room - insets.top - HANDLE_HEIGHT - (tall ? NOTICE_ROOM : space.xl);
  return (
    <View style={styles.fill} onLayout={(event) => setRoom(event.nativeEvent.layout.height)}>
      <Scrim onPress={onClose} faint={seeThrough} />
      <Column style={styles.fill}>
        <View style={styles.outlined}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={SLIDE}
            enablePanDownToClose={!edited && !busy}
            enableContentPanningGesture={false}
            // Over-dragging needs spare room below the sheet, which a browser scrolls into view when a field takes focus.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            backgroundComponent={null}
            handleComponent={Handle}
            onClose={onClose}
          >
            <BottomSheetView>
              <View
                style={[
                  styles.body,
                  { paddingBottom: insets.bottom },
                  tall ? { height } : { maxHeight: height },
                ]}
              >
                <Inline style={styles.heading}>
                  <Text
                    variant={title.length > LONG_TITLE ? "sign" : "heading"}
                    level={2}
                    style={styles.fill}
                  >
                    {title}
                  </Text>
                  <GlyphButton label="Close" icon="x" disabled={busy} onPress={onClose} />
                </Inline>
                {tall ? (
                  <View style={styles.fill}>{children}</View>
                ) : (
                  <KeyboardScrollView tabIndex={0} contentContainerStyle={styles.content}>
                    {children}
                  </KeyboardScrollView>
                )}
                {footer && <View style={styles.footer}>{footer}</View>}
              </View>
            </BottomSheetView>
          </BottomSheet>
        </View>
      </Column>
    </View>
  );
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet(props: Props) {
  const [asking, setAsking] = useState(false);
  function close() {
    if (props.edited) setAsking(true);
    else if (!props.busy) props.onClose();
  }
  return (
    <Overlay label={props.title} onClose={close}>
      <Panel {...props} onClose={close} />
      {asking && <DiscardDialog onDiscard={props.onClose} onKeep={() => setAsking(false)} />}
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  // The outline lies outside the column, and so off the sides of a phone.
  outlined: { flex: 1, marginHorizontal: -stroke.bold, pointerEvents: "box-none" },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: stroke.bold,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  grip: { width: 46, height: 5, borderRadius: radius.pill, backgroundColor: colors.outline },
  body: {
    borderStartWidth: stroke.bold,
    borderEndWidth: stroke.bold,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  heading: { paddingStart: space.lg, paddingEnd: space.sm },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  footer: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
}));

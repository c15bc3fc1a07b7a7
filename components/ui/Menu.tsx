import { useTheme } from "@/hooks/useTheme";
import { Glyph, type GlyphName } from "./Glyph";
import { Row } from "./Row";
import { Sheet } from "./Sheet";
import { Stack } from "./Stack";

export interface MenuItem {
  label: string;
  icon: GlyphName;
  onPress: () => void;
  destructive?: boolean;
  /** The owner of the menu shows the next step in its place. */
  staysOpen?: boolean;
}

/** A sheet of actions. Choosing one closes it first, so the action may open something else. */
export function Menu({ title, items, onClose }: { title: string; items: MenuItem[]; onClose: () => void }) {
  const { colors } = useTheme();
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack gap="none">
        {items.map(({ label, icon, onPress, destructive, staysOpen }) => (
          <Row
            key={label}
            flat
            title={label}
            destructive={destructive}
            leading={<Glyph name={icon} color={destructive ? colors.accent : colors.text} />}
            onPress={() => {
              if (!staysOpen) onClose();
              onPress();
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

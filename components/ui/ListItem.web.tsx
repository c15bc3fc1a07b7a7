import { useState } from "react";
import { View } from "react-native";
import type { ListItemProps } from "./ListItem";

/** A row that has had the focus is not reused, or the next key would act on another item, out of sight. */
export function ListItem({ id, children }: ListItemProps) {
  const [{ key, focusedId }, setState] = useState<{ key: number; focusedId?: typeof id }>({ key: 0 });
  if (focusedId !== undefined && focusedId !== id) setState({ key: key + 1 });
  return (
    <View key={key} onFocus={() => focusedId !== id && setState({ key, focusedId: id })}>
      {children}
    </View>
  );
}

import { Children } from "react";
import { View, type ViewProps } from "react-native";
import { Inline } from "./Stack";

/** Chips that fill even rows, at most `columns` to a row. */
export function ChipGrid({ columns, children, ...group }: ViewProps & { columns: number }) {
  const cell = { flexGrow: 1, minWidth: `${90 / columns}%`, maxWidth: "100%" } as const;
  return (
    <Inline wrap {...group}>
      {Children.map(children, (chip) => (
        <View style={cell}>{chip}</View>
      ))}
    </Inline>
  );
}

import { FlashList, type FlashListProps, type ListRenderItem } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/layout";
import { KeyboardScrollView } from "./keyboard";
import { ListCell } from "./ListCell";
import { ListItem } from "./ListItem";

const Gap = () => <View style={styles.gap} />;
// The list would otherwise hold its place when a row is added on top, and hide the new row.
const FOLLOW_CHANGES = { disabled: true };
// It lays the screen out after each batch of rows, and by default begins with two.
const FIRST_BATCH = { initialDrawBatchSize: 7 };
// Without it a browser reports only the start and the end of a scroll, and no rows are drawn between.
const EVERY_FRAME_MS = 16;

/** A recycling list with the screen's margins, and room at its foot for what floats there. */
export function List<T>({ renderItem, ...props }: FlashListProps<T>) {
  const renderRow: ListRenderItem<T> = (row) => (
    <ListItem id={props.keyExtractor?.(row.item, row.index) ?? row.index}>{renderItem?.(row)}</ListItem>
  );
  return (
    <FlashList
      renderScrollComponent={KeyboardScrollView}
      maintainVisibleContentPosition={FOLLOW_CHANGES}
      scrollEventThrottle={EVERY_FRAME_MS}
      overrideProps={FIRST_BATCH}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Gap}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
      renderItem={renderRow}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: space.sm },
  header: { paddingBottom: space.md },
  content: { paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: 88 },
});

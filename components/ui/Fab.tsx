import { StyleSheet } from "react-native";
import { RoundButton } from "./Button";

/** The floating plus of a list. */
export function Fab(props: { label: string; onPress: () => void }) {
  return <RoundButton kind="main" icon="plus" size={58} style={styles.fab} {...props} />;
}

const styles = StyleSheet.create({ fab: { alignSelf: "flex-end" } });

import { StyleSheet, View } from "react-native";
import { paint } from "@/constants/colors";
import { radius, space } from "@/constants/layout";
import { Text } from "./Text";

/** A few words that must catch the eye, such as a due day. */
export function Ribbon({ text }: { text: string }) {
  return (
    <View style={styles.ribbon}>
      <Text variant="label" color={paint.cream}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ribbon: {
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    backgroundColor: paint.red,
  },
});

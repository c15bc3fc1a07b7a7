import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Mascot } from "@/components/art/Mascot";
import { useColumnStyle } from "@/components/ui/Column";
import { LiveText } from "@/components/ui/LiveText";
import { NoticeBar } from "@/components/ui/NoticeBar";
import { Stack } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { space } from "@/constants/layout";

/** A whole page for when the app cannot go on. It needs neither navigation nor data. */
export function TroublePage({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}) {
  const column = useColumnStyle();
  return (
    <SafeAreaView role="main" style={styles.fill}>
      <ScrollView contentContainerStyle={[styles.content, column]}>
        <Stack style={styles.centered}>
          <Mascot mood="dizzy" />
          <Text variant="heading" level={1} center>
            {title}
          </Text>
          <LiveText role="alert" center>
            {message}
          </LiveText>
        </Stack>
        {children}
      </ScrollView>
      <View style={[styles.notice, column]}>
        <NoticeBar />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center", gap: space.md, padding: space.xl },
  notice: { paddingHorizontal: space.md, paddingBottom: space.sm },
  centered: { alignItems: "center" },
});

import { View } from "react-native";
import { paint } from "@/constants/colors";
import { radius, stroke } from "@/constants/layout";
import { themedStyles } from "@/hooks/useTheme";

interface Props {
  /** From 0 to 1. */
  share: number;
  color?: string;
  /** Makes it a progress bar of this name. Without one it only illustrates the text beside it. */
  label?: string;
}

export function ProgressBar({ share, color = paint.gold, label }: Props) {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  const progress = { accessible: true, "aria-valuemin": 0, "aria-valuemax": 100, "aria-valuenow": percent };
  return (
    <View style={styles.track} {...(label && { role: "progressbar", "aria-label": label, ...progress })}>
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: color }} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 16,
    overflow: "hidden",
    borderRadius: radius.pill,
    borderWidth: stroke.regular,
    borderColor: colors.outline,
    backgroundColor: colors.well,
  },
}));

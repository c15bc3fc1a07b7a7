import { StyleSheet, Text, View } from "react-native";
import { Circle, Path } from "react-native-svg";
import { ActivityIcon } from "@/components/art/ActivityIcon";
import { Drawing } from "@/components/art/Drawing";
import { dotPath, pointAt, WHEEL } from "@/components/art/geometry";
import { DISC_RADIUS, Rim } from "@/components/art/Rim";
import { Wedges } from "@/components/art/Wedges";
import { paint } from "@/constants/colors";
import { fonts } from "@/constants/type";
import { legibleOn } from "@/services/utils/color";
import { hasRoomForLabel, labelLayout } from "@/services/wheel/labels";
import type { Segment } from "@/services/wheel/spin";

const MOST_PEGS = 48;

/** An icon and a name along the middle of a segment. Platform text shapes Arabic and emoji; SVG text does not. */
function Label({ segment, unit, flipped }: { segment: Segment; unit: number; flipped: boolean }) {
  const { activity, from, to, fill } = segment;
  const { iconSize, iconRadius, fontSize, lines, nameFrom, nameTo } = labelLayout(to - from, activity.name);
  const color = legibleOn(fill);
  const middle = (from + to) / 2;
  const along = (radius: number, width: number, height: number, degrees: number) => {
    const { x, y } = pointAt(middle, radius);
    const corner = { left: (100 + x - width / 2) * unit, top: (100 + y - height / 2) * unit };
    return [
      styles.part,
      corner,
      { width: width * unit, height: height * unit, transform: [{ rotate: `${degrees}deg` }] },
    ];
  };
  return (
    <>
      <View style={along(iconRadius, iconSize, iconSize, middle)}>
        <ActivityIcon icon={activity.icon} size={iconSize * unit} color={color} />
      </View>
      <View
        style={along(
          (nameFrom + nameTo) / 2,
          nameTo - nameFrom,
          fontSize * 1.3 * lines,
          middle + (flipped ? 90 : -90),
        )}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={lines}
          style={[styles.name, { color, fontSize: fontSize * unit, lineHeight: fontSize * 1.15 * unit }]}
        >
          {activity.name}
        </Text>
      </View>
    </>
  );
}

/** Whether a segment stops on the left, where a name that runs outward would be upside down. */
const stopsOnLeft = ({ from, to }: Segment, rotation: number) => pointAt((from + to) / 2 + rotation, 1).x < 0;

/** The painted disc. It is drawn once, and turned as one layer. */
export function Disc({
  segments,
  unit,
  restingAt,
}: {
  segments: readonly Segment[];
  unit: number;
  restingAt: number;
}) {
  const hasPegs = segments.length > 1 && segments.length <= MOST_PEGS;
  const pegSize = segments.length > MOST_PEGS / 2 ? 1.4 : 2.4;
  return (
    <>
      <Drawing box={WHEEL}>
        <Circle r={DISC_RADIUS} fill={paint.sand} />
        <Wedges slices={segments} radius={DISC_RADIUS} line={1.8} />
        <Rim />
        {hasPegs && (
          <Path
            d={segments.map(({ from }) => dotPath(pointAt(from, DISC_RADIUS), pegSize)).join("")}
            fill={paint.ink}
            stroke="none"
          />
        )}
      </Drawing>
      {segments.filter(hasRoomForLabel).map((segment) => (
        <Label
          key={segment.activity.id}
          segment={segment}
          unit={unit}
          flipped={stopsOnLeft(segment, restingAt)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  part: { position: "absolute", justifyContent: "center" },
  name: { fontFamily: fonts.display, textAlign: "center", userSelect: "none" },
});

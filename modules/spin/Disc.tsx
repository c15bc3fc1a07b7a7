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
import { hasRoomForLabel, labelLayout, LINE_HEIGHT, readsAcross } from "@/services/wheel/labels";
import type { Segment } from "@/services/wheel/spin";

const MOST_PEGS = 48;

/** An icon and a name along the middle of a segment. Platform text shapes Arabic and emoji; SVG text does not. */
function Label({ segment, unit, turn }: { segment: Segment; unit: number; turn: number }) {
  const { activity, from, to, fill } = segment;
  const { icon, name } = labelLayout(to - from, activity.name);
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
      <View style={along(icon.radius, icon.size, icon.size, middle + (readsAcross(to - from) ? turn : 0))}>
        <ActivityIcon icon={activity.icon} size={icon.size * unit} color={color} />
      </View>
      {name && (
        <View style={along(name.radius, name.width, name.fontSize * 1.3 * name.lines, middle + turn)}>
          <Text
            allowFontScaling={false}
            numberOfLines={name.lines}
            style={[
              styles.name,
              { color, fontSize: name.fontSize * unit, lineHeight: name.fontSize * LINE_HEIGHT * unit },
            ]}
          >
            {activity.name}
          </Text>
        </View>
      )}
    </>
  );
}

/** How far a name is turned within its segment, so that it is not upside down where the wheel stops. */
function uprightTurn({ from, to }: Segment, rotation: number) {
  const turn = readsAcross(to - from) ? 0 : -90;
  return pointAt((from + to) / 2 + rotation + turn, 1).y > 0 ? turn + 180 : turn;
}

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
          turn={uprightTurn(segment, restingAt)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  part: { position: "absolute", justifyContent: "center" },
  name: { fontFamily: fonts.display, textAlign: "center", userSelect: "none" },
});

import { View } from "react-native";
import { Ellipse, G, Path } from "react-native-svg";
import { paint } from "@/constants/colors";
import { Drawing } from "./Drawing";
import { type Box, place, WHEEL } from "./geometry";

/** Hose legs and big shoes that stand on `floor`. The knees bow out by `bow`. */
export function Legs({ floor, bow, unit }: { floor: number; bow: number; unit: number }) {
  const box: Box = [-90, 70, 180, floor - 60];
  const ankle = floor - 20;
  const leg = (
    <>
      <Path d={`M22 80Q${14 + bow * 3} ${(80 + ankle) / 2 + 8} 24 ${ankle}`} strokeWidth={8} />
      <G transform={`translate(24 ${floor})`}>
        <Path d="M-8-18H6Q18-24 29-18Q39-12 37-4Q36 0 31 0H-6Q-11 0-11-6Z" fill={paint.leather} />
        <Path d="M19-16Q25-17 29-13" stroke={paint.cream} />
        <Path d="M-7-23H7a3 3 0 0 1 0 7H-7a3 3 0 0 1 0-7Z" fill={paint.white} />
      </G>
    </>
  );
  return (
    <View style={place(box, WHEEL, unit)}>
      <Drawing box={box}>
        <Ellipse cy={floor} rx={84} ry={8} fill={paint.leather} fillOpacity={0.25} stroke="none" />
        {leg}
        <G transform="scale(-1 1)">{leg}</G>
      </Drawing>
    </View>
  );
}

import { View } from "react-native";
import type { Corner } from "@/lib/capture/framing";
import { useColors } from "@/lib/theme";

export const CORNERS: Corner[] = [
  { x: "left", y: "top" },
  { x: "right", y: "top" },
  { x: "left", y: "bottom" },
  { x: "right", y: "bottom" },
];

/** A gold bracket in one corner of its parent. */
export function CornerMark({ corner: { x, y }, inset }: { corner: Corner; inset: number }) {
  const backgroundColor = useColors().gold;
  const arm = { position: "absolute", [x]: inset, [y]: inset, backgroundColor } as const;
  return (
    <>
      <View style={[arm, { width: 26, height: 4 }]} />
      <View style={[arm, { width: 4, height: 26 }]} />
    </>
  );
}

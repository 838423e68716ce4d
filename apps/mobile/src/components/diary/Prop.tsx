import type { ReactNode } from "react";
import { View } from "react-native";
import { LINE_WIDTH } from "../../theme/character-art";
import type { PropArt } from "../../theme/prop-art";
import { Path, Svg } from "../controls/svg";

const BOX = 48;
// A phone cuts a drawing off at its edge, so this one has room all round for what reaches out.
const REACH = 14;
const SIDE = BOX + 2 * REACH;
const WIDE_BOX = `${-REACH} ${-REACH} ${SIDE} ${SIDE}`;
const ROUND = { strokeLinecap: "round", strokeLinejoin: "round" } as const;

interface Props {
  art: PropArt;
  size: number;
  /** The colour of a thin rim, which parts it from a wearer of its own colour. */
  rim?: string;
  /** The character who wears it, at the same size. */
  children?: ReactNode;
}

/** A purpose's thing, a mood or the hat. It is decorative, and takes only a character's room. */
export function Prop({ art, size, rim, children }: Props): ReactNode {
  const unit = size / BOX;
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: "none" }}>
      {children}
      <View style={{ position: "absolute", left: -REACH * unit, top: -REACH * unit }}>
        <Svg width={SIDE * unit} height={SIDE * unit} viewBox={WIDE_BOX}>
          {rim !== undefined &&
            art.map(({ d, stroke }) => (
              <Path
                key={d}
                d={d}
                fill="none"
                stroke={rim}
                strokeWidth={stroke ? LINE_WIDTH * 2 : LINE_WIDTH}
                {...ROUND}
              />
            ))}
          {art.map(({ d, fill = "none", stroke }) => (
            <Path key={d} d={d} fill={fill} stroke={stroke} strokeWidth={LINE_WIDTH} {...ROUND} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

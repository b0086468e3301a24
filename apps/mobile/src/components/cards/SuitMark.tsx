import Svg, { Path } from "react-native-svg";

/** Filled shapes on a 24 by 24 grid, each with its colour in the four-colour deck. */
export const SUIT_LOOKS = {
  s: {
    colour: "spades",
    path: "M12 1C9 5.5 2 9 2 14a5 5 0 0 0 8.8 3.2C10.6 20 9.5 21.8 8 23h8c-1.5-1.2-2.6-3-2.8-5.8A5 5 0 0 0 22 14c0-5-7-8.5-10-13Z"
  },
  h: {
    colour: "hearts",
    path: "M12 22.5C8 17.5 1.5 13.5 1.5 7.8A5.5 5.5 0 0 1 12 5.6A5.5 5.5 0 0 1 22.5 7.8c0 5.7-6.5 9.7-10.5 14.7Z"
  },
  d: { colour: "diamonds", path: "M12 .5Q16 7 21.5 12Q16 17 12 23.5Q8 17 2.5 12Q8 7 12 .5Z" },
  c: {
    colour: "clubs",
    path: "M12 1a5 5 0 0 0-4 8.2A5.1 5.1 0 1 0 10.9 16.5C10.7 19.6 9.6 21.7 8 23h8c-1.6-1.3-2.7-3.4-2.9-6.5A5.1 5.1 0 1 0 16 9.2A5 5 0 0 0 12 1Z"
  },
  // A forgotten suit is a cross, as in its notation.
  x: { colour: "cardBack", path: "M4 7l3-3l5 5l5-5l3 3l-5 5l5 5l-3 3l-5-5l-5 5l-3-3l5-5Z" }
} as const;
export type SuitLetter = keyof typeof SUIT_LOOKS;

interface SuitMarkProps {
  suit: SuitLetter;
  size: number;
  colour: string;
}

export function SuitMark({ suit, size, colour }: SuitMarkProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={SUIT_LOOKS[suit].path} fill={colour} />
    </Svg>
  );
}

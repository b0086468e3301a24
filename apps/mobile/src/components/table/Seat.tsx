import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CardRow } from "@/components/cards";
import { Tappable } from "@/components/kit";
import { useFormat, usePokerWords } from "@/i18n";
import { usePalette, type Tone } from "@/theme";
import { PLATE, type Box } from "@/utilities/table/tableGeometry";

import { FeltText } from "./FeltText";
import { SeatPlate, type SeatPlateProps } from "./SeatPlate";

const DEED_TONES = {
  fold: "muted",
  check: "text",
  call: "text",
  bet: "warning",
  raise: "warning",
  allIn: "danger"
} satisfies Record<string, Tone>;
const FACE_DOWN = [null, null];

/** Every prop is a plain value, so that a seat redraws only when something on it changes. */
interface SeatProps extends SeatPlateProps {
  seat: number;
  box: Box;
  /** Face up, as in "Ah Kd". */
  cards: string | undefined;
  deed: keyof typeof DEED_TONES | undefined;
  note: string | undefined;
  onPress: (seat: number) => void;
}

export const Seat = memo(function Seat({ seat, box, cards, deed, note, onPress, ...plate }: SeatProps) {
  const { t } = useTranslation("table");
  const { cardName } = usePokerWords();
  const format = useFormat();
  const palette = usePalette();
  const { scale, mood, isHero } = plate;
  const faces = cards?.split(" ");
  const deedWord = deed && t(`felt.did.${deed}`);
  const overPlate = box.height - PLATE.height * scale;

  // An opponent's open cards leave room beside them for a short note only, so the action takes the name's place.
  const isCrowded = faces !== undefined && !isHero;
  const tagWord = note ?? (isCrowded ? undefined : deedWord);
  const tagTone = note === undefined && deed ? DEED_TONES[deed] : "text";
  // The stack of a seat that is all-in says so already.
  const name = tagWord === deedWord || deed === "allIn" ? plate.name : (deedWord ?? plate.name);
  const tag = tagWord !== undefined && (
    <View
      style={[
        styles.tag,
        {
          backgroundColor: palette.page,
          borderRadius: 5 * scale,
          paddingHorizontal: 3 * scale,
          paddingVertical: scale,
          marginBottom: 2 * scale
        }
      ]}
    >
      <FeltText bold={deed !== "fold"} size={10 * scale} tone={tagTone}>
        {tagWord}
      </FeltText>
    </View>
  );

  const content = isHero ? (
    <View style={styles.hero}>
      <CardRow
        dimmed={mood === "folded"}
        cards={faces ?? FACE_DOWN}
        cardWidth={Math.min(box.height * 0.74, 47 * scale)}
        cardHeight={box.height}
      />
      <View style={styles.heroPlate}>
        {tag}
        <SeatPlate {...plate} name={name} />
      </View>
    </View>
  ) : (
    <>
      <View style={[styles.strip, { height: overPlate, gap: 2 * scale }]}>
        {faces ? (
          <CardRow
            dimmed={mood === "folded"}
            cards={faces}
            cardWidth={Math.min(overPlate * 0.9, (note ? 21 : 28) * scale)}
            cardHeight={overPlate}
          />
        ) : (
          mood !== "folded" && <CardRow cards={FACE_DOWN} cardWidth={14 * scale} />
        )}
        {tag}
      </View>
      <SeatPlate {...plate} name={name} />
    </>
  );

  const facts = [
    plate.name,
    plate.position,
    plate.stack,
    plate.depth,
    ...(faces ?? []).map(cardName),
    deedWord,
    note,
    mood === "acting" && t("felt.toAct")
  ];
  const label = format.list(facts.filter((fact) => typeof fact === "string"));
  return (
    <Tappable aria-label={label} style={[styles.seat, box]} onPress={() => onPress(seat)}>
      {content}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  seat: { position: "absolute" },
  strip: { flexDirection: "row", alignItems: "flex-end", justifyContent: "center" },
  tag: { flexShrink: 1 },
  hero: { flexDirection: "row", alignItems: "flex-end", justifyContent: "space-evenly" },
  heroPlate: { alignItems: "center" }
});

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionPad } from "@/components/editor/ActionPad";
import { CardStrip } from "@/components/editor/CardStrip";
import { HandSoFar } from "@/components/editor/HandSoFar";
import { IconButton } from "@/components/kit";
import { useActionEntry } from "@/hooks/editor/useActionEntry";
import type { LiveHand } from "@/hooks/editor/useHandEditor";
import { useHandWords } from "@/hooks/editor/useHandWords";
import { space, themedStyles } from "@/theme";

import { StepFrame, type StepProps } from "./StepFrame";

export function ActionStep({ hand, ...props }: StepProps & { hand: LiveHand }) {
  const { t } = useTranslation("editor");
  const styles = useStyles();
  const { editor } = props;
  const entry = useActionEntry(editor, hand);
  const words = useHandWords(editor.draft.fields, hand.play);

  return (
    <StepFrame
      {...props}
      fixed
      pad={<ActionPad hand={hand} entry={entry} words={words} />}
      between={
        <IconButton
          bordered
          icon="undo"
          style={styles.undo}
          label={t("action.undo")}
          disabled={!entry.canUndo}
          onPress={entry.undo}
        />
      }
    >
      <View style={styles.cards}>
        <CardStrip entry={entry.cardEntry} duplicate={editor.duplicate} />
      </View>
      <HandSoFar hand={hand} entry={entry} duplicate={editor.duplicate} words={words} />
    </StepFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  cards: {
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.card
  },
  undo: { minWidth: 72 }
}));

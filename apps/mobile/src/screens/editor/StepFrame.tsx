import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import {
  AppText,
  Button,
  Column,
  ConfirmSheet,
  IconButton,
  Notice,
  ProgressLine,
  Row
} from "@/components/kit";
import { SaveProblemSheet } from "@/components/records";
import { useDraftFaultText } from "@/hooks/editor/useFaultText";
import type { HandEditor } from "@/hooks/editor/useHandEditor";
import { Screen } from "@/layout";
import { controlHeight, space, themedStyles } from "@/theme";
import { EDITOR_STEPS } from "@/utilities/editor/handDraft";

export interface StepProps {
  editor: HandEditor;
  onClose: () => void;
}

interface StepFrameProps extends StepProps {
  children: ReactNode;
  /** The children scroll by themselves. */
  fixed?: boolean;
  /** Keys, pinned above Back and Next. */
  pad?: ReactNode;
  /** A button between Back and Next. */
  between?: ReactNode;
}

export function StepFrame({ editor, onClose, children, fixed, pad, between }: StepFrameProps) {
  const { t } = useTranslation(["editor", "common"]);
  const styles = useStyles();
  const faultText = useDraftFaultText();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { step } = editor.draft;
  const number = EDITOR_STEPS.indexOf(step) + 1;
  const progress = t("progress", { number, total: EDITOR_STEPS.length });
  const kind = editor.stored ? "edit" : "new";
  const saving = {
    label: t("common:save"),
    disabled: !editor.canSave,
    busy: editor.isSaving,
    onPress: editor.save
  };

  const actions = (
    <>
      {editor.hasChanges && (
        <IconButton
          icon="trash"
          tone="muted"
          label={t(`discard.${kind}.confirm`)}
          onPress={() => setIsDiscarding(true)}
        />
      )}
      {step !== "finish" && <Button kind="quiet" {...saving} />}
    </>
  );
  const footer = (
    <Row align="stretch">
      {number > 1 && <Button fill kind="secondary" label={t("previous")} onPress={editor.back} />}
      {between}
      {step === "finish" ? (
        <Button fill {...saving} />
      ) : (
        <Button
          fill
          kind={editor.isStepComplete ? "primary" : "secondary"}
          label={t("common:next")}
          style={styles.next}
          onPress={editor.next}
        />
      )}
    </Row>
  );

  return (
    <Screen
      fixed
      keyed
      title={t(`step.${step}`)}
      subtitle={editor.isJustResumed ? t("resumed") : progress}
      onBack={onClose}
      actions={actions}
      footer={footer}
    >
      <Column gap="sm" style={styles.top}>
        <ProgressLine label={progress} done={number} total={EDITOR_STEPS.length} />
        {editor.writeFailed && <Notice kind="warning" message={t("draftNotKept")} />}
      </Column>
      {fixed ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {(pad || editor.shownFault) && (
        <Column gap="xs" style={styles.tray}>
          {editor.shownFault && (
            <AppText variant="small" bold tone="danger" role="alert">
              {faultText(editor.shownFault, editor.hand?.play)}
            </AppText>
          )}
          {pad}
        </Column>
      )}
      <ConfirmSheet
        destructive
        visible={isDiscarding}
        title={t(`discard.${kind}.title`)}
        message={t(`discard.${kind}.message`)}
        confirmLabel={t(`discard.${kind}.confirm`)}
        onConfirm={() => {
          setIsDiscarding(false);
          editor.discard();
        }}
        onClose={() => setIsDiscarding(false)}
      />
      <SaveProblemSheet stalled={editor.stalled} />
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  top: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  tray: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.sheet
  },
  // As tall when it is quiet as when it is lit, so that the keys above it do not jump.
  next: { minHeight: controlHeight.primary }
}));

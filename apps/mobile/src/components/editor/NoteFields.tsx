import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AppText, Chip, Row, TextField } from "@/components/kit";
import { LockedControl } from "@/components/plans";
import { useAccount } from "@/hooks/account/useAccount";
import { useFieldFaultText } from "@/hooks/editor/useFaultText";
import type { FieldsControl } from "@/hooks/editor/useFieldsForm";
import { useRecords } from "@/hooks/records/useRecords";
import { hasTag, readTags, recentTags, toggleTag } from "@/utilities/editor/tagList";

export function NotesField({ control, savedNotes }: { control: FieldsControl; savedNotes: string }) {
  const { t } = useTranslation("editor");
  const faultText = useFieldFaultText();
  const isLocked = !useAccount().allows("handNotes");
  const { field, fieldState } = useController({ control, name: "notes" });
  const { value, onChange, ...input } = field;

  return (
    <>
      <LockedControl feature="handNotes" label={t("finish.notes")}>
        <TextField
          {...input}
          multiline
          label={t("finish.notes")}
          value={value ?? savedNotes}
          onChangeText={onChange}
          error={faultText(fieldState.error)}
        />
      </LockedControl>
      {isLocked && savedNotes !== "" && <AppText tone="muted">{savedNotes}</AppText>}
    </>
  );
}

export function TagsField({ control }: { control: FieldsControl }) {
  const { t } = useTranslation("editor");
  const faultText = useFieldFaultText();
  const suggestions = recentTags(useRecords("hand").latest);
  const { field, fieldState } = useController({ control, name: "tags" });
  const { onChange, ...input } = field;
  const tags = readTags(field.value);

  return (
    <>
      <TextField
        {...input}
        autoCapitalize="none"
        label={t("finish.tags")}
        hint={t("finish.tagsHint")}
        onChangeText={onChange}
        error={faultText(fieldState.error)}
      />
      <Row gap="xs" wrap>
        {suggestions.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            icon={hasTag(tags, tag) ? "check" : "plus"}
            selected={hasTag(tags, tag)}
            onPress={() => onChange(toggleTag(field.value, tag))}
          />
        ))}
      </Row>
    </>
  );
}

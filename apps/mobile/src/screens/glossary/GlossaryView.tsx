import { useTranslation } from "react-i18next";

import { AppText, Column, EmptyState, Panel, TextField } from "@/components/kit";
import type { GlossarySearch } from "@/hooks/glossary/useGlossarySearch";
import { Screen } from "@/layout";

export function GlossaryView({ query, onQuery, sections, onBack }: GlossarySearch & { onBack: () => void }) {
  const { t } = useTranslation("glossary");
  return (
    <Screen title={t("title")} onBack={onBack}>
      <TextField
        hideLabel
        label={t("search")}
        placeholder={t("search")}
        inputMode="search"
        autoCapitalize="none"
        value={query}
        onChangeText={onQuery}
      />
      {sections.map(({ topic, entries }) => (
        <Panel key={topic} title={t(`topic.${topic}`)}>
          <Column>
            {entries.map(({ title, meaning }) => (
              <Column key={title} gap="none">
                <AppText bold>{title}</AppText>
                <AppText variant="small" tone="muted">
                  {meaning}
                </AppText>
              </Column>
            ))}
          </Column>
        </Panel>
      ))}
      {sections.length === 0 && (
        <EmptyState icon="search" title={t("noMatch.title")} hint={t("noMatch.hint")} />
      )}
    </Screen>
  );
}

import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Icon, Tappable, type IconName } from "@/components/kit";
import { columnWidth, controlHeight, themedStyles } from "@/theme";

const TABS = [
  { route: "index", name: "train", icon: "train" },
  { route: "hands", name: "hands", icon: "hands" },
  { route: "sessions", name: "sessions", icon: "calendar" },
  { route: "coach", name: "coach", icon: "coach" },
  { route: "profile", name: "profile", icon: "person" }
] as const satisfies { route: string; name: string; icon: IconName }[];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation("common");
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, name, icon }) => {
          const selected = state.routes[state.index].name === route;
          const tone = selected ? "accentText" : "muted";
          return (
            <Tappable
              key={route}
              role="tab"
              aria-selected={selected}
              style={styles.tab}
              onPress={() => navigation.navigate(route)}
            >
              <Icon name={icon} tone={tone} />
              <AppText variant="tiny" centered bold={selected} tone={tone} maxFontSizeMultiplier={1.3}>
                {t(`tabs.${name}`)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.sheet, borderTopWidth: 1, borderColor: palette.border },
  tabs: { flexDirection: "row", width: "100%", maxWidth: columnWidth.form, alignSelf: "center" },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: "18%",
    minHeight: controlHeight.primary,
    alignItems: "center",
    gap: 2
  }
}));

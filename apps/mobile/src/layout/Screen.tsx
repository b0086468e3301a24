import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Column } from "@/components/kit";
import { columnWidth, corner, space, themedStyles } from "@/theme";

import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { useIsWide } from "./useIsWide";

const KEYED_HEIGHT = 760;

interface ScreenProps extends Partial<ScreenHeaderProps> {
  children: ReactNode;
  /** The screen's actions, pinned at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** For a list or a table, which takes all the room, with no gutters, and scrolls by itself if it must. */
  fixed?: boolean;
  /** The tab bar under it already clears the home bar. */
  inTabs?: boolean;
  wide?: boolean;
  /** Worked by keys at its foot, which a tablet keeps near the content by drawing it as a panel. */
  keyed?: boolean;
}

export function Screen({ title, children, footer, fixed, inTabs, wide, keyed, ...header }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFramed = useIsWide() && keyed;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: inTabs ? 0 : insets.bottom
  };

  return (
    <View style={[styles.page, safeArea]}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.column, wide && styles.wide, isFramed && styles.framed]}
      >
        {title !== undefined && <ScreenHeader title={title} {...header} />}
        {fixed ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, justifyContent: "center", backgroundColor: palette.page },
  column: { flex: 1, width: "100%", maxWidth: columnWidth.form, alignSelf: "center" },
  wide: { maxWidth: columnWidth.widest },
  framed: { maxHeight: KEYED_HEIGHT, borderWidth: 1, borderColor: palette.border, borderRadius: corner.lg },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md }
}));

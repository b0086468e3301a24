import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { columnWidth, corner, space, themedStyles } from "@/theme";

import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { IconButton } from "./IconButton";
import { SheetWindow } from "./SheetWindow";
import { useSheetSlide } from "./useSheetSlide";

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons, pinned under the scrolling content. */
  footer?: ReactNode;
}

export function Sheet(props: SheetProps) {
  if (!props.visible) return null;
  return (
    <SheetWindow title={props.title} onClose={props.onClose}>
      <OpenSheet {...props} />
    </SheetWindow>
  );
}

function OpenSheet({ title, onClose, children, footer }: SheetProps) {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { drag, slide } = useSheetSlide(onClose);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: insets.top + space.xl }]}>
        <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom + space.lg }, slide]}>
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <Row justify="space-between" style={styles.heading}>
                <AppText variant="heading" role="heading">
                  {title}
                </AppText>
                <IconButton icon="close" tone="muted" label={t("close")} onPress={onClose} />
              </Row>
            </View>
          </GestureDetector>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  stage: { flex: 1, justifyContent: "flex-end", alignItems: "center", pointerEvents: "box-none" },
  sheet: {
    width: "100%",
    maxWidth: columnWidth.form,
    flexShrink: 1,
    backgroundColor: palette.sheet,
    borderColor: palette.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: corner.round,
    backgroundColor: palette.border
  },
  heading: { paddingLeft: space.lg, paddingRight: space.xs },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
  footer: { paddingHorizontal: space.lg, paddingTop: space.lg }
}));

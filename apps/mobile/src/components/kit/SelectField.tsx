import { useRef } from "react";
import { StatusBar, StyleSheet, View } from "react-native";
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown";

import { controlHeight, corner, space, themedStyles, usePalette } from "@/theme";

import { AppText } from "./AppText";
import type { ChoicesProps } from "./Choices";
import { FieldFrame, type FieldWords } from "./FieldFrame";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import { PickerButton } from "./PickerButton";

/** The dropdown library's own face has no role, so it only anchors the list, behind a button of ours. */
export function SelectField<Value>({
  label,
  hint,
  error,
  options,
  value,
  onChange
}: FieldWords & ChoicesProps<Value>) {
  const dropdown = useRef<IDropdownRef>(null);
  const styles = useStyles();
  const palette = usePalette();
  const items = options.map((option, index) => ({ index, label: option.label }));
  const chosenIndex = options.findIndex((option) => option.value === value);

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View>
        <View aria-hidden style={styles.anchor}>
          <Dropdown
            ref={dropdown}
            data={items}
            labelField="index"
            valueField="index"
            itemAccessibilityLabelField="label"
            value={chosenIndex}
            onChange={(item: (typeof items)[number]) => onChange(options[item.index].value)}
            accessibilityLabel={label}
            flatListProps={{ accessibilityLabel: label, role: "list", initialNumToRender: items.length }}
            // Opening upwards would otherwise reverse the list.
            inverted={false}
            activeColor={palette.accentWash}
            backgroundColor={palette.scrim}
            style={styles.anchorFace}
            containerStyle={styles.list}
            renderItem={(item: (typeof items)[number], selected) => (
              <Row role="option" aria-selected={selected} justify="space-between" style={styles.item}>
                <AppText tone={selected ? "accentText" : "text"}>{item.label}</AppText>
                {selected && <Icon name="check" tone="accentText" size={18} />}
              </Row>
            )}
          />
        </View>
        <PickerButton
          label={label}
          chosen={options[chosenIndex]?.label}
          icon="down"
          invalid={error !== undefined}
          onPress={() => dropdown.current?.open()}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles((palette) => ({
  anchor: { ...StyleSheet.absoluteFill, opacity: 0 },
  anchorFace: { flex: 1 },
  list: {
    // The library adds Android's status bar to a position that already counts it in an edge-to-edge app.
    top: -(StatusBar.currentHeight ?? 0),
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderRadius: corner.md,
    overflow: "hidden"
  },
  item: { minHeight: controlHeight.least, paddingHorizontal: space.md, paddingVertical: space.xs }
}));

import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { controlHeight, space, useAppearance, usePalette, useTextStyle } from "@/theme";

import { FieldFrame, type FieldWords } from "./FieldFrame";
import { useCanOpenKeyboard } from "./SheetWindow";
import { useSurfaces } from "./surfaces";

export interface TextFieldProps extends FieldWords, TextInputProps {
  ref?: Ref<TextInput>;
  /** For a search box, whose placeholder says what it is. The label is still spoken. */
  hideLabel?: boolean;
  /** An icon button inside the field, at its end. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  hideLabel,
  trailing,
  autoFocus,
  style,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const palette = usePalette();
  const surfaces = useSurfaces();
  const { color, fontFamily } = useTextStyle("body", "text");
  const takesFocus = useCanOpenKeyboard() && autoFocus;

  const input = (
    <TextInput
      // A field reads autoFocus only as it mounts.
      key={takesFocus ? "focused" : "waiting"}
      autoFocus={takesFocus}
      aria-label={label}
      placeholderTextColor={palette.muted}
      keyboardAppearance={useAppearance().scheme}
      {...rest}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        surfaces.control,
        // Mobile Safari zooms in on a field whose text is under 16.
        { color, fontFamily, fontSize: 16, outlineWidth: 0, outlineStyle: "solid" },
        rest.multiline && { minHeight: 96, paddingVertical: space.md, textAlignVertical: "top" },
        trailing !== undefined && { paddingRight: controlHeight.least },
        focused && { borderColor: palette.accentText },
        error !== undefined && surfaces.invalid,
        style
      ]}
    />
  );
  if (hideLabel) return input;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={{ justifyContent: "center" }}>
        {input}
        {trailing && <View style={{ position: "absolute", right: 0 }}>{trailing}</View>}
      </View>
    </FieldFrame>
  );
}

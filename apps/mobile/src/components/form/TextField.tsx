import { use, useLayoutEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  Keyboard,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { radius, spacing, TOUCH_TARGET, useStyles, useTheme, type Theme } from '../../theme';
import { FieldFocusContext } from './FormScrollView';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { MAX_FONT_SCALE, Text } from '../Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'value' | 'onChangeText'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  isLabelHidden?: boolean;
  /** For one line of text that can be long, such as a tag path. The field grows instead of scrolling sideways. */
  isWrapping?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** A control inside the field's trailing edge. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** The return key ends the edit. For that, react-native-web needs `blurOnSubmit` and a submit handler. */
const WRAPPING_PROPS: TextInputProps = {
  multiline: true,
  returnKeyType: 'done',
  blurOnSubmit: true,
  onSubmitEditing: () => Keyboard.dismiss(),
};

export function TextField({
  label,
  value,
  onChangeText,
  isLabelHidden,
  isWrapping,
  error,
  hint,
  icon,
  accessory,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const setFocusedField = use(FieldFocusContext);
  const containerRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  // With `autoFocus`, the focus event can precede the assignment of `containerRef`.
  useLayoutEffect(() => {
    if (!isFocused) return;
    setFocusedField?.(containerRef.current);
    return () => setFocusedField?.(null);
  }, [isFocused, setFocusedField]);
  // Inside a Portal, `value` arrives one commit after the keystroke. The local copy keeps the caret in position.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }
  return (
    <View ref={containerRef} style={[styles.container, style]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View style={[styles.frame, isFocused && styles.focusedFrame, error ? styles.invalidFrame : undefined]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={18} color="muted" />
          </View>
        )}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          disableFullscreenUI
          // iOS otherwise adds spaces around pasted text.
          smartInsertDelete={false}
          keyboardAppearance={theme.colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={theme.colors.staleText}
          {...(isWrapping && WRAPPING_PROPS)}
          {...props}
          value={text}
          onChangeText={(inputText) => {
            const nextText = isWrapping ? inputText.replace(/[\r\n]+/g, ' ') : inputText;
            setText(nextText);
            onChangeText(nextText);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, isWrapping && styles.wrappingInput, props.multiline && styles.multilineInput]}
        />
        {accessory}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

type SearchFieldProps = Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'value' | 'onChangeText' | 'style' | 'autoFocus' | 'onSubmitEditing'
>;

export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      isLabelHidden
      icon="search"
      placeholder={props.label}
      returnKeyType="search"
      accessory={
        props.value ? (
          <IconButton
            icon="close-circle"
            color="muted"
            label="Clear search"
            onPress={() => props.onChangeText('')}
          />
        ) : null
      }
      {...props}
    />
  );
}

const createStyles = ({ colors, tones, typography }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.xs },
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.input,
    },
    focusedFrame: { borderColor: colors.accent },
    invalidFrame: { borderColor: tones.error.solid },
    icon: { paddingLeft: spacing.md },
    input: {
      ...typography.body,
      // iOS misaligns single-line input text that has a line height.
      lineHeight: undefined,
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET,
      paddingHorizontal: spacing.md,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    wrappingInput: { paddingVertical: 14 },
    multilineInput: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
  });

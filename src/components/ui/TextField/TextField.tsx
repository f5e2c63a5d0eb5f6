import { useState, type ComponentRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayoutMetrics } from '../../../hooks/useLayoutMetrics';
import { colors, MAX_FONT_SCALE } from '../../../theme';
import { AppText } from '../AppText/AppText';
import { styles } from './TextField.style';

const MULTILINE_MIN_HEIGHT = 64;
/** Of the window's height. Keeps the whole field above the keyboard. */
const MULTILINE_MAX_HEIGHT_RATIO = 0.2;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  label: string;
  value: string;
  error?: string;
  onFocusChange?: (isFocused: boolean) => void;
}

/** A multiline field with a `maxLength` shows a character counter. */
export function TextField({ label, error, onFocusChange, ...inputProps }: TextFieldProps) {
  const { t } = useTranslation();
  const { fontScale, windowHeight } = useLayoutMetrics();
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, maxLength, value } = inputProps;
  useAnnouncement(error);

  function changeFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View style={styles.container}>
      <AppText variant="section" color="plum">
        {label}
      </AppText>
      <View
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance="dark"
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.highlight}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[
            styles.input,
            multiline && [
              styles.multiline,
              {
                minHeight: MULTILINE_MIN_HEIGHT * fontScale,
                maxHeight: windowHeight * MULTILINE_MAX_HEIGHT_RATIO,
              },
            ],
          ]}
          {...inputProps}
        />
        {multiline && maxLength !== undefined && (
          <AppText variant="caption" color="textSecondary" style={styles.counter}>
            {t('common.characterCount', { length: value.length, maxLength })}
          </AppText>
        )}
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="label" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

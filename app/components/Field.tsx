import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fontFamily, radius, space, type } from '../constants/theme';
import { useIsRtl } from '../hooks/useIsRtl';
import { makeStyles, useTheme } from '../hooks/useTheme';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** A button inside the field, at its end. */
  accessory?: ReactNode;
}

/** Addresses read left to right in every language, and must not be corrected. */
export const ADDRESS_INPUT = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function Field({ label, error, accessory, style, ...props }: FieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondary}
          style={[styles.input, { textAlign: useIsRtl() ? 'right' : 'left' }, style]}
          {...props}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
        {accessory}
      </View>
      {error && (
        <Text role="alert" aria-live="polite" variant="secondary" color="destructive">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  wrong: { borderColor: colors.destructive, boxShadow: `0 0 0 1px ${colors.destructive}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: space.lg,
    fontFamily,
    fontSize: type.body.fontSize,
    color: colors.title,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

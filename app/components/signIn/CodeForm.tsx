import { SIGN_IN_CODE_LENGTH } from '@tryon/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type } from '../../constants/theme';
import { useSendCode, useVerifyCode } from '../../hooks/queries/signIn';
import { toast } from '../../services/toast';
import { errorText } from '../../utils/errors';
import { digitsOf } from '../../utils/typedText';
import { Button } from '../Button';
import { Field } from '../Field';

interface Props {
  email: string;
  sentText: string;
  disabled: boolean;
  onChangeEmail: () => void;
}

export function CodeForm({ email, sentText, disabled, onChangeEmail }: Props): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verify = useVerifyCode();
  const sendCode = useSendCode();
  const error = verify.error ?? sendCode.error;

  function enter(text: string): void {
    const digits = digitsOf(text).slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code || verify.isPending) return;
    setCode(digits);
    verify.reset();
    sendCode.reset();
    if (digits.length === SIGN_IN_CODE_LENGTH && !disabled) verify.mutate({ email, code: digits });
  }

  function resend(): void {
    enter('');
    sendCode.mutate(email, { onSuccess: () => toast(sentText) });
  }

  return (
    <>
      <Field
        label={t('signIn.code')}
        value={code}
        onChangeText={enter}
        error={error ? errorText(error, t) : undefined}
        // The next digit then replaces a refused code, where a full field would ignore it.
        selection={verify.error ? { start: 0, end: code.length } : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <Button
        label={t('signIn.title')}
        disabled={disabled || code.length < SIGN_IN_CODE_LENGTH}
        busy={verify.isPending}
        onPress={() => verify.mutate({ email, code })}
      />
      <View>
        <Button
          compact
          kind="plain"
          label={t('signIn.resend')}
          disabled={disabled}
          busy={sendCode.isPending}
          onPress={resend}
        />
        <Button compact kind="plain" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: type.headline.fontSize, fontWeight: '600', letterSpacing: 8, textAlign: 'center' },
});

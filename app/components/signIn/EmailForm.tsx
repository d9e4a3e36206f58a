import { zodResolver } from '@hookform/resolvers/zod';
import { EmailStart } from '@tryon/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSendCode } from '../../hooks/queries/signIn';
import { errorText } from '../../utils/errors';
import { Button } from '../Button';
import { ADDRESS_INPUT } from '../Field';
import { FormField } from '../FormField';

interface Props {
  email: string;
  disabled: boolean;
  onSent: (email: string) => void;
}

export function EmailForm({ email, disabled, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const sendCode = useSendCode();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(EmailStart), defaultValues: { email } });
  const submit = handleSubmit((form) => {
    if (!disabled && !sendCode.isPending) sendCode.mutate(form.email, { onSuccess: () => onSent(form.email) });
  });

  return (
    <>
      <FormField
        control={control}
        name="email"
        label={t('signIn.email')}
        invalidText={t('signIn.invalidEmail')}
        error={sendCode.error ? errorText(sendCode.error, t) : undefined}
        inputMode="email"
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={() => submit()}
        {...ADDRESS_INPUT}
      />
      <Button label={t('signIn.sendCode')} disabled={disabled} busy={sendCode.isPending} onPress={() => submit()} />
    </>
  );
}

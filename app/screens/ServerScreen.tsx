import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { ADDRESS_INPUT, Field } from '../components/Field';
import { Page } from '../components/Page';
import { Text } from '../components/Text';
import { configuredAddress, judgeAddress } from '../services/serverAddress';
import { useSettings } from '../services/settings';
import type { ScreenProps } from '../types/navigation';

const PROBLEMS = { invalid: 'link.invalid', insecure: 'errors.insecure_server' } as const;

export function ServerScreen({ navigation }: ScreenProps<'Server'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(configuredAddress);
  const [problem, setProblem] = useState<keyof typeof PROBLEMS>();

  function save(): void {
    const verdict = judgeAddress(text);
    if ('problem' in verdict) return setProblem(verdict.problem);
    useSettings.setState({ serverAddress: verdict.address });
    navigation.goBack();
  }

  return (
    <Page title={t('server.title')} footer={<Button label={t('common.save')} onPress={save} />}>
      <Text color="secondary">{t('server.intro')}</Text>
      <Field
        label={t('server.title')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        error={problem && t(PROBLEMS[problem])}
        placeholder="https://"
        inputMode="url"
        {...ADDRESS_INPUT}
      />
    </Page>
  );
}

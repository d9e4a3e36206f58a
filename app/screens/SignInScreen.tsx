import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { FinePrint } from '../components/FinePrint';
import { IconButton } from '../components/IconButton';
import { IconDisc } from '../components/IconDisc';
import { ErrorNotice } from '../components/Notice';
import { Page } from '../components/Page';
import { CodeForm } from '../components/signIn/CodeForm';
import { EmailForm } from '../components/signIn/EmailForm';
import { ProviderButtons } from '../components/signIn/ProviderButtons';
import { Text } from '../components/Text';
import { APP_NAME } from '../constants/addresses';
import { space } from '../constants/theme';
import { useSignInOptions } from '../hooks/queries/signIn';
import { useOnline } from '../hooks/useOnline';
import { canChooseServer, configuredAddress } from '../services/serverAddress';
import type { ScreenProps } from '../types/navigation';
import { AppError } from '../utils/errors';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const options = useSignInOptions();
  const online = useOnline();
  const [{ email, sent }, setProgress] = useState({ email: '', sent: false });

  const reached = online && options.dataUpdatedAt >= options.errorUpdatedAt;
  const obstacle = reached ? undefined : (options.error ?? new AppError('offline'));
  const sentText = t(options.data?.codeDelivery === 'terminal' ? 'signIn.sentToTerminal' : 'signIn.sentByMail', {
    email,
  });

  return (
    <Page
      title={t('signIn.title')}
      actions={
        <IconButton icon="translate" label={t('profile.language')} onPress={() => navigation.navigate('Language')} />
      }
    >
      <View style={styles.heading}>
        <IconDisc name={sent ? 'email-check-outline' : 'tshirt-crew'} size={72} />
        <Text variant="pageTitle" centered>
          {APP_NAME}
        </Text>
        <Text color="secondary" centered>
          {sent ? sentText : t('signIn.intro')}
        </Text>
      </View>
      {!!configuredAddress() && <ErrorNotice error={obstacle} />}
      {sent ? (
        <CodeForm
          email={email}
          sentText={sentText}
          disabled={!reached}
          onChangeEmail={() => setProgress({ email, sent: false })}
        />
      ) : (
        <EmailForm
          email={email}
          disabled={!reached}
          onSent={(address) => setProgress({ email: address, sent: true })}
        />
      )}
      {!sent && reached && options.data && <ProviderButtons options={options.data} />}
      {!sent && canChooseServer && (
        <Button
          compact
          kind={configuredAddress() ? 'plain' : 'tinted'}
          icon="server-outline"
          label={t('server.title')}
          onPress={() => navigation.navigate('Server')}
        />
      )}
      <View style={styles.spacer} />
      <FinePrint>{t('common.privacy')}</FinePrint>
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space.sm, marginBottom: space.sm },
  spacer: { flexGrow: 1 },
});

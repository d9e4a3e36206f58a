import type { SignInOptions } from '@tryon/contract';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useProviderSignIn } from '../../hooks/queries/signIn';
import { useTheme } from '../../hooks/useTheme';
import { proveWithApple } from '../../services/identity/apple';
import { googleWorksHere, proveWithGoogle } from '../../services/identity/google';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';

const HEIGHT = 52;

export function ProviderButtons({ options: { apple, google } }: { options: SignInOptions }): ReactElement {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const signIn = useProviderSignIn();
  return (
    <>
      {apple && Platform.OS === 'ios' && (
        <AppleAuthenticationButton
          testID="apple-sign-in"
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={dark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
          cornerRadius={HEIGHT / 2}
          style={styles.apple}
          onPress={() => signIn.isPending || signIn.mutate({ provider: 'apple', prove: proveWithApple })}
        />
      )}
      {google && googleWorksHere(google) && (
        <Button
          kind="outline"
          icon="google"
          label={t('signIn.google')}
          busy={signIn.isPending}
          onPress={() => signIn.mutate({ provider: 'google', prove: (nonce) => proveWithGoogle(nonce, google) })}
        />
      )}
      <ErrorNotice error={signIn.error} />
    </>
  );
}

const styles = StyleSheet.create({ apple: { height: HEIGHT } });

import { Locale } from '@tryon/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Page } from '../components/Page';
import { SettingsGroup, SettingsRow } from '../components/SettingsGroup';
import { LANGUAGE_NAMES } from '../constants/languages';
import { useChangeMe } from '../hooks/queries/account';
import { useOnline } from '../hooks/useOnline';
import { chooseLanguage } from '../services/i18n';
import { useSession } from '../services/session';
import type { ScreenProps } from '../types/navigation';

export function LanguageScreen({ navigation }: ScreenProps<'Language'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { token } = useSession();
  const online = useOnline();
  const changeMe = useChangeMe();

  async function choose(locale: Locale): Promise<void> {
    await chooseLanguage(locale);
    if (token && online) changeMe.mutate({ locale });
    navigation.goBack();
  }

  return (
    <Page title={t('profile.language')}>
      <View role="radiogroup" aria-label={t('profile.language')}>
        <SettingsGroup>
          {Locale.options.map((locale) => (
            <SettingsRow
              key={locale}
              role="radio"
              aria-checked={locale === i18n.language}
              accessibilityLanguage={locale}
              label={LANGUAGE_NAMES[locale]}
              trailing={locale === i18n.language ? 'check' : null}
              onPress={() => choose(locale)}
            />
          ))}
        </SettingsGroup>
      </View>
    </Page>
  );
}

import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { TryOnCard } from '../components/cards/TryOnCard';
import { PagedGrid } from '../components/Grid';
import { Page } from '../components/Page';
import { StateView } from '../components/StateView';
import { useHistory } from '../hooks/queries/tryOns';
import type { ScreenProps } from '../types/navigation';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const empty = (
    <StateView icon="history" title={t('wardrobe.empty')} message={t('history.emptyHint')}>
      <Button
        label={t('home.pick')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }))}
      />
    </StateView>
  );
  return (
    <Page title={t('history.title')} scroll={false} wide>
      <PagedGrid list={useHistory()} empty={empty} renderItem={(tryOn) => <TryOnCard tryOn={tryOn} />} />
    </Page>
  );
}

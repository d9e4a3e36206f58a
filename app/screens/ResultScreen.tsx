import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Comparison } from '../components/comparison/Comparison';
import { ModePicker } from '../components/comparison/ModePicker';
import { useRememberedMode } from '../components/comparison/useRememberedMode';
import { FavoriteButton } from '../components/FavoriteButton';
import { Page } from '../components/Page';
import { PageHeader } from '../components/PageHeader';
import { QueryView } from '../components/QueryView';
import { GarmentRow } from '../components/result/GarmentRow';
import { LookStrip } from '../components/result/LookStrip';
import { ResultActions } from '../components/result/ResultActions';
import { ResultLayout } from '../components/result/ResultLayout';
import { ShareButton } from '../components/result/ShareButton';
import { isFinished, type FinishedTryOn } from '../components/result/sides';
import { useFullScreen } from '../components/result/useFullScreen';
import { useSides } from '../components/result/useSides';
import { Loading, StateView } from '../components/StateView';
import { Text } from '../components/Text';
import { useTryOn } from '../hooks/queries/tryOns';
import type { ScreenProps } from '../types/navigation';

function Result({ tryOn }: { tryOn: FinishedTryOn }): ReactElement {
  const { t } = useTranslation();
  const sides = useSides(tryOn);
  const { mode } = useRememberedMode();
  const [fullScreen, setFullScreen] = useFullScreen();

  const actions = (
    <>
      <FavoriteButton kind="tryon" target={sides.subject} />
      <ShareButton sides={sides} />
    </>
  );

  return (
    <ResultLayout
      header={<PageHeader title={t('comparison.title')} actions={actions} />}
      showing={sides.pictures.map(({ path }) => path).join()}
      fullScreen={fullScreen}
      stage={(room) => (
        <Comparison
          sides={sides.pictures}
          mode={mode}
          picture={tryOn}
          garment={sides.changedArea}
          room={room}
          fullScreen={fullScreen}
          onFullScreen={setFullScreen}
        />
      )}
    >
      <ModePicker />
      <ResultActions tryOn={sides.subject} />
      <Text variant="caption" centered>
        {t('common.disclaimer')}
      </Text>
      {sides.choices.length > 2 && <LookStrip sides={sides} />}
      {sides.subject.garments.map((garment) => (
        <GarmentRow key={garment.id} garment={garment} />
      ))}
    </ResultLayout>
  );
}

export function ResultScreen({ route }: ScreenProps<'Result'>): ReactElement {
  const { t } = useTranslation();
  const query = useTryOn(route.params.tryOnId);
  if (query.data && isFinished(query.data)) return <Result key={query.data.id} tryOn={query.data} />;
  return (
    <Page title={t('comparison.title')}>
      <QueryView query={query}>
        {() =>
          query.isFetching ? <Loading /> : <StateView icon="image-off-outline" title={t('comparison.noResult')} />
        }
      </QueryView>
    </Page>
  );
}

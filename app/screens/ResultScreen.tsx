import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Comparison } from '../components/comparison/Comparison';
import { ModePicker } from '../components/comparison/ModePicker';
import { useRememberedMode } from '../components/comparison/useRememberedMode';
import { FavoriteButton } from '../components/FavoriteButton';
import { FinePrint } from '../components/FinePrint';
import { Page } from '../components/Page';
import { PageHeader } from '../components/PageHeader';
import { QueryView } from '../components/QueryView';
import { GarmentLink } from '../components/result/GarmentLink';
import { LookStrip } from '../components/result/LookStrip';
import { ResultActions } from '../components/result/ResultActions';
import { ResultLayout } from '../components/result/ResultLayout';
import { ShareButton } from '../components/result/ShareButton';
import { isFinished, type FinishedTryOn } from '../components/result/sides';
import { useFullScreen } from '../components/result/useFullScreen';
import { useSides } from '../components/result/useSides';
import { Loading, StateView } from '../components/StateView';
import { useTryOn } from '../hooks/queries/tryOns';
import type { ScreenProps } from '../types/navigation';

function Result({ tryOn }: { tryOn: FinishedTryOn }): ReactElement {
  const { t } = useTranslation();
  const sides = useSides(tryOn);
  const { mode } = useRememberedMode();
  const [fullScreen, setFullScreen] = useFullScreen();
  const { garments } = sides.subject;
  const hasChoice = sides.choices.length > 2;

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
          lettered={hasChoice}
          mode={mode}
          picture={tryOn}
          garment={sides.changedArea}
          room={room}
          fullScreen={fullScreen}
          onFullScreen={setFullScreen}
        />
      )}
    >
      {(besidePicture) => (
        <>
          <ModePicker />
          <ResultActions sides={sides} />
          {hasChoice && <LookStrip sides={sides} />}
          <FinePrint>{t('common.disclaimer')}</FinePrint>
          {garments.map((garment) => (
            <GarmentLink key={garment.id} garment={garment} large={besidePicture && garments.length === 1} />
          ))}
        </>
      )}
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

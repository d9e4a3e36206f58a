import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorCode, errorText } from '../utils/errors';
import { Button } from './Button';
import { Loading, StateView } from './StateView';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; isPaused: boolean; isFetching: boolean; refetch(): unknown };
  children: (data: Data) => ReactNode;
}

/** Shows saved data whenever there is some, and otherwise why there is none. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactElement {
  const { t } = useTranslation();
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (!query.isPaused && (query.isFetching || !query.error)) return <Loading />;
  const offline = query.isPaused || errorCode(query.error) === 'offline';
  return (
    <StateView
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(offline ? 'errors.offline' : 'common.loadFailed')}
      message={offline ? t('common.offlineHint') : errorText(query.error, t)}
    >
      <Button kind="tinted" label={t('common.retry')} onPress={() => query.refetch()} />
    </StateView>
  );
}

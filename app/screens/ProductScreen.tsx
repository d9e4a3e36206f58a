import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { FavoriteButton } from '../components/FavoriteButton';
import { Notice, OfflineNotice } from '../components/Notice';
import { Page } from '../components/Page';
import { ProductSummary } from '../components/ProductSummary';
import { QueryView } from '../components/QueryView';
import { useProduct } from '../hooks/queries/searches';
import { useFormat } from '../hooks/useFormat';
import { useStartTryOn } from '../hooks/useStartTryOn';
import { openStore } from '../services/links';
import type { ScreenProps } from '../types/navigation';

export function ProductScreen({ route }: ScreenProps<'Product'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const startTryOn = useStartTryOn();
  const query = useProduct(route.params.hitId);
  const hit = query.data;

  const footer = hit && (
    <>
      <Button icon="creation" label={t('common.tryOn')} onPress={() => startTryOn({ hit })} />
      {!hit.sample && (
        <Button
          kind="tinted"
          icon="open-in-new"
          label={t('common.openStore')}
          onPress={() => openStore(hit.productUrl)}
        />
      )}
    </>
  );
  return (
    <Page title={hit?.store} actions={hit && <FavoriteButton kind="product" target={hit} />} footer={footer}>
      <QueryView query={query}>
        {(product) => (
          <>
            <OfflineNotice />
            <ProductSummary
              picture={product.thumbnailUrl}
              title={product.title}
              store={product.store}
              price={format.price(product)}
            />
            {product.sample && <Notice text={t('finder.sampleHint')} />}
          </>
        )}
      </QueryView>
    </Page>
  );
}

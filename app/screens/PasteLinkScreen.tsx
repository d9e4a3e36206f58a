import { zodResolver } from '@hookform/resolvers/zod';
import { LinkRequest, type ResolvedLink } from '@tryon/contract';
import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../components/Button';
import { ADDRESS_INPUT } from '../components/Field';
import { FormField } from '../components/FormField';
import { ErrorNotice, OfflineNotice } from '../components/Notice';
import { Page } from '../components/Page';
import { ProductSummary } from '../components/ProductSummary';
import { StateView } from '../components/StateView';
import { useResolveLink } from '../hooks/queries/links';
import { useFormat } from '../hooks/useFormat';
import { useKeepGarment } from '../hooks/useKeepGarment';
import { useOnline } from '../hooks/useOnline';
import { useStartTryOn } from '../hooks/useStartTryOn';
import type { ScreenProps } from '../types/navigation';
import { errorText } from '../utils/errors';
import { holdsWebLink } from '../utils/typedText';

const LinkForm = LinkRequest.refine(({ url }) => holdsWebLink(url), { path: ['url'] });

export function PasteLinkScreen({ route }: ScreenProps<'PasteLink'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const resolve = useResolveLink();
  const keeper = useKeepGarment();
  const startTryOn = useStartTryOn();
  const { control, handleSubmit, setValue } = useForm({ resolver: zodResolver(LinkForm), defaultValues: { url: '' } });
  const link = resolve.data;

  const find = handleSubmit(({ url }) => {
    Keyboard.dismiss();
    if (online) resolve.mutate(url);
  }, resolve.reset);

  async function paste(): Promise<void> {
    // A browser may refuse the clipboard; the field then asks for a link as it does when empty.
    setValue('url', (await getStringAsync().catch(() => '')).trim());
    await find();
  }

  const confirm = (found: ResolvedLink): unknown =>
    route.params.purpose === 'wardrobe' ? keeper.keep({ link: found }) : startTryOn({ link: found }, { replace: true });

  const footer = link ? (
    <Button label={t('common.confirm')} disabled={!online} busy={keeper.busy} onPress={() => confirm(link)} />
  ) : (
    <Button label={t('link.find')} disabled={!online} busy={resolve.isPending} onPress={() => find()} />
  );

  return (
    <Page title={t('home.link')} footer={footer}>
      <OfflineNotice />
      <FormField
        control={control}
        name="url"
        label={t('link.label')}
        invalidText={t('link.invalid')}
        error={resolve.error ? errorText(resolve.error, t) : undefined}
        placeholder="https://"
        inputMode="url"
        returnKeyType="go"
        onChangeText={resolve.reset}
        onSubmitEditing={() => find()}
        accessory={<Button compact kind="plain" icon="content-paste" label={t('link.paste')} onPress={paste} />}
        {...ADDRESS_INPUT}
      />
      {link && <ErrorNotice error={keeper.error} />}
      {link ? (
        <ProductSummary
          picture={link.imageUrl}
          title={link.title}
          store={new URL(link.productUrl).hostname}
          price={format.price(link)}
        />
      ) : (
        <StateView icon="link-variant" title={t('home.linkHint')} message={t('link.hint')} />
      )}
    </Page>
  );
}

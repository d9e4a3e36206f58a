import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Field } from '../components/Field';
import { ErrorNotice, OfflineNotice } from '../components/Notice';
import { Page } from '../components/Page';
import { StateView } from '../components/StateView';
import { useDeleteAccount } from '../hooks/queries/account';
import { useOnline } from '../hooks/useOnline';
import { sameWord } from '../utils/typedText';

export function DeleteDataScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const deletion = useDeleteAccount();
  const [typed, setTyped] = useState('');
  const word = t('deleteData.word');
  return (
    <Page>
      <OfflineNotice />
      <StateView
        icon="trash-can-outline"
        color="destructive"
        title={t('deleteData.title')}
        message={t('deleteData.warning')}
      >
        <Field
          label={t('deleteData.prompt', { word })}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ErrorNotice error={deletion.error} />
        <Button
          kind="danger"
          label={t('deleteData.title')}
          disabled={!online || !sameWord(typed, word)}
          busy={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      </StateView>
    </Page>
  );
}

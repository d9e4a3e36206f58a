import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsRtl } from '../../hooks/useIsRtl';
import { ask } from '../../services/dialog';
import { localPicture } from '../../services/pictureCache';
import { sharePicture } from '../../services/sharePicture';
import { toast } from '../../services/toast';
import { withLetter } from '../comparison/SideLetter';
import { IconButton } from '../IconButton';
import type { Sides } from './useSides';

const FILE_NAMES = { result: 'try-on.jpg', comparison: 'try-on-comparison.jpg' };

export function ShareButton({ sides: { subject, pictures, looks } }: { sides: Sides }): ReactElement {
  const { t } = useTranslation();
  const rtl = useIsRtl();

  const share = useMutation({
    mutationFn: async (what: keyof typeof FILE_NAMES) => {
      // Between two try-ons, a friend can answer with a letter.
      const pair = looks.every(Boolean)
        ? pictures.map(({ path, label }, side) => ({ path, label: withLetter(label, side) }))
        : pictures;
      const wanted = what === 'result' ? [{ path: subject.resultUrl, label: undefined }] : pair;
      const panels = await Promise.all(
        wanted.map(async ({ path, label }) => ({ uri: await localPicture(path), label })),
      );
      return sharePicture({ panels, size: subject, rtl }, FILE_NAMES[what]);
    },
    onSuccess: (outcome) => outcome === 'downloaded' && toast(t('comparison.downloaded')),
    onError: () => toast(t('comparison.shareFailed')),
  });

  async function choose(): Promise<void> {
    const what = await ask({
      title: t('comparison.share'),
      choices: [
        { answer: 'result', label: t('comparison.shareResult'), kind: 'primary' },
        { answer: 'comparison', label: t('comparison.shareComparison'), kind: 'tinted' },
      ],
      dismissLabel: t('common.cancel'),
    });
    if (what) share.mutate(what);
  }

  // Android throws when a share starts while another is open.
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('comparison.share')}
      disabled={share.isPending}
      onPress={choose}
    />
  );
}

import type { Area } from '@tryon/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useResultsOf } from '../../hooks/queries/tryOns';
import type { Pair } from '../../utils/shapes';
import type { Side } from '../comparison/useSidePictures';
import { areTwins, changedAreaOf, isFinished, labelsOf, withChoice, type FinishedTryOn, type Look } from './sides';

export interface Sides {
  /** The photo, this try-on, then the photo's other try-ons, newest first. */
  choices: Look[];
  loadMore: () => void;
  looks: Pair<Look>;
  pictures: Pair<Side>;
  choose: (side: 0 | 1, look: Look) => void;
  /** The try-on that the page's actions apply to: always one that is on screen. */
  subject: FinishedTryOn;
  /** Puts the subject's Fast and HD versions against each other. Undefined until both exist. */
  compareQualities?: () => void;
  changedArea: Area | null;
}

export function useSides(tryOn: FinishedTryOn): Sides {
  const { t } = useTranslation();
  const history = useResultsOf(tryOn.bodyPhotoId);
  const others = history.items.filter(isFinished).filter(({ id }) => id !== tryOn.id);
  const [ids, setIds] = useState<Pair<string | null>>([null, tryOn.id]);

  const lookOf = (id: string | null): Look => (id === null ? null : (others.find((other) => other.id === id) ?? tryOn));
  const first = lookOf(ids[0]);
  const second = lookOf(ids[1]);
  const labels = labelsOf([first, second], t);
  const subject = second ?? first ?? tryOn;
  const twin = [tryOn, ...others].find((other) => areTwins(subject, other));

  return {
    choices: [null, tryOn, ...others],
    loadMore: () => {
      if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
    },
    looks: [first, second],
    pictures: [
      { path: first?.resultUrl ?? tryOn.beforeUrl, label: labels[0] },
      { path: second?.resultUrl ?? tryOn.beforeUrl, label: labels[1] },
    ],
    choose: (side, look) => setIds(withChoice(ids, side, look?.id ?? null)),
    subject,
    compareQualities: twin && (() => setIds(twin.quality === 'hd' ? [subject.id, twin.id] : [twin.id, subject.id])),
    changedArea: useMemo(() => changedAreaOf([first, second]), [first, second]),
  };
}

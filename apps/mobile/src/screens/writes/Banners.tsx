import { useLayoutEffect, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import type { PendingWrite } from '../../domain/pendingWrites';
import { toastClosed } from '../../state/toast';
import { selectCards, selectPending } from '../../state/writeSelectors';
import { ProblemBanner, type ProblemBannerProps } from '../feedback/ProblemBanner';
import { PendingCard } from './PendingCard';
import { QuestionSheet } from './QuestionSheet';

type Props = Readonly<{
  /** Which records belong on this screen. */
  shows: (pending: PendingWrite) => boolean;
  /** Why the screen could not be read. */
  load?: ProblemBannerProps;
}>;

/** A card for each record, the latest first, and at most one banner: a card's or the load's. */
export function Banners({ shows, load }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const cards = useAppSelector((state) => selectCards(state).filter(shows).reverse(), shallowEqual);
  const asker = useAppSelector(({ writes }) =>
    writes.pending.find((each) => writes.attempts[each.id]?.question && shows(each))
  );
  const isToastAboutHere = useAppSelector((state) => {
    const about =
      state.toast?.code === 'needsAttention' && selectPending(state, state.toast.pendingId);
    return !!about && shows(about);
  });
  useLayoutEffect(() => {
    if (isToastAboutHere) dispatch(toastClosed());
  }, [dispatch, isToastAboutHere]);

  const loadCode = load?.problem?.code;
  const banner = cards.find(
    ({ problem }) => problem && problem.code === (loadCode ?? problem.code)
  );
  const isVpnNamed = (banner?.problem?.code ?? loadCode) === 'offline';
  return (
    <>
      {!banner && load && <ProblemBanner {...load} scrollsIntoView={false} />}
      {cards.map((card) => (
        <PendingCard
          key={card.id}
          pending={card}
          isBanner={card === banner}
          isVpnNamed={isVpnNamed}
        />
      ))}
      <QuestionSheet asker={asker} />
    </>
  );
}

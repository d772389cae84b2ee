import type { ReactElement } from 'react';

import { useAppSelector } from '../../application/hooks';
import { useShieldOnChange } from '../../components/TapShield';
import { statusOf, type PendingWrite } from '../../domain/pendingWrites';
import type { Problem } from '../../domain/problems';
import type { Write } from '../../domain/writes';
import { selectShownPending } from '../../state/writeSelectors';
import { ProblemBanner, type ProblemBannerProps } from '../feedback/ProblemBanner';
import { PendingCard } from './PendingCard';

type Props = Readonly<{
  /** Which pending writes belong on this screen. */
  shows: (write: Write) => boolean;
  /** Why the form's last submit sent nothing, or was refused. */
  form?: ProblemBannerProps & Readonly<{ standsFor?: (write: Write) => boolean }>;
  /** Why the screen could not be read. */
  load?: ProblemBannerProps;
  /** In an editor that was changed since its write failed, what the card's Retry does instead. */
  onRetryEdited?: () => void;
}>;

/** A card for each pending write, and at most one banner: the form's, a card's, or the load's. */
export function Banners({ shows, form, load, onRetryEdited }: Props): ReactElement {
  const cards = useAppSelector(selectShownPending).filter(({ write }) => shows(write));
  useShieldOnChange(cards.map((card) => card.id + statusOf(card)).join());

  const formCard = form?.problem ? cards.find(({ write }) => form.standsFor?.(write)) : undefined;
  function problemOn(card: PendingWrite): Problem | null {
    if (form?.problem) return card === formCard ? form.problem : null;
    return card.problem ?? ((statusOf(card) === 'notConfirmed' && load?.problem) || null);
  }
  const bannerCard = cards.find(problemOn);
  const banner = form?.problem ? form : load && { ...load, scrollsIntoView: false };

  return (
    <>
      {!bannerCard && banner && <ProblemBanner {...banner} />}
      {cards.map((card) => (
        <PendingCard
          key={card.id}
          pending={card}
          bannerProblem={card === bannerCard ? problemOn(card) : null}
          onRetry={onRetryEdited}
        />
      ))}
    </>
  );
}

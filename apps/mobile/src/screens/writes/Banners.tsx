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
  shows: (write: Write, pending: PendingWrite) => boolean;
  /** Why the form's last submit sent nothing, or was refused. */
  form?: ProblemBannerProps &
    Readonly<{
      /** Whether the form is another try at this write. */
      standsFor: (write: Write) => boolean;
      /** It was edited since, so that write's Retry must send the form instead. */
      isEdited?: boolean;
    }>;
  /** Why the screen could not be read. */
  load?: ProblemBannerProps;
}>;

/** A card for each pending write, and at most one banner: the form's, a card's, or the load's. */
export function Banners({ shows, form, load }: Props): ReactElement {
  const cards = useAppSelector(selectShownPending).filter((pending) =>
    shows(pending.write, pending)
  );
  useShieldOnChange(cards.map((card) => card.id + statusOf(card)).join());

  const formCard = cards.find(({ write }) => form?.standsFor(write));
  function problemOn(card: PendingWrite): Problem | null {
    // An unsent text has no place on a card, so it keeps a banner of its own.
    if (form?.problem) return card === formCard && !form.unsent ? form.problem : null;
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
          onRetry={card === formCard && form?.isEdited ? form.onRetry : undefined}
        />
      ))}
    </>
  );
}

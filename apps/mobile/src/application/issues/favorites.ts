import { LIMITS } from '../../domain/limits';
import { ProblemError } from '../../domain/problems';
import type { Favorite, IssueRef } from '../../domain/records';
import { favoriteAdded, favoriteMoved, favoriteRemoved } from '../../state/favorites';
import { selectIsFavorite } from '../../state/issueSelectors';
import { toastShown } from '../../state/toast';
import { fetchAndSync } from './issues';
import { applyAndSave } from '../session/settings';
import { withJira, type Outcome, type UseCase } from '../useCase';

export type Starrable = IssueRef & Pick<Favorite, 'issueType'>;

export function addFavorite({ id, key, summary, issueType }: Starrable): UseCase<boolean> {
  return (dispatch, getState, { now }) => {
    if (selectIsFavorite(getState(), id)) return false;
    if (getState().favorites.length >= LIMITS.favorites) {
      dispatch(toastShown([{ code: 'favoritesFull' }]));
      return false;
    }
    const favorite = { id, key, summary, issueType, addedAt: new Date(now()).toISOString() };
    dispatch(toastShown([{ code: 'favoriteAdded', issueKey: key }]));
    void dispatch(applyAndSave(favoriteAdded(favorite), 'favoritesNotSaved'));
    return true;
  };
}

/** Resolves to whether it was added. */
export function addFavoriteByKey(issueKey: string): UseCase<Promise<Outcome<boolean>>> {
  return withJira(async (context) => {
    const issue = await fetchAndSync(context, issueKey);
    if (selectIsFavorite(context.getState(), issue.id)) {
      throw new ProblemError({ code: 'favoriteExists' });
    }
    return context.dispatch(addFavorite(issue));
  });
}

export function removeFavorite({ id, key }: IssueRef): UseCase {
  return (dispatch) => {
    dispatch(toastShown([{ code: 'favoriteRemoved', issueKey: key }]));
    void dispatch(applyAndSave(favoriteRemoved(id), 'favoritesNotSaved'));
  };
}

export function moveFavorite(id: string, to: number): UseCase<Promise<void>> {
  return applyAndSave(favoriteMoved({ id, to }), 'favoritesNotSaved');
}

import { LIMITS } from '../../domain/limits';
import { ProblemError } from '../../domain/problems';
import type { Favorite } from '../../domain/types';
import { isRowUnreadable } from '../../domain/storedData';
import { titleOf } from '../../domain/titles';
import { favoriteAdded, favoriteMoved, favoriteRemoved } from '../../state/favorites';
import { selectIsFavorite } from '../../state/issueSelectors';
import type { RootState } from '../../state/root';
import { toastShown } from '../../state/toast';
import { applyAndSave } from '../session/settings';
import { shared, withJira, type Outcome, type UseCase } from '../useCase';
import { fetchIssueDetails, loadIssueTitle } from './loadIssue';

export type Starrable = Pick<Favorite, 'id' | 'issueType'>;

export function selectAreFavoritesUnreadable({ session }: RootState): boolean {
  return isRowUnreadable(session.unreadableRows, 'favorites');
}

/** Puts a favorite at its position. Gives whether it was added. */
export function insertFavorite(favorite: Favorite): UseCase<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    if (selectIsFavorite(state, favorite.id)) return false;
    // A list that could not be read may be whole, and must not be replaced by a list of one.
    const isUnreadable = selectAreFavoritesUnreadable(state);
    if (isUnreadable || state.favorites.length >= LIMITS.favorites) {
      dispatch(toastShown({ code: isUnreadable ? 'favoritesUnreadable' : 'favoritesFull' }));
      return false;
    }
    dispatch(
      toastShown({ code: 'favoriteAdded', issueKey: titleOf(state.titles, favorite.id).key })
    );
    void dispatch(applyAndSave(favoriteAdded(favorite), 'favoritesNotSaved'));
    return true;
  };
}

export function addFavorite({ id, issueType }: Starrable): UseCase<boolean> {
  return (dispatch, getState, { now }) => {
    const position = getState().favorites.length;
    return dispatch(
      insertFavorite({ id, issueType, position, addedAt: new Date(now()).toISOString() })
    );
  };
}

/** A search result does not say how many worklogs it has, so it is read to see if it is busy. */
export function starIssue(issue: Starrable): UseCase {
  return (dispatch) => {
    if (dispatch(addFavorite(issue))) void dispatch(loadIssueTitle(issue.id));
  };
}

/** Resolves to whether it was added. */
export function addFavoriteByKey(issueKey: string): UseCase<Promise<Outcome<boolean>>> {
  return withJira((context) =>
    shared(context.running, `favorite ${issueKey}`, async () => {
      const issue = await fetchIssueDetails(context, issueKey);
      if (selectIsFavorite(context.getState(), issue.id)) {
        throw new ProblemError({ code: 'favoriteExists' });
      }
      return context.dispatch(addFavorite(issue));
    })
  );
}

export function removeFavorite(id: string): UseCase {
  return (dispatch, getState) => {
    const { favorites, titles } = getState();
    const undo = favorites.find((favorite) => favorite.id === id);
    if (!undo) return;
    dispatch(toastShown({ code: 'favoriteRemoved', issueKey: titleOf(titles, id).key, undo }));
    void dispatch(applyAndSave(favoriteRemoved(id), 'favoritesNotSaved'));
  };
}

export function moveFavorite(id: string, to: number): UseCase<Promise<void>> {
  return applyAndSave(favoriteMoved({ id, to }), 'favoritesNotSaved');
}

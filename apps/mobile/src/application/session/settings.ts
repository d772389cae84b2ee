import type { UnknownAction } from '@reduxjs/toolkit';

import type { Language } from '../../i18n/languages';
import { syncedIssuesCleared } from '../../state/issues';
import { languageChosen } from '../../state/preferences';
import { toastShown } from '../../state/toast';
import { persist, type UseCase } from '../useCase';

/** The change applies at once; if storage then refuses it, the user is told. */
export function applyAndSave(
  change: UnknownAction,
  ifUnsaved: 'languageNotSaved' | 'favoritesNotSaved'
): UseCase<Promise<void>> {
  return async (dispatch) => {
    dispatch(change);
    if (!(await dispatch(persist()))) dispatch(toastShown([{ code: ifUnsaved }]));
  };
}

/** Null follows the device. */
export function chooseLanguage(language: Language | null): UseCase<Promise<void>> {
  return applyAndSave(languageChosen(language), 'languageNotSaved');
}

export function clearCache(): UseCase {
  return (dispatch) => {
    dispatch(syncedIssuesCleared());
    dispatch(toastShown([{ code: 'cacheCleared' }]));
  };
}

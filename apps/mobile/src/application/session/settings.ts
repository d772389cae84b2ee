import type { UnknownAction } from '@reduxjs/toolkit';

import { monthOf } from '../../domain/days';
import type { MonthKey } from '../../domain/types';
import { isRowUnreadable } from '../../domain/storedData';
import type { Language } from '../../i18n/languages';
import { syncedIssuesCleared } from '../../state/issues';
import { languageChosen, monthViewed } from '../../state/preferences';
import type { RootState } from '../../state/root';
import { unreadableRowsRemoved } from '../../state/session';
import { toastShown } from '../../state/toast';
import { persist, type UseCase } from '../useCase';

const ROWS = { languageNotSaved: 'preferences', favoritesNotSaved: 'favorites' };
const MONTH_REMEMBERED_MS = 24 * 3_600_000;

/** The change applies at once; if storage then refuses it, the user is told. */
export function applyAndSave(
  change: UnknownAction,
  ifUnsaved: keyof typeof ROWS
): UseCase<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(change);
    const isUnreadable = isRowUnreadable(getState().session.unreadableRows, ROWS[ifUnsaved]);
    if (isUnreadable || !(await dispatch(persist()))) dispatch(toastShown({ code: ifUnsaved }));
  };
}

/** Null follows the device. */
export function chooseLanguage(language: Language | null): UseCase<Promise<void>> {
  return applyAndSave(languageChosen(language), 'languageNotSaved');
}

export function clearCache(): UseCase {
  return (dispatch) => {
    dispatch(syncedIssuesCleared());
    dispatch(toastShown({ code: 'cacheCleared' }));
  };
}

export function viewMonth(month: MonthKey): UseCase {
  return (dispatch, _, { now }) => void dispatch(monthViewed({ month, at: now() }));
}

/** The month that was chosen in the last day, otherwise this one. */
export function selectReportMonth({ preferences, clock }: RootState): MonthKey {
  const isRecent = clock.minute - preferences.monthViewedAt < MONTH_REMEMBERED_MS;
  return (isRecent && preferences.lastMonthViewed) || monthOf(clock.today);
}

/** The user gives up the rows that could not be read, so that new ones can be stored. */
export function discardUnreadableRows(): UseCase<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    const names = getState().session.unreadableRows.map(({ name }) => name);
    if (!(await persistence.remove((name) => names.includes(name)))) return;
    dispatch(unreadableRowsRemoved());
    await dispatch(persist());
  };
}

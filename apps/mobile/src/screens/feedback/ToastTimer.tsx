import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useAppSelector, useAppStore } from '../../application/hooks';
import { useI18n } from '../../i18n/I18nProvider';
import { announce, isScreenReaderOn } from '../../i18n/screenReader';
import { toastClosed } from '../../state/toast';
import { describeNotice } from './describeNotice';

const SHOWN_MS = { plain: 5000, withButton: 10_000, byScreenReader: 60_000 };

/** Reads the toast out and closes it. It is apart from the toast, which moves between screens. */
export function ToastTimer(): null {
  const i18n = useI18n();
  const { dispatch, getState } = useAppStore();
  const notice = useAppSelector((state) => state.toast);

  const readOut = useEffectEvent(() => {
    const text = describeNotice(i18n, getState());
    // Only a browser reads out the alert role.
    if (text && Platform.OS !== 'web') announce(text);
  });
  useEffect(() => {
    if (!notice) return undefined;
    readOut();
    const hasButton = 'undo' in notice || 'offer' in notice;
    const close = (): unknown => getState().toast === notice && dispatch(toastClosed());
    let timer = setTimeout(
      async () => {
        if (hasButton && (await isScreenReaderOn()))
          timer = setTimeout(close, SHOWN_MS.byScreenReader);
        else close();
      },
      SHOWN_MS[hasButton ? 'withButton' : 'plain']
    );
    return () => clearTimeout(timer);
  }, [dispatch, getState, notice]);
  return null;
}

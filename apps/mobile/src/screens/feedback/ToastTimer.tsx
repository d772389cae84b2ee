import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useAppSelector, useAppStore } from '../../application/hooks';
import { shieldTaps } from '../../components/TapShield';
import { useI18n } from '../../i18n/I18nProvider';
import { announce, isScreenReaderOn } from '../../i18n/screenReader';
import { toastClosed, type Notice } from '../../state/toast';
import { describeNotice } from './describeNotice';

const SHOWN_MS = { plain: 5000, undo: 10_000, undoByScreenReader: 60_000 };

/** Reads the toast out and closes it. It is apart from the toast, which moves between screens. */
export function ToastTimer(): null {
  const i18n = useI18n();
  const { dispatch, getState } = useAppStore();
  const notice = useAppSelector((state) => state.toast);

  const readOut = useEffectEvent((shown: Notice) => {
    // Only a browser reads out the alert role.
    if (Platform.OS !== 'web') announce(describeNotice(i18n, shown, getState().clock.today));
  });
  useEffect(() => {
    if (!notice) return undefined;
    readOut(notice);
    // Its Undo can come up right under the star that was tapped.
    if (notice.code === 'favoriteRemoved') shieldTaps();
    const close = (): unknown => getState().toast === notice && dispatch(toastClosed());
    let timer = setTimeout(
      async () => {
        if ('undo' in notice && (await isScreenReaderOn()))
          timer = setTimeout(close, SHOWN_MS.undoByScreenReader);
        else close();
      },
      SHOWN_MS['undo' in notice ? 'undo' : 'plain']
    );
    return () => clearTimeout(timer);
  }, [dispatch, getState, notice]);
  return null;
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector, useAppStore } from '../../application/hooks';
import { insertFavorite } from '../../application/issues/favorites';
import { undoLog } from '../../application/logForm/logDraft';
import { ActionButton } from '../../components/ActionButton';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { Panel } from '../../components/Panel';
import { useI18n } from '../../i18n/I18nProvider';
import { HEIGHT, MAX_SCALE, RADIUS, SPACE } from '../../theme/metrics';
import { useEditOnHome } from '../hooks/useEditOnHome';
import { describeNotice } from './describeNotice';

/** It takes room of its own at the foot of the page, so that it covers no control. */
export function Toast(): ReactElement | null {
  const i18n = useI18n();
  const { dispatch, getState } = useAppStore();
  const notice = useAppSelector((state) => state.toast);
  const text = useAppSelector((state) => describeNotice(i18n, state));
  const editOnHome = useEditOnHome();
  if (!notice || !text) return null;
  const offer = 'offer' in notice && notice.offer;

  function undo(): void {
    const shown = getState().toast;
    if (shown?.code === 'logged') void dispatch(undoLog(shown.undo));
    if (shown?.code === 'favoriteRemoved') dispatch(insertFavorite(shown.undo));
  }

  return (
    <Panel role="alert" ground="ink" style={[layout.wrappingRow, styles.toast]}>
      <Label
        testID="toast"
        type="row"
        tone="canvas"
        maxFontSizeMultiplier={MAX_SCALE.tight}
        style={[layout.wideEnough, styles.text]}
      >
        {text}
      </Label>
      {'undo' in notice && (
        <ActionButton
          testID="toast-undo"
          look="onInk"
          label={i18n.t('action.undo')}
          onPress={undo}
        />
      )}
      {offer && (
        <ActionButton
          testID="toast-edit"
          look="onInk"
          label={i18n.t('notice.logAgain')}
          onPress={() => editOnHome(offer)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: HEIGHT.field,
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: 0,
    padding: 0,
    marginHorizontal: SPACE.gutter,
    marginVertical: SPACE.tight,
    borderRadius: RADIUS.field,
  },
  text: {
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.tight,
    paddingVertical: SPACE.tight,
  },
});

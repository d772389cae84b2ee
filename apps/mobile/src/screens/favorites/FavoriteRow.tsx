import { memo, useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Sortable from 'react-native-sortables';

import { moveFavorite, removeFavorite } from '../../application/issues/favorites';
import { useAppDispatch } from '../../application/hooks';
import { AppIcon } from '../../components/AppIcon';
import { Panel } from '../../components/Panel';
import { Touchable } from '../../components/Touchable';
import type { Favorite } from '../../domain/types';
import { useI18n } from '../../i18n/I18nProvider';
import { HEIGHT, RADIUS, SPACE } from '../../theme/metrics';
import { IssueHeading } from '../layout/IssueHeading';
import { useIssueKey } from '../hooks/useIssueKey';
import { useLogOn } from '../hooks/useLogOn';
import { useStack } from '../routes';

type Props = Readonly<{ favorite: Favorite }>;

const SWIPE_TO_DELETE = 96;

function renderBackdrop(): ReactElement {
  return (
    <Panel ground="critical" style={styles.backdrop}>
      <AppIcon name="trash-can-outline" tone="onCritical" />
    </Panel>
  );
}

/** Apart from the row, so that a change of language leaves the row's gestures alone. */
function FavoriteButton({
  favorite,
  swipedRef,
}: Props & Readonly<{ swipedRef: RefObject<boolean> }>): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const stack = useStack();
  const logOn = useLogOn();

  const issueKey = useIssueKey(favorite.id);

  const showDetails = (): void => stack.navigate('issue', { issueId: favorite.id });
  const move = (by: number): void =>
    void dispatch(moveFavorite(favorite.id, favorite.position + by));
  const actions = [
    { name: 'details', label: t('issue.title'), run: showDetails },
    { name: 'moveUp', label: t('favorites.moveUp'), run: () => move(-1) },
    { name: 'moveDown', label: t('favorites.moveDown'), run: () => move(1) },
    { name: 'delete', label: t('action.delete'), run: () => dispatch(removeFavorite(favorite.id)) },
  ];

  return (
    <Touchable
      testID={`favorite-${issueKey}`}
      onPress={() => !swipedRef.current && logOn(issueKey)}
      onLongPress={() => !swipedRef.current && showDetails()}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.run()
      }
      style={styles.issue}
    >
      <IssueHeading idOrKey={favorite.id} />
    </Touchable>
  );
}

export const FavoriteRow = memo(function FavoriteRow({ favorite }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const issueKey = useIssueKey(favorite.id);
  // A swipe with a mouse ends in a click on the row.
  const swipedRef = useRef(false);
  const endSwipe = (): void => void (swipedRef.current = false);

  return (
    <Swipeable
      renderRightActions={renderBackdrop}
      rightThreshold={SWIPE_TO_DELETE}
      onSwipeableOpenStartDrag={() => (swipedRef.current = true)}
      onSwipeableClose={endSwipe}
      onSwipeableOpen={() => dispatch(removeFavorite(favorite.id))}
      containerStyle={styles.clip}
    >
      <Panel style={styles.row} onTouchStart={endSwipe} onPointerDown={endSwipe}>
        <FavoriteButton favorite={favorite} swipedRef={swipedRef} />
        <Sortable.Handle>
          <View testID={`drag-${issueKey}`} style={styles.handle}>
            <AppIcon name="drag-horizontal-variant" />
          </View>
        </Sortable.Handle>
      </Panel>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  clip: { borderRadius: RADIUS.panel },
  row: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  issue: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: SPACE.gutter,
    paddingVertical: SPACE.gap,
  },
  handle: { width: HEIGHT.row, height: HEIGHT.row, alignItems: 'center', justifyContent: 'center' },
  backdrop: { flex: 1, alignItems: 'flex-end', justifyContent: 'center' },
});

import { useScrollToTop } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import Animated, { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { moveFavorite, selectAreFavoritesUnreadable } from '../../application/issues/favorites';
import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { EmptyState } from '../../components/EmptyState';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import type { Favorite } from '../../domain/types';
import { useI18n } from '../../i18n/I18nProvider';
import { HEIGHT, SPACE } from '../../theme/metrics';
import { UnreadableDataNotice } from '../feedback/UnreadableDataNotice';
import { FavoriteRow } from './FavoriteRow';
import { useGrowingCount } from './useGrowingCount';

type RowsProps = Readonly<{
  favorites: readonly Favorite[];
  count: number;
  scroller: AnimatedRef<Animated.ScrollView>;
}>;

function renderRow({ item }: Readonly<{ item: Favorite }>): ReactElement {
  return <FavoriteRow favorite={item} />;
}

const SortableRows = memo(function SortableRows({
  favorites,
  count,
  scroller,
}: RowsProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Sortable.Grid
      customHandle
      data={favorites.slice(0, count)}
      renderItem={renderRow}
      rowGap={SPACE.tight}
      dragActivationDelay={0}
      // A quick pull on the handle is still a drag.
      dragActivationFailOffset={HEIGHT.row}
      activeItemScale={1.02}
      overDrag="vertical"
      scrollableRef={scroller}
      onDragEnd={({ key: id, toIndex }) => void dispatch(moveFavorite(id, toIndex))}
    />
  );
});

/** The children stand above the list and scroll with it. */
export function FavoriteList({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const { t } = useI18n();
  const favorites = useAppSelector((state) => state.favorites);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  useScrollToTop(scroller);
  const isUnreadable = useAppSelector(selectAreFavoritesUnreadable);
  const [count, onScroll] = useGrowingCount(favorites.length);

  return (
    <Animated.ScrollView
      ref={scroller}
      onScroll={onScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.page}
    >
      {children}
      {favorites.length === 0 ? (
        isUnreadable ? (
          <UnreadableDataNotice />
        ) : (
          <EmptyState icon="star-outline" message={t('favorites.empty')} />
        )
      ) : (
        <>
          <Label type="note" tone="inkMuted">
            {t('favorites.hint')}
          </Label>
          <SortableRows favorites={favorites} count={count} scroller={scroller} />
        </>
      )}
    </Animated.ScrollView>
  );
}

import { useCallback, type ReactElement, type ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { moveFavorite } from '../../application/favorites';
import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { BlankState } from '../../components/BlankState';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import type { Favorite } from '../../domain/records';
import { useWording } from '../../i18n/WordingProvider';
import { HEIGHT, SPACE } from '../../theme/metrics';
import { FavoriteRow } from './FavoriteRow';

function idOf(favorite: Favorite): string {
  return favorite.id;
}

function renderRow({ item }: Readonly<{ item: Favorite }>): ReactElement {
  return <FavoriteRow favorite={item} />;
}

/** The children stand above the list and scroll with it. */
export function FavoriteList({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const favorites = useAppSelector((state) => state.favorites);
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const drop = useCallback(
    ({ key: id, toIndex }: { key: string; toIndex: number }) =>
      void dispatch(moveFavorite(id, toIndex)),
    [dispatch]
  );

  return (
    <Animated.ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layout.page}
    >
      {children}
      {favorites.length === 0 ? (
        <BlankState glyph="star-outline" message={t('favorites.empty')} />
      ) : (
        <>
          <Label type="note" tone="inkMuted">
            {t('favorites.hint')}
          </Label>
          <Sortable.Grid
            customHandle
            data={favorites as Favorite[]}
            keyExtractor={idOf}
            renderItem={renderRow}
            rowGap={SPACE.tight}
            dragActivationDelay={0}
            dragActivationFailOffset={HEIGHT.row}
            activeItemScale={1.02}
            overDrag="vertical"
            scrollableRef={scroller}
            onDragEnd={drop}
          />
        </>
      )}
    </Animated.ScrollView>
  );
}

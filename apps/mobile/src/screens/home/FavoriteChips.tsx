import { memo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { AppIcon } from '../../components/AppIcon';
import { Label, RawText } from '../../components/Label';
import { layout } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import type { Favorite } from '../../domain/records';
import { useI18n } from '../../i18n/I18nProvider';
import { draftEdited } from '../../state/draft';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

type Props = Readonly<{ onFilled: () => void }>;

const FavoriteChip = memo(function FavoriteChip({
  favorite,
  onFilled,
}: Props & Readonly<{ favorite: Favorite }>): ReactElement {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const isInForm = useAppSelector((state) => state.draft.issueKey === favorite.key);
  const colors = isInForm
    ? { borderColor: palette.brand, backgroundColor: palette.brandTint }
    : { borderColor: palette.outline };
  return (
    <Touchable
      testID={`chip-${favorite.key}`}
      style={[styles.chip, colors]}
      onPress={() => {
        dispatch(draftEdited({ issueKey: favorite.key }));
        onFilled();
      }}
    >
      <RawText type="caption" tone={isInForm ? 'brand' : 'ink'}>
        {favorite.key}
      </RawText>
      <RawText type="note" tone="inkMuted" numberOfLines={1} style={styles.summary}>
        {favorite.summary}
      </RawText>
    </Touchable>
  );
});

export function FavoriteChips({ onFilled }: Props): ReactElement {
  const { t } = useI18n();
  const favorites = useAppSelector((state) => state.favorites);
  if (favorites.length === 0) {
    return (
      <View style={layout.row}>
        <AppIcon name="star-outline" size={18} />
        <Label type="note" tone="inkMuted" style={layout.fill}>
          {t('favorites.empty')}
        </Label>
      </View>
    );
  }
  return (
    <FlatList
      horizontal
      data={favorites}
      renderItem={({ item }) => <FavoriteChip favorite={item} onFilled={onFilled} />}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACE.gutter },
  chips: { paddingHorizontal: SPACE.gutter, gap: SPACE.tight },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: 6,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
  },
  summary: { maxWidth: 132 },
});

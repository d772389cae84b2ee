import { memo, type ReactElement } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { selectAreFavoritesUnreadable } from '../../application/issues/favorites';
import { editDraft } from '../../application/logForm/editDraft';
import { AppIcon } from '../../components/AppIcon';
import { Label, RawText } from '../../components/Label';
import { layout } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { useI18n } from '../../i18n/I18nProvider';
import { selectChipTitles } from '../../state/issueSelectors';
import { RADIUS, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { useIssueKey } from '../hooks/useIssueKey';

const FavoriteChip = memo(function FavoriteChip({ id }: Readonly<{ id: string }>): ReactElement {
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const issueKey = useIssueKey(id);
  const title = useAppSelector((state) => selectChipTitles(state).get(id));
  const isInForm = useAppSelector((state) => state.draft.issueKey === issueKey);
  const colors = isInForm
    ? { borderColor: palette.brand, backgroundColor: palette.brandTint }
    : { borderColor: palette.outline };
  return (
    <Touchable
      testID={`chip-${issueKey}`}
      style={[styles.chip, colors]}
      onPress={() => {
        Keyboard.dismiss();
        dispatch(editDraft({ issueKey }));
      }}
    >
      <RawText type="caption" tone={isInForm ? 'brand' : 'ink'}>
        {issueKey}
      </RawText>
      <RawText type="note" tone="inkMuted" numberOfLines={1} style={styles.summary}>
        {title}
      </RawText>
    </Touchable>
  );
});

export function FavoriteChips(): ReactElement | null {
  const { t } = useI18n();
  const favorites = useAppSelector((state) => state.favorites);
  if (useAppSelector(selectAreFavoritesUnreadable)) return null;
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
      renderItem={({ item }) => <FavoriteChip id={item.id} />}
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
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
  },
  summary: { maxWidth: 136 },
});

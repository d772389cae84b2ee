import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../application/hooks';
import { chooseLanguage } from '../../application/session/settings';
import { ChoiceChip } from '../../components/ChoiceChip';
import { layout } from '../../components/layout';
import { useI18n } from '../../i18n/I18nProvider';
import { LANGUAGE_CODES, LANGUAGES } from '../../i18n/languages';
import { SPACE } from '../../theme/metrics';

/** One row, so that someone who cannot read the screen finds their language at once. */
export function LanguageChips(): ReactElement {
  const { t, language: shown } = useI18n();
  const dispatch = useAppDispatch();
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.language')}
      style={[layout.wrappingRow, styles.row]}
    >
      {LANGUAGE_CODES.map((language) => (
        <ChoiceChip
          key={language}
          testID={`language-${language}`}
          role="radio"
          aria-checked={language === shown}
          accessibilityLanguage={language}
          isChosen={language === shown}
          onPress={() => void dispatch(chooseLanguage(language))}
          text={LANGUAGES[language].ownName}
          language={language}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.hair },
});

import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { chooseLanguage } from '../../application/session/settings';
import { AppIcon } from '../../components/AppIcon';
import { Label } from '../../components/Label';
import { Panel } from '../../components/Panel';
import { PanelRow } from '../../components/PanelRow';
import { SectionTitle } from '../../components/SectionTitle';
import { asLanguage, LANGUAGE_CODES, LANGUAGES } from '../../i18n/languages';
import { useI18n } from '../../i18n/I18nProvider';

/** Each language is named in itself, under an icon that needs no reading. */
export function LanguageList(): ReactElement {
  const { t, deviceLanguage } = useI18n();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => asLanguage(state.preferences.language));

  return (
    <>
      <SectionTitle icon="translate" title={t('settings.language')} />
      <Panel holdsRows role="radiogroup" aria-label={t('settings.language')}>
        {[...LANGUAGE_CODES, null].map((language, index) => {
          const named = language ?? deviceLanguage;
          const isChosen = language === chosen;
          return (
            <PanelRow
              key={language}
              testID={`language-${language ?? 'device'}`}
              role="radio"
              aria-checked={isChosen}
              {...(language && {
                accessibilityLanguage: language,
                'aria-label': LANGUAGES[language].ownName,
              })}
              isFirst={index === 0}
              onPress={() => void dispatch(chooseLanguage(language))}
              trailing={
                <AppIcon
                  name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
                  tone={isChosen ? 'brand' : 'outline'}
                />
              }
            >
              {!language && <Label type="row">{t('settings.deviceLanguage')}</Label>}
              <Label
                language={named}
                type={language ? 'row' : 'note'}
                tone={language ? 'ink' : 'inkMuted'}
              >
                {LANGUAGES[named].ownName}
              </Label>
            </PanelRow>
          );
        })}
      </Panel>
    </>
  );
}

import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {RadioRow} from '../../components/RadioRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {LANGUAGE_NAMES} from '../../constants/languageNames';
import {SETTING_OPTIONS} from '../../constants/settings';
import {useServices, useSettings} from '../../context/ServicesContext';

export function LanguageScreen() {
  const {t} = useTranslation();
  const {updateSettings} = useServices().settings;
  const {language} = useSettings();
  return (
    <Screen>
      <ScreenHeader title={t('settings.language')} />
      <ScrollContent>
        <RowGroup role="radiogroup">
          {SETTING_OPTIONS.language.map(value => (
            <RadioRow
              key={value}
              title={LANGUAGE_NAMES[value] ?? t('settings.systemLanguage')}
              isSelected={value === language}
              onPress={() => updateSettings({language: value})}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" color="textMuted" className="px-1">
          {t('settings.translationNote')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

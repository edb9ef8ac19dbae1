import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../../components/BottomSheet';
import {LinkRow} from '../../../components/LinkRow';
import {RadioRow} from '../../../components/RadioRow';
import {RowGroup} from '../../../components/RowGroup';
import {SETTING_OPTIONS} from '../../../constants/settings';
import {useServices, useSettings} from '../../../context/ServicesContext';

const ICON_BY_THEME = {system: 'contrast', light: 'sun', dark: 'bedtime'};

export function ThemeRow() {
  const {t} = useTranslation();
  const {updateSettings} = useServices().settings;
  const {theme} = useSettings();
  const [isChoosing, setIsChoosing] = useState(false);

  function selectTheme(value) {
    setIsChoosing(false);
    updateSettings({theme: value});
  }

  return (
    <>
      <LinkRow
        icon="contrast"
        title={t('settings.theme')}
        value={t(`settings.themes.${theme}`)}
        onPress={() => setIsChoosing(true)}
      />
      <BottomSheet
        isVisible={isChoosing}
        title={t('settings.theme')}
        onClose={() => setIsChoosing(false)}
      >
        <RowGroup role="radiogroup">
          {SETTING_OPTIONS.theme.map(value => (
            <RadioRow
              key={value}
              icon={ICON_BY_THEME[value]}
              title={t(`settings.themes.${value}`)}
              isSelected={value === theme}
              onPress={() => selectTheme(value)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}

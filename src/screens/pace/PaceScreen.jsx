import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {PacePreview} from '../../components/PacePreview';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {SectionLabel} from '../../components/SectionLabel';
import {SliderRow} from '../../components/SliderRow';
import {useIsPro} from '../../context/ServicesContext';
import {useTranslator} from '../../context/TranslatorContext';
import {isSettingValueLocked} from '../../engine/freeLimits';
import {useSettingsDraft} from '../../hooks/useSettingsDraft';
import {AnchorGrid} from './components/AnchorGrid';
import {BehaviourControls} from './components/BehaviourControls';
import {PaceControls} from './components/PaceControls';
import {StylePicker} from './components/StylePicker';

export function PaceScreen() {
  const {t, formatPercent} = useTranslator();
  const {width, height} = useWindowDimensions();
  const isPro = useIsPro();
  const {settings, bindSetting, updateSettings} = useSettingsDraft();
  // A locked style is shown in the preview without being stored.
  const [lockedStyle, setLockedStyle] = useState(null);
  const previewedStyle = isPro ? null : lockedStyle;
  const isLandscape = width > height;

  function selectStyle(style) {
    const isLocked = isSettingValueLocked('style', style, isPro);
    setLockedStyle(isLocked ? style : null);
    if (!isLocked && style !== settings.style) updateSettings({style});
  }

  return (
    <Screen>
      <ScreenHeader title={t('pace.title')} />
      <View className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
        <View className={`pb-2 pt-1 ${isLandscape ? 'w-[280px] pl-2' : 'px-4'}`}>
          <PacePreview settings={{...settings, style: previewedStyle ?? settings.style}} />
        </View>
        <ScrollContent>
          <SectionLabel label={t('pace.section')} />
          <PaceControls settings={settings} bindSetting={bindSetting} />
          <SectionLabel label={t('pace.dotSection')} />
          <RowGroup>
            <SliderRow
              label={t('pace.size')}
              valueText={t('pace.sizeValue', {percent: formatPercent(settings.maxSizePct)})}
              {...bindSetting('maxSizePct')}
            />
            <AnchorGrid {...bindSetting('anchor')} />
          </RowGroup>
          <StylePicker
            value={settings.style}
            previewedStyle={previewedStyle}
            onSelect={selectStyle}
          />
          <SectionLabel label={t('pace.behaviourSection')} />
          <BehaviourControls />
        </ScrollContent>
      </View>
    </Screen>
  );
}

import {useEffect, useState} from 'react';
import {PacePreview} from '../../components/PacePreview';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionLabel} from '../../components/SectionLabel';
import {SliderRow} from '../../components/SliderRow';
import {useIsPro} from '../../context/ServicesContext';
import {useTranslator} from '../../context/TranslatorContext';
import {isSettingValueLocked} from '../../engine/freeLimits';
import {useSettingsDraft} from '../../hooks/useSettingsDraft';
import {AnchorGrid} from './components/AnchorGrid';
import {BehaviourControls} from './components/BehaviourControls';
import {PaceControls} from './components/PaceControls';
import {PreviewLayout} from './components/PreviewLayout';
import {StylePicker} from './components/StylePicker';

export function PaceScreen() {
  const {t, formatPercent} = useTranslator();
  const isPro = useIsPro();
  const {settings, bindSetting, updateSettings} = useSettingsDraft();
  // A locked style is shown in the preview, and is stored only once Pro is bought.
  const [lockedStyle, setLockedStyle] = useState(null);

  useEffect(() => {
    if (!isPro || lockedStyle === null) return;
    updateSettings({style: lockedStyle});
    setLockedStyle(null);
  }, [isPro, lockedStyle, updateSettings]);

  function selectStyle(style) {
    const isLocked = isSettingValueLocked('style', style, isPro);
    setLockedStyle(isLocked ? style : null);
    if (!isLocked && style !== settings.style) updateSettings({style});
  }

  return (
    <Screen>
      <ScreenHeader title={t('pace.title')} />
      <PreviewLayout
        preview={<PacePreview settings={{...settings, style: lockedStyle ?? settings.style}} />}
      >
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
        <StylePicker value={settings.style} previewedStyle={lockedStyle} onSelect={selectStyle} />
        <SectionLabel label={t('pace.behaviourSection')} />
        <BehaviourControls />
      </PreviewLayout>
    </Screen>
  );
}

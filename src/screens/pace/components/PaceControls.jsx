import {useNavigation} from '@react-navigation/native';
import {RowGroup} from '../../../components/RowGroup';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {SliderRow} from '../../../components/SliderRow';
import {SETTING_OPTIONS} from '../../../constants/settings';
import {useIsPro} from '../../../context/ServicesContext';
import {useTranslator} from '../../../context/TranslatorContext';
import {forecastPace} from '../../../engine/forecast';
import {isSettingValueLocked} from '../../../engine/freeLimits';
import {getPace} from '../../../engine/pace';

export function PaceControls({settings, bindSetting}) {
  const {t, formatMinutes} = useTranslator();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const {totalityMin} = forecastPace(getPace(settings), 1);
  const options = SETTING_OPTIONS.pace.map(value => ({
    value,
    label: t(`pace.names.${value}`),
    isLocked: isSettingValueLocked('pace', value, isPro),
  }));

  return (
    <>
      <SegmentedControl
        label={t('pace.section')}
        options={options}
        onLockedPress={() => navigation.navigate('Pro')}
        {...bindSetting('pace')}
      />
      {settings.pace === 'custom' && (
        <RowGroup>
          <SliderRow
            label={t('pace.grow')}
            valueText={formatMinutes(settings.customGrowMin)}
            hint={t('pace.growHint', {duration: formatMinutes(totalityMin)})}
            {...bindSetting('customGrowMin')}
          />
          <SliderRow
            label={t('pace.clear')}
            valueText={formatMinutes(settings.customClearMin)}
            {...bindSetting('customClearMin')}
          />
        </RowGroup>
      )}
    </>
  );
}

import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Dot} from '../../../components/graphics/Dot';
import {Icon} from '../../../components/Icon';
import {ProBanner} from '../../../components/ProBanner';
import {SETTING_OPTIONS} from '../../../constants/settings';
import {ILLUSTRATION_COLORS} from '../../../constants/theme';
import {useIsPro} from '../../../context/ServicesContext';
import {isSettingValueLocked} from '../../../engine/freeLimits';
import {useIsLargeText} from '../../../hooks/useIsLargeText';

const SWATCH_STYLE = {backgroundColor: ILLUSTRATION_COLORS.phoneScreen};

function StyleOption({dotStyle, isSelected, isPreviewed, onPress}) {
  const {t} = useTranslation();
  const isLocked = isSettingValueLocked('style', dotStyle, useIsPro());
  const isLargeText = useIsLargeText();
  const label = t(`pace.styles.${dotStyle}`);
  const unselectedBorderClass = isPreviewed ? 'border-outline' : 'border-transparent';
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? t('common.locked', {label}) : label}
      onPress={onPress}
      className={`items-center gap-2 border-2 p-1.5 pb-2.5 ${isLargeText ? 'basis-full' : 'flex-1'} ${isSelected ? 'border-primary' : unselectedBorderClass}`}
    >
      <View className="w-full items-center rounded-[13px] py-2.5" style={SWATCH_STYLE}>
        <Dot size={48} dotStyle={dotStyle} />
      </View>
      <View className="flex-row items-center gap-1">
        {isLocked && <Icon name="lock" color="textMuted" size={11} />}
        {isSelected && <Icon name="check" color="primary" size={11} />}
        <AppText variant="control" className="shrink text-center">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

export function StylePicker({value, previewedStyle, onSelect}) {
  const {t} = useTranslation();
  return (
    <>
      <View role="radiogroup" aria-label={t('pace.style')} className="flex-row flex-wrap gap-2">
        {SETTING_OPTIONS.style.map(dotStyle => (
          <StyleOption
            key={dotStyle}
            dotStyle={dotStyle}
            isSelected={dotStyle === value}
            isPreviewed={dotStyle === previewedStyle}
            onPress={() => onSelect(dotStyle)}
          />
        ))}
      </View>
      {previewedStyle !== null && (
        <ProBanner
          title={t('pace.stylePreviewTitle', {style: t(`pace.styles.${previewedStyle}`)})}
          body={t('pace.stylePreviewBody')}
        />
      )}
    </>
  );
}

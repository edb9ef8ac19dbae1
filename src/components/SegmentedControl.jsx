import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

function Segment({label, isLocked, isSelected, onPress}) {
  const {t} = useTranslation();
  const {cardShadow} = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? t('common.locked', {label}) : label}
      onPress={onPress}
      className="min-h-12 shrink grow p-1"
    >
      <View
        className={`grow flex-row items-center justify-center gap-1 rounded-[20px] px-1.5 ${isSelected ? 'bg-surfaceRaised' : 'bg-transparent'}`}
        style={isSelected && cardShadow}
      >
        {isLocked && <Icon name="lock" color="textMuted" size={11} />}
        <AppText
          variant="control"
          color={isSelected ? 'text' : 'textMuted'}
          className="shrink text-center"
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** `options` are `{value, label, isLocked}`. Segments wrap when their labels do not fit. */
export function SegmentedControl({label, options, value, onChange, onLockedPress}) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-3xl bg-surfaceMuted"
    >
      {options.map(option => (
        <Segment
          key={option.value}
          label={option.label}
          isLocked={option.isLocked}
          isSelected={option.value === value}
          onPress={() => (option.isLocked ? onLockedPress(option.value) : onChange(option.value))}
        />
      ))}
    </View>
  );
}

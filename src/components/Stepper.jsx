import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from './IconButton';

/** Minus and plus buttons on either side of `children`. `onStep` receives -1 or 1. */
export function Stepper({label, isAtMin, isAtMax, onStep, children}) {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="minus"
        label={t('common.decrease', {label})}
        disabled={isAtMin}
        onPress={() => onStep(-1)}
      />
      <View className="flex-1">{children}</View>
      <IconButton
        icon="plus"
        label={t('common.increase', {label})}
        disabled={isAtMax}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

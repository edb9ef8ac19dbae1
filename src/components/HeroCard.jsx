import {View} from 'react-native';
import {ThemeScope} from '../context/ThemeContext';
import {SkyGradient} from './graphics/SkyGradient';

/** A night-sky card whose children use the dark tokens. `isFilling` gives it its parent's height. */
export function HeroCard({isFilling = false, className = '', children}) {
  const heightClass = isFilling ? 'flex-1' : '';
  return (
    <ThemeScope scheme="dark" className={heightClass}>
      <View className={`overflow-hidden rounded-hero border border-border ${heightClass}`}>
        <SkyGradient />
        <View className={`${heightClass} ${className}`}>{children}</View>
      </View>
    </ThemeScope>
  );
}

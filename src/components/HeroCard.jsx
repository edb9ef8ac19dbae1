import {View} from 'react-native';
import {ThemeScope} from '../context/ThemeContext';
import {SkyGradient} from './graphics/SkyGradient';

/** A night-sky card. Its children use the dark tokens in both themes. */
export function HeroCard({className = '', children}) {
  return (
    <ThemeScope scheme="dark">
      <View className="overflow-hidden rounded-hero border border-border">
        <SkyGradient />
        <View className={className}>{children}</View>
      </View>
    </ThemeScope>
  );
}

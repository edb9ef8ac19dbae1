import {View} from 'react-native';
import {AppText} from './AppText';

export function SectionLabel({label, className = 'pt-2', children}) {
  return (
    <View className={`flex-row items-center gap-2 px-1 ${className}`}>
      <AppText role="heading" variant="control" color="textMuted" className="flex-1">
        {label}
      </AppText>
      {children}
    </View>
  );
}

import {View} from 'react-native';
import {AppText} from './AppText';

export function TabTitle({title, children}) {
  return (
    <View className="mt-2 min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-0.5">
      <AppText role="heading" variant="title" className="shrink">
        {title}
      </AppText>
      {children}
    </View>
  );
}

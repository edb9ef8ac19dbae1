import {View} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function EmptyState({icon, title, body, children}) {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <View className="mb-3 h-20 w-20 items-center justify-center rounded-full bg-primarySurface">
        <Icon name={icon} color="primary" size={30} />
      </View>
      <AppText role="heading" variant="header" className="text-center">
        {title}
      </AppText>
      <AppText color="textMuted" className="mb-3 max-w-80 text-center">
        {body}
      </AppText>
      {children}
    </View>
  );
}

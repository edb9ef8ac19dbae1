import {View} from 'react-native';
import {Icon} from './Icon';

export function IconTile({name}) {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-xl bg-primarySurface">
      <Icon name={name} color="primary" size={19} />
    </View>
  );
}

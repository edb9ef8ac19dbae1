import {View} from 'react-native';
import {TINT_CLASSES} from '../constants/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function Badge({label, icon, color = 'primary', className = '', ...props}) {
  return (
    <View
      className={`shrink flex-row items-center gap-1.5 rounded-xl px-2.5 py-1 ${TINT_CLASSES[color]} ${className}`}
    >
      {icon && <Icon name={icon} color={color} size={10} />}
      <AppText variant="badge" color={color} className="shrink" {...props}>
        {label}
      </AppText>
    </View>
  );
}

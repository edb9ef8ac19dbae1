import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TINT_CLASSES} from '../constants/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon} from './Icon';

/** A notice with an optional action. `isStacked` puts it below the text, as does a lack of room. */
export function Banner({
  icon = 'info',
  color = 'primary',
  title,
  body,
  action,
  isStacked = false,
  className = '',
  onDismiss,
}) {
  const {t} = useTranslation();
  return (
    <View
      aria-live="polite"
      className={`flex-row flex-wrap items-center gap-3 rounded-card px-4 py-3.5 ${TINT_CLASSES[color]} ${className}`}
    >
      <View className={`shrink grow flex-row gap-3 ${isStacked ? 'basis-full' : 'basis-44'}`}>
        <View className="pt-px">
          <Icon name={icon} color={color} />
        </View>
        <View className="flex-1 gap-0.5">
          {title && <AppText variant="control">{title}</AppText>}
          {body && (
            <AppText variant="caption" color="textMuted">
              {body}
            </AppText>
          )}
        </View>
      </View>
      {onDismiss && (
        <Button isCompact variant="text" label={t('common.close')} onPress={onDismiss} />
      )}
      {action && <Button isCompact className={isStacked ? 'shrink grow' : 'shrink'} {...action} />}
    </View>
  );
}

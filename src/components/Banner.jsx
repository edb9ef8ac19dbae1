import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TINT_CLASSES} from '../constants/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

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
      className={`flex-row gap-3 rounded-card px-4 py-3.5 ${TINT_CLASSES[color]} ${className}`}
    >
      <View className="pt-0.5">
        <Icon name={icon} color={color} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-3">
        <View className={`shrink grow gap-0.5 ${isStacked ? 'basis-full' : 'basis-36'}`}>
          {title && <AppText variant="control">{title}</AppText>}
          {body && (
            <AppText variant="caption" color="textMuted">
              {body}
            </AppText>
          )}
        </View>
        {action && <Button isCompact className="shrink" {...action} />}
      </View>
      {onDismiss && (
        <View className="-mr-4 -mt-3.5">
          <IconButton isPlain icon="close" label={t('common.close')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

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
      className={`flex-row gap-3 rounded-card px-4 py-3.5 ${TINT_CLASSES[color]} ${className}`}
    >
      <View className="pt-px">
        <Icon name={icon} color={color} />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-2.5">
        <View className={`shrink grow gap-0.5 self-start ${isStacked ? 'basis-full' : 'basis-40'}`}>
          {title && <AppText variant="control">{title}</AppText>}
          {body && (
            <AppText variant="caption" color="textMuted">
              {body}
            </AppText>
          )}
        </View>
        {action && <Button isCompact className="-my-1 shrink" {...action} />}
        {onDismiss && (
          <Button
            isCompact
            variant="text"
            className="-my-1"
            label={t('common.close')}
            onPress={onDismiss}
          />
        )}
      </View>
    </View>
  );
}

import {ActivityIndicator, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {pillClasses: 'bg-primary', color: 'onPrimary'},
  secondary: {pillClasses: 'border border-controlBorder bg-control', color: 'text'},
  tinted: {pillClasses: 'bg-primarySurface', color: 'primary'},
  text: {pillClasses: 'bg-transparent', color: 'primary'},
};

function getAppearance(variant, isDisabled) {
  if (!isDisabled) return VARIANTS[variant];
  const pillClasses = variant === 'text' ? 'bg-transparent' : 'bg-surfaceMuted/60';
  return {pillClasses, color: 'textMuted'};
}

/**
 * `detail` is muted text after the label. A busy button shows a spinner and ignores presses. A
 * compact button draws a 40 dp pill within its 48 dp touch target.
 */
export function Button({
  label,
  detail,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  disabled = false,
  className = '',
  ...props
}) {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const detailSeparator = isLargeText ? '\n' : ' · ';
  const isDisabled = disabled || isBusy;
  const {pillClasses, color} = getAppearance(variant, isDisabled);
  const sizeClasses = isCompact ? 'my-1 min-h-10 px-4' : 'min-h-[52px] px-5';
  return (
    <Touchable
      // Without a label, Android keeps describing the view as "busy" after `aria-busy` clears.
      aria-label={detail ? `${label} · ${detail}` : label}
      disabled={isDisabled}
      aria-busy={isBusy}
      className={className}
      {...props}
    >
      <View
        className={`flex-row items-center justify-center gap-2 rounded-[26px] py-2 ${sizeClasses} ${pillClasses}`}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
        {icon && !isLargeText && <Icon name={icon} color={color} size={14} />}
        <AppText
          variant={isCompact ? 'control' : 'label'}
          color={color}
          className="shrink text-center"
        >
          {label}
          {detail && <AppText color="textMuted">{detailSeparator + detail}</AppText>}
        </AppText>
      </View>
    </Touchable>
  );
}

import {ActivityIndicator} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {backgroundClass: 'bg-primary', color: 'onPrimary'},
  secondary: {backgroundClass: 'bg-surfaceMuted', color: 'text'},
  tinted: {backgroundClass: 'bg-primarySurface', color: 'primary'},
  text: {backgroundClass: 'bg-transparent', color: 'primary'},
};

function getAppearance(variant, isDisabled) {
  if (!isDisabled) return VARIANTS[variant];
  const {backgroundClass} = variant === 'text' ? VARIANTS.text : VARIANTS.secondary;
  return {backgroundClass, color: 'textMuted'};
}

/** `detail` is muted text after the label. A busy button shows a spinner and ignores presses. */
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
  const isDisabled = disabled || isBusy;
  const {backgroundClass, color} = getAppearance(variant, isDisabled);
  const sizeClasses = isCompact ? 'min-h-12 px-4' : 'min-h-[52px] px-5';
  return (
    <Touchable
      disabled={isDisabled}
      aria-busy={isBusy}
      className={`flex-row items-center justify-center gap-2 rounded-[26px] py-2 ${sizeClasses} ${backgroundClass} ${className}`}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && <Icon name={icon} color={color} size={14} />}
      <AppText
        variant={isCompact ? 'control' : 'label'}
        color={color}
        className="shrink text-center"
      >
        {label}
        {detail && <AppText color="textMuted"> · {detail}</AppText>}
      </AppText>
    </Touchable>
  );
}

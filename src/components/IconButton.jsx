import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function IconButton({icon, label, disabled = false, isPlain = false, onPress}) {
  const backgroundClasses = isPlain
    ? 'bg-transparent'
    : 'border border-controlBorder/60 bg-control';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center rounded-full ${backgroundClasses}`}
    >
      <Icon name={icon} color={disabled ? 'outline' : 'text'} />
    </Touchable>
  );
}

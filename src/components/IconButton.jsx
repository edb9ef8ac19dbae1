import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function IconButton({icon, label, disabled = false, isPlain = false, onPress}) {
  const backgroundClass = isPlain ? 'bg-transparent' : 'bg-surfaceMuted';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center rounded-full ${backgroundClass}`}
    >
      <Icon name={icon} color={disabled ? 'outline' : 'text'} />
    </Touchable>
  );
}

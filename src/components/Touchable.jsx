import {Pressable} from 'react-native';

/** The base of every control: a button, unless given another role, that shows when it is pressed. */
export function Touchable({className = '', ...props}) {
  return (
    <Pressable
      role="button"
      className={`scale-100 active:scale-[0.98] active:opacity-70 ${className}`}
      {...props}
    />
  );
}

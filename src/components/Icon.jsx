import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {ICONS} from '../constants/icons';
import {useTheme} from '../context/ThemeContext';

/** `name` is a key of `ICONS` and `color` a theme token. */
export function Icon({name, color = 'text', size = 16}) {
  const {colors} = useTheme();
  return <FontAwesomeIcon icon={ICONS[name]} color={colors[color]} size={size} />;
}

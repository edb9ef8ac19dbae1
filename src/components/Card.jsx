import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {Touchable} from './Touchable';

/** A card with `onPress` is a button. */
export function Card({className = '', ...props}) {
  const {cardShadow} = useTheme();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container className={`rounded-card bg-surface ${className}`} style={cardShadow} {...props} />
  );
}

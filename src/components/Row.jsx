import {View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {AppText} from './AppText';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';

/**
 * `leading` precedes the text and `children` follow it. Large text takes the width of the
 * decorative `icon`. A row with `onPress` is a control.
 */
export function Row({icon, leading, title, titleLineCount, subtitle, children, ...props}) {
  const isLargeText = useIsLargeText();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container className="min-h-[60px] flex-row items-center gap-3 px-4 py-2.5" {...props}>
      {icon && !isLargeText && <IconTile name={icon} />}
      {leading}
      <View className="flex-1">
        <AppText variant="label" numberOfLines={titleLineCount} className="self-start">
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </Container>
  );
}

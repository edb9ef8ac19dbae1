import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {useIsLargeText} from '../../../hooks/useIsLargeText';

export function TopicCard({icon, title, body, children}) {
  const isLargeText = useIsLargeText();
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <IconTile name={icon} />}
        <AppText role="heading" variant="label" className="flex-1">
          {title}
        </AppText>
      </View>
      <AppText color="textMuted">{body}</AppText>
      {children}
    </Card>
  );
}

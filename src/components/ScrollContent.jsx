import {ScrollView, View} from 'react-native';
import {useScrollPadding} from '../hooks/useScrollPadding';

/** A screen's scrolling column. It fills the screen, so a child with `grow` pushes the rest down. */
export function ScrollContent({children}) {
  const scrollPadding = useScrollPadding();
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow"
      showsVerticalScrollIndicator={false}
    >
      <View className="grow gap-3 pt-1" style={scrollPadding}>
        {children}
      </View>
    </ScrollView>
  );
}

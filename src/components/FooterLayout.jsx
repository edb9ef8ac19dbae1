import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useScrollPadding} from '../hooks/useScrollPadding';
import {ScrollContent} from './ScrollContent';

const MIN_HEIGHT_FOR_PINNED_FOOTER = 480;

/** Scrolling content above pinned actions. In a short window the actions scroll with the content. */
export function FooterLayout({footer, children}) {
  const {height, fontScale} = useWindowDimensions();
  const scrollPadding = useScrollPadding();
  if (height / fontScale < MIN_HEIGHT_FOR_PINNED_FOOTER) {
    return (
      <ScrollContent>
        {children}
        <View className="gap-2">{footer}</View>
      </ScrollContent>
    );
  }
  return (
    <>
      <ScrollView className="flex-1" contentContainerClassName="grow gap-3 px-4 pb-3 pt-1">
        {children}
      </ScrollView>
      <View className="gap-2 pt-2" style={scrollPadding}>
        {footer}
      </View>
    </>
  );
}

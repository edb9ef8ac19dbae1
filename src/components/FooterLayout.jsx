import {useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useScrollPadding} from '../hooks/useScrollPadding';
import {ScrollContent} from './ScrollContent';

const MIN_HEIGHT_FOR_PINNED_FOOTER = 480;

/** A divider marks the edge of the content when some of it is out of view. */
function PinnedFooterLayout({footer, children}) {
  const scrollPadding = useScrollPadding();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewportHeight + 1;
  return (
    <>
      <ScrollView
        className="flex-1"
        contentContainerClassName="grow gap-3 px-4 pb-2 pt-1"
        onLayout={({nativeEvent}) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(width, height) => setContentHeight(height)}
      >
        {children}
      </ScrollView>
      <View
        className={`gap-2 border-t pt-3 ${isOverflowing ? 'border-border' : 'border-transparent'}`}
        style={scrollPadding}
      >
        {footer}
      </View>
    </>
  );
}

/** Scrolling content above pinned actions. In a short window the actions scroll with the content. */
export function FooterLayout({footer, children}) {
  const {height, fontScale} = useWindowDimensions();
  if (height / fontScale >= MIN_HEIGHT_FOR_PINNED_FOOTER) {
    return <PinnedFooterLayout footer={footer}>{children}</PinnedFooterLayout>;
  }
  return (
    <ScrollContent>
      {children}
      <View className="gap-2">{footer}</View>
    </ScrollContent>
  );
}

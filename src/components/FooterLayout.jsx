import {useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {useIsShortLandscape} from '../hooks/useIsShortLandscape';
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

function ColumnLayout({footer, children}) {
  return (
    <View className="flex-1 flex-row">
      <ScrollContent>{children}</ScrollContent>
      <View className="w-[264px]">
        <ScrollContent>
          <View className="grow justify-center gap-2">{footer}</View>
        </ScrollContent>
      </View>
    </View>
  );
}

/**
 * Keeps the `footer` actions in view below or beside the scrolling `children`. With room for
 * neither, they scroll with them.
 */
export function FooterLayout({footer, children}) {
  const {height, fontScale} = useWindowDimensions();
  const isShortLandscape = useIsShortLandscape();
  const isLargeText = useIsLargeText();
  if (isShortLandscape && !isLargeText)
    return <ColumnLayout footer={footer}>{children}</ColumnLayout>;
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

import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {ScrollContent} from '../../../components/ScrollContent';

const MIN_WIDTH_FOR_COLUMNS = 600;
const MIN_HEIGHT_FOR_PINNED_PREVIEW = 480;

/**
 * Keeps `preview` in view beside or above the scrolling `children`. In a window with room for
 * neither, as in split screen, it scrolls with them.
 */
export function PreviewLayout({preview, children}) {
  const {width, height} = useSafeAreaFrame();
  const hasColumns = width > height && width >= MIN_WIDTH_FOR_COLUMNS;
  const isPinned = hasColumns || height >= MIN_HEIGHT_FOR_PINNED_PREVIEW;
  return (
    <View className={`flex-1 ${hasColumns ? 'flex-row' : 'flex-col'}`}>
      {isPinned && (
        <View className={`pb-2 pt-1 ${hasColumns ? 'w-[288px] pl-4' : 'px-4'}`}>{preview}</View>
      )}
      <ScrollContent>
        {!isPinned && preview}
        {children}
      </ScrollContent>
    </View>
  );
}

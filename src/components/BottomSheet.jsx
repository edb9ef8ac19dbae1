import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ANIMATION_DURATION_MS, GUTTER} from '../constants/theme';
import {ThemeScope, useTheme} from '../context/ThemeContext';
import {useEasedValue} from '../hooks/useEasedValue';
import {AppText} from './AppText';

const ENTRY_OFFSET = 80;

/** A modal has its own window, which would stay in front when the widget opens Home. */
function useCloseOnBlur(onClose) {
  // Undefined outside the navigator, as on the launch error screen.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
}

function SheetPanel({title, body, children}) {
  const insets = useSafeAreaInsets();
  const offset = useEasedValue(0, {
    durationMs: 2 * ANIMATION_DURATION_MS.control,
    initialValue: ENTRY_OFFSET,
  });
  const entryStyle = useAnimatedStyle(() => ({transform: [{translateY: offset.get()}]}));
  const panelStyle = {flexShrink: 1, paddingLeft: insets.left, paddingRight: insets.right};
  return (
    <Animated.View style={[panelStyle, entryStyle]}>
      <View className="w-full max-w-content shrink self-center rounded-t-hero bg-backgroundEnd">
        <ScrollView contentContainerStyle={{paddingBottom: insets.bottom + GUTTER}}>
          <View className="gap-3 px-4 pt-6">
            <View className="gap-1.5 px-1 pb-2">
              <AppText role="heading" variant="header">
                {title}
              </AppText>
              {body && <AppText color="textMuted">{body}</AppText>}
            </View>
            {children}
          </View>
        </ScrollView>
      </View>
    </Animated.View>
  );
}

/** The back gesture and a tap on the backdrop call `onClose`. */
export function BottomSheet({isVisible, onClose, ...panelProps}) {
  const {t} = useTranslation();
  const {scheme} = useTheme();
  useCloseOnBlur(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isVisible}
      onRequestClose={onClose}
    >
      <ThemeScope scheme={scheme} className="flex-1 bg-black/60">
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          className="min-h-16 grow"
        />
        <SheetPanel {...panelProps} />
      </ThemeScope>
    </Modal>
  );
}

import {BottomTabBarHeightCallbackContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {VerticalGradient} from '../../components/graphics/VerticalGradient';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {GUTTER} from '../../constants/theme';
import {useTheme} from '../../context/ThemeContext';
import {useIsShortLandscape} from '../../hooks/useIsShortLandscape';

const ICON_BY_ROUTE_NAME = {Home: 'home', Log: 'log', Apps: 'apps', Settings: 'settings'};
const BOTTOM_MARGIN = 12;

function Tab({routeName, isSelected, onPress}) {
  const {t} = useTranslation();
  const color = isSelected ? 'primary' : 'textMuted';
  const isShortLandscape = useIsShortLandscape();
  const layoutClasses = isShortLandscape
    ? 'min-h-12 flex-row gap-2'
    : 'min-h-[52px] flex-col gap-1';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className={`shrink grow items-center justify-center rounded-[26px] px-2 py-1 ${layoutClasses} ${isSelected ? 'bg-primarySurface' : 'bg-transparent'}`}
    >
      <Icon name={ICON_BY_ROUTE_NAME[routeName]} color={color} size={20} />
      <AppText
        variant="badge"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className={isShortLandscape ? 'shrink' : 'min-w-14 text-center'}
      >
        {t(`tabs.${routeName}`)}
      </AppText>
    </Touchable>
  );
}

/** Reports its height to the navigator, from which `useScrollPadding` reads it. */
export function FloatingTabBar({state, navigation, insets}) {
  const {colors, floatingShadow} = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      className="absolute inset-x-0 bottom-0"
      style={{
        paddingLeft: insets.left + GUTTER,
        paddingRight: insets.right + GUTTER,
        paddingBottom: insets.bottom + BOTTOM_MARGIN,
      }}
      onLayout={({nativeEvent}) => reportHeight(nativeEvent.layout.height)}
    >
      <VerticalGradient
        topColor={colors.backgroundEnd}
        topOpacity={0}
        endOffset={0.6}
        bottomColor={colors.backgroundEnd}
      />
      <View
        role="tablist"
        className="w-full max-w-[480px] flex-row self-center rounded-[32px] border border-controlBorder/60 bg-control p-1.5"
        style={floatingShadow}
      >
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            routeName={route.name}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

import {vars} from 'nativewind';
import {createContext, useContext} from 'react';
import {View} from 'react-native';
import {THEMES} from '../constants/theme';

function convertToRgbChannels(hexColor) {
  return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createCssVariables({colors}) {
  const entries = Object.entries(colors).map(([name, hexColor]) => [
    `--color-${name}`,
    convertToRgbChannels(hexColor),
  ]);
  return vars(Object.fromEntries(entries));
}

const CSS_VARIABLES = {
  light: createCssVariables(THEMES.light),
  dark: createCssVariables(THEMES.dark),
};

const ThemeContext = createContext(THEMES.light);

/** A view whose descendants use the tokens of `scheme`, both as classes and through `useTheme`. */
export function ThemeScope({scheme, className, children}) {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <View className={className} style={CSS_VARIABLES[scheme]}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import COLORS from './colors.json';
import { createLayout, LayoutContext } from './useLayout';
import { useServices } from '../services/ServicesContext';

export type ThemeName = keyof typeof COLORS;
export type Colors = (typeof COLORS)[ThemeName];
export type ColorName = keyof Colors;

function createColorVariables(colors: Colors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value])),
  );
}

const COLOR_VARIABLES = {
  Dark: createColorVariables(COLORS.Dark),
  Light: createColorVariables(COLORS.Light),
};

const ThemeContext = createContext<ThemeName>('Dark');

/** Provides the colors and the window's layout, so that no control subscribes to either itself. */
export function ThemeRoot({
  theme,
  children,
}: {
  theme: ThemeName;
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const { width, height, fontScale } = useWindowDimensions();
  const layout = createLayout(width, height, fontScale);
  const isDark = theme === 'Dark';

  useEffect(() => {
    services.setSystemAppearance({ isDark, backgroundColor: COLORS[theme].background });
  }, [services, isDark, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={COLOR_VARIABLES[theme]}>
        <LayoutContext value={layout}>{children}</LayoutContext>
      </View>
    </ThemeContext>
  );
}

/** For props that take a color value. Core components use `className` instead. */
export function useColors(): Colors {
  return COLORS[useContext(ThemeContext)];
}

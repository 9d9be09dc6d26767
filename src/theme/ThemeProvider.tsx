import {vars} from 'nativewind';
import {createContext, useContext, useMemo, type ReactNode} from 'react';
import {useColorScheme, View} from 'react-native';
import {PALETTES, type Palette} from './palette';

interface Theme {
  isDark: boolean;
  colors: Palette;
}

const ThemeContext = createContext<Theme>({isDark: false, colors: PALETTES.light});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Defines the variables behind the color classes. A `Modal` has its own view root and needs its own scope. */
export function ThemeScope({children}: {children: ReactNode}) {
  const {colors} = useTheme();
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--${token}`, color]))),
    [colors],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

export function ThemeProvider({children}: {children: ReactNode}) {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => ({isDark, colors: isDark ? PALETTES.dark : PALETTES.light}), [isDark]);
  return (
    <ThemeContext.Provider value={theme}>
      <ThemeScope>{children}</ThemeScope>
    </ThemeContext.Provider>
  );
}

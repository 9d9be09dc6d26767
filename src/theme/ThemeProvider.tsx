import {vars} from 'nativewind';
import {createContext, useContext, useEffect, useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, useColorScheme, View, type TextStyle} from 'react-native';
import {useDevice} from '../context/DeviceContext';
import {useRequiredContext} from '../hooks/useRequiredContext';
import {buildBusinessPalette} from './businessPalette';
import type {Palette} from './palette';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const APPEARANCE_KEY = 'appearance';

interface Theme {
  isDark: boolean;
  colors: Palette;
  textColorStyles: Record<string, TextStyle>;
}

interface ThemeSettings {
  /** A setting of the device, shared by everyone who signs in on it. */
  appearance: Appearance;
  changeAppearance(appearance: Appearance): Promise<void>;
  setBusinessColor(color: string | undefined): void;
}

function buildTheme(businessColor: string | undefined, isDark: boolean): Theme {
  const colors = buildBusinessPalette(businessColor, isDark);
  const textColorStyles = Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, {color}]));
  return {isDark, colors, textColorStyles: StyleSheet.create(textColorStyles)};
}

const ThemeContext = createContext(buildTheme(undefined, false));
const ThemeSettingsContext = createContext<ThemeSettings | null>(null);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useThemeSettings(): ThemeSettings {
  return useRequiredContext(ThemeSettingsContext, 'ThemeSettingsContext');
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
  const {keyValueStorage, crashReporter} = useDevice();
  const systemAppearance = useColorScheme();
  const [appearance, setAppearance] = useState<Appearance>('system');
  const [businessColor, setBusinessColor] = useState<string>();
  const isDark = (appearance === 'system' ? systemAppearance : appearance) === 'dark';

  useEffect(() => {
    keyValueStorage.getItem(APPEARANCE_KEY).then(
      storedValue => setAppearance(APPEARANCES.find(value => value === storedValue) ?? 'system'),
      error => crashReporter.recordError(error),
    );
  }, [keyValueStorage, crashReporter]);

  const theme = useMemo(() => buildTheme(businessColor, isDark), [businessColor, isDark]);
  const settings = useMemo<ThemeSettings>(
    () => ({
      appearance,
      setBusinessColor,
      changeAppearance(value) {
        setAppearance(value);
        return keyValueStorage.setItem(APPEARANCE_KEY, value);
      },
    }),
    [appearance, keyValueStorage],
  );
  return (
    <ThemeSettingsContext.Provider value={settings}>
      <ThemeContext.Provider value={theme}>
        <ThemeScope>{children}</ThemeScope>
      </ThemeContext.Provider>
    </ThemeSettingsContext.Provider>
  );
}

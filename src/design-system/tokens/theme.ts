import { StyleSheet, useColorScheme, type ViewStyle } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** A shadow in the light theme and a 1-point border in the dark theme. */
  elevation: Record<'card' | 'control', ViewStyle>;
}

const lightTheme: Theme = {
  colors: lightColors,
  isDark: false,
  elevation: {
    card: { boxShadow: '0 4px 16px rgba(22, 50, 63, 0.08)' },
    control: { boxShadow: '0 2px 8px rgba(22, 50, 63, 0.1)' },
  },
};

const darkOutline = { borderWidth: 1, borderColor: darkColors.border };

const darkTheme: Theme = {
  colors: darkColors,
  isDark: true,
  elevation: { card: darkOutline, control: darkOutline },
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

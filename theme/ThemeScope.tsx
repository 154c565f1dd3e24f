import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { COLORS, toColorName, type Colors, type ColorScheme } from './colors';

const ColorSchemeContext = createContext<ColorScheme>('light');

function createVariables(colors: Colors) {
  const entries = Object.entries(colors).map(
    ([token, value]) => [`--color-${toColorName(token)}`, value] as const,
  );
  return vars(Object.fromEntries(entries));
}

const VARIABLES = { light: createVariables(COLORS.light), dark: createVariables(COLORS.dark) };

/** Fills its parent and resolves every colour class and `useColors` below it to `scheme`. */
export function ThemeScope({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}

export function useScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useScheme()];
}

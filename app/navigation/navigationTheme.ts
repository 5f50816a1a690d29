import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useColorScheme } from 'react-native';
import { TEXT_VARIANTS, useColors } from '@/common/theme';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: TEXT_VARIANTS.heading.font,
};

export function useNavigationTheme(): Theme {
  const { primary, background, text, divider, error } = useColors();
  return {
    ...(useColorScheme() === 'dark' ? DarkTheme : DefaultTheme),
    colors: { primary, background, text, card: background, border: divider, notification: error },
  };
}

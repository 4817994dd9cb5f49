import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { selectAppearance } from '../store/preferences';
import { themes } from '../theme';
import { useServices } from './useServices';

/** Returns the theme that the appearance setting selects, and applies it to native views too. */
export function useSelectedTheme() {
  const { device } = useServices();
  const appearance = useSelector(selectAppearance);
  const systemScheme = useColorScheme();
  useEffect(() => {
    device.setAppearance(appearance);
  }, [appearance, device]);
  return (
    themes[appearance === 'system' ? systemScheme : appearance] ?? themes.light
  );
}

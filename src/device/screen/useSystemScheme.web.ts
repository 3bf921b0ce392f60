import { Appearance } from 'react-native';
import { create } from 'zustand';

/** One listener for all: the library's own hook misses a change in some components, and leaves a mixed screen. */
export const useSystemScheme = create(() => Appearance.getColorScheme());

Appearance.addChangeListener(({ colorScheme }) => useSystemScheme.setState(colorScheme, true));

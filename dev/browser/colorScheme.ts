import { Appearance } from 'react-native';

/** react-native-web lacks `setColorScheme`. As on a phone, it styles what the system draws, such as scroll bars. */
export function defineSetColorScheme(): void {
  Appearance.setColorScheme = (colorScheme) => {
    document.documentElement.style.colorScheme = colorScheme === 'unspecified' ? 'light dark' : colorScheme;
  };
}

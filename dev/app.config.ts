import type { ExpoConfig } from 'expo/config';

// Expo Go and the browser preview read no native settings, so this repeats none of the app's.
const config: ExpoConfig = {
  name: 'Tercio Dev',
  slug: 'tercio-dev',
  scheme: 'tercio',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;

import type { ExpoConfig } from 'expo/config'

export default {
  name: 'Animal Adoption',
  slug: 'animal-adoption-listing',
  scheme: 'adoption',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  // The map asks this before it mounts, since Android's throws without a key.
  extra: { hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY) },
} satisfies ExpoConfig

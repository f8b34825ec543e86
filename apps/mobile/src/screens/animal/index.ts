// The web build fetches these as one part. What separate parts share is loaded with the first screen.
export * from '../sharing'
export { ShelterMapScreen, PlaceMapScreen } from '../shelter/ShelterMapScreen'
export { ShelterScreen } from '../shelter/ShelterScreen'
export { AnimalDetailScreen } from './AnimalDetailScreen'

// The web build fetches these as one part. What separate parts share is loaded with the first screen.
export * from '../sharing'
export { ShelterMapScreen, PlaceMapScreen } from '../shelter/ShelterMapScreen'
export { ShelterScreen } from '../shelter/ShelterScreen'
export { CompareScreen } from '../wishlist/CompareScreen'
export { NoteScreen } from '../wishlist/NoteScreen'
export { WishlistScreen } from '../wishlist/WishlistScreen'
export { AnimalDetailScreen } from './AnimalDetailScreen'

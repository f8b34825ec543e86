export { SharedAnimalScreen } from './SharedAnimalScreen'
export { SharedPicksScreen } from './SharedPicksScreen'
export { SharedSearchScreen } from './SharedSearchScreen'

export { readAgeMonths } from './age'
export { breedInEnglish } from './breeds'
export { colourInEnglish, readColours } from './colours'
export { readTags } from './tags'

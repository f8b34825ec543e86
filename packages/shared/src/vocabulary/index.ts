export { breedByKey, breedOf, findBreed, type Breed } from './breeds'
export { anyOf, runTogether } from './glossary'
export { SHADES, type Shade } from './shades'

export { breedByKey, breedOf, findBreed } from './breeds'
export { anyOf, runTogether } from './glossary'
export { SHADES, type Shade } from './shades'

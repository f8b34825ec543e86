export { breedByKey } from '../../vocabulary/breeds'
export { readSearch } from './read-search'
export { suggest } from './suggest'

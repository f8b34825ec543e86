export { readSearch } from './read-search'
export { suggest } from './suggest'

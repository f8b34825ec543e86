// What an index of animals is built from. The rest of this folder is in the package's main entry.
export * from './all-traits'
export * from './conditions'
export * from './dimension'
export * from './standing'
export * from './texts'
export * from './traits'

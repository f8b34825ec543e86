export * from './districts'
export * from './provinces'

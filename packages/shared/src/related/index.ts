export * from './company'
export * from './similar'

export * from './address'
export * from './opening'

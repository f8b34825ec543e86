export * from './opening'

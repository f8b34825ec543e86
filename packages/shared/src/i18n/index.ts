export * from './create'
export * from './format-day'
export * as animalMessages from './messages/animal'
export * from './title'

export type { NewAnimal } from './country/country'
export type { Fault } from './provider/faults'
export type { AnimalRow } from './format/rows'
export { startStandIn, type StandIn, type StandInOptions } from './stand-in'

import { Command } from 'commander'

export const reportsCommand = () => new Command('reports')

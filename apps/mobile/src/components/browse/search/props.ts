import type { AnimalFilter } from '@adoption/shared'

export interface PanelProps {
  /** The saved search, with the text that is in the box. */
  readonly filter: AnimalFilter
  /** Called after a row has changed the search, with the text to leave in the box. */
  readonly onDone: (text: string | undefined) => void
}

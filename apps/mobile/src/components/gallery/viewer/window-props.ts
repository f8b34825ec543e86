import type { ReactNode } from 'react'

export interface ViewerWindowProps {
  readonly onClose: () => void
  /** An arrow key. */
  readonly onTurn: (by: number) => void
  /** The mouse wheel, at a point of the window. */
  readonly onZoom: (factor: number, left: number, top: number) => void
  readonly children: ReactNode
}

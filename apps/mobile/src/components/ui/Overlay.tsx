import type { ReactNode } from 'react'
import { Modal } from 'react-native'

export interface OverlayProps {
  readonly title: string
  readonly onClose: () => void
  readonly children: ReactNode
}

/** Covers the whole window while mounted, and brings Android's Back, Escape and a focus trap. */
export function Overlay({ title, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS would otherwise turn every sheet and dialog upright.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  )
}

import { createContext, use, useEffect, useState, type ReactNode } from 'react'
import { Modal } from 'react-native'
import { TapGuard } from './TapGuard'

export interface OverlayProps {
  readonly title: string
  readonly onClose: () => void
  readonly children: ReactNode
}

/** Tells the overlay below that another lies over it, so that screen readers pass it by. */
const Cover = createContext<((covered: boolean) => void) | null>(null)

/** Covers the whole window while mounted, and brings Android's Back, Escape and a focus trap. */
export function Overlay({ title, onClose, children }: OverlayProps) {
  const [covered, setCovered] = useState(false)
  const coverBelow = use(Cover)
  useEffect(() => {
    coverBelow?.(true)
    return () => coverBelow?.(false)
  }, [coverBelow])

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS would otherwise turn every sheet and dialog upright.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      aria-hidden={covered || undefined}
      onRequestClose={onClose}
    >
      <TapGuard>
        <Cover value={setCovered}>{children}</Cover>
      </TapGuard>
    </Modal>
  )
}

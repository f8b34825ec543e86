import { create } from 'zustand'

interface Toast {
  message: string
  action?: { label: string; onPress: () => void }
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }))

/** A short message at the foot of the screen. It replaces the one before. */
export const showToast = (message: string, action?: Toast['action']) =>
  useToast.setState({ toast: { message, action } })

export const hideToast = () => useToast.setState({ toast: null })

import { useEffect, useRef, useState } from 'react'
import { Keyboard } from 'react-native'

/** What opens below a field, and closes once the focus is in none of the parts given `within`. */
export function useDropdown() {
  const [isOpen, setOpen] = useState(false)
  const closing = useRef<ReturnType<typeof setTimeout>>(undefined)
  useEffect(() => () => clearTimeout(closing.current), [])

  return {
    isOpen,
    open: () => setOpen(true),
    close() {
      setOpen(false)
      Keyboard.dismiss()
    },
    // In a browser the field loses the focus just before the row that is pressed gains it.
    within: {
      onFocus: () => clearTimeout(closing.current),
      onBlur() {
        closing.current = setTimeout(() => setOpen(false))
      },
    },
  }
}

import { useFocusEffect } from '@react-navigation/native'
import { createContext, useCallback, useMemo, useState } from 'react'
import { BackHandler, Platform } from 'react-native'

export interface Selection {
  noticeNos: string[]
  toggle: (noticeNo: string) => void
}

/** Null unless animals are being chosen. */
export const SelectionContext = createContext<Selection | null>(null)

export function useSelection() {
  const [noticeNos, setNoticeNos] = useState<string[]>()
  const isSelecting = noticeNos !== undefined

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setNoticeNos(undefined)
        return true
      })
      return () => back.remove()
    }, [isSelecting])
  )

  const selection = useMemo((): Selection | null => {
    const toggle = (noticeNo: string) =>
      setNoticeNos((keys = []) =>
        keys.includes(noticeNo) ? keys.filter(key => key !== noticeNo) : [...keys, noticeNo]
      )
    return noticeNos ? { noticeNos, toggle } : null
  }, [noticeNos])

  return { selection, toggleMode: () => setNoticeNos(isSelecting ? undefined : []) }
}

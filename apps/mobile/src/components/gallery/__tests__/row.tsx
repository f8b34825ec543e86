import { act } from '@testing-library/react-native'
import { useEffect, useState } from 'react'
import { renderInApp } from '@/__tests__/support/render'

/** Gives a function that hands the same mounted row another item, as FlashList does. */
export async function renderRow(draw, first) {
  const row = {}
  function Row() {
    const [item, setItem] = useState(first)
    useEffect(() => void Object.assign(row, { setItem }), [])
    return draw(item)
  }
  await renderInApp(<Row />)
  return item => act(() => row.setItem(item))
}

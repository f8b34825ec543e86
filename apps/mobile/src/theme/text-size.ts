import { useWindowDimensions } from 'react-native'

/** A phone scales text by the reader's setting on its own. */
export const textSize = (points: number) => points

export const useTextScale = () => useWindowDimensions().fontScale

import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme'
import { MovingView, useFold } from './motion'

/** What it leaves above what follows. */
const MARGIN = spacing.sm

interface Props {
  readonly folded: boolean
  readonly children: ReactNode
}

/** Slides up out of sight, and gives its room to what follows. */
export function Foldaway({ folded, children }: Props) {
  const [sliding, setDistance] = useFold(folded)
  return (
    <View style={styles.window}>
      <MovingView
        onLayout={event => setDistance(event.nativeEvent.layout.height - MARGIN)}
        style={sliding}
      >
        {children}
      </MovingView>
    </View>
  )
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' } })

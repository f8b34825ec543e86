import type { Standing } from '@adoption/shared'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '@/theme'
import { StatusBadge } from '../StatusBadge'
import { CardLine } from './CardLine'

interface Props {
  readonly standing: Standing
  readonly found: string
  readonly children: ReactNode
}

/** The record's own facts keep to the foot of a card, apart from what tells of the animal. */
export function CardRecord({ standing, found, children }: Props) {
  const styles = useStyles()
  return (
    <View style={styles.record}>
      <View style={styles.standing}>
        <StatusBadge standing={standing} />
        <CardLine facts={[found]} style={styles.found} />
      </View>
      {children}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  record: { marginTop: 'auto', paddingTop: 5 },
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    // Room for two lines, so that the rules of a row of cards are level.
    minHeight: 37,
    paddingTop: 4,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  found: { flexGrow: 1, flexBasis: '50%' },
}))

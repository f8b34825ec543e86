import { noticePeriod, type Animal } from '@adoption/shared'
import History from 'lucide-react-native/icons/history'
import { use } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { CompactCards } from '@/components/animal/card/compact'
import { Note } from '@/components/ui/Note'
import { useTranslation } from '@/i18n'
import { formatDay } from '@/i18n/dates'
import { useToday } from '@/store/device/today'
import { useChange } from '@/store/wishlist'
import { makeStyles, spacing } from '@/theme'

interface Props {
  readonly animal: Animal
  readonly style: StyleProp<ViewStyle>
}

export function ChangeMark({ animal, style }: Props) {
  const { t, language } = useTranslation()
  const styles = useStyles()
  const today = useToday()
  const change = useChange(animal.noticeNo)
  if (!change) return null
  const date = formatDay(noticePeriod(animal).end, language, today)
  return (
    <Note
      icon={History}
      text={t(`wishlist.change.${change}`, { date })}
      variant={use(CompactCards) ? 'caption' : 'smallStrong'}
      color="onHighlight"
      style={[styles.mark, style]}
    />
  )
}

const useStyles = makeStyles(colors => ({
  mark: { paddingVertical: spacing.sm, backgroundColor: colors.highlight },
}))

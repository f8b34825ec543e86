import { View, type StyleProp, type ViewStyle } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { useTranslation } from '@/i18n'
import { counterAccess } from './counter-access'
import type { Paging } from './paging'

interface Props extends Paging {
  readonly large?: boolean
  readonly style?: StyleProp<ViewStyle>
}

export function PhotoCounter({ large, style, ...paging }: Props) {
  const { t } = useTranslation()
  const [number, total] = [paging.index + 1, paging.count]
  const position = t('gallery.position', { number, total })
  return (
    <View {...counterAccess(paging, t('gallery.viewer'), position)} style={style}>
      <Badge label={`${number}/${total}`} fill="scrim" ink="onScrim" large={large} />
    </View>
  )
}

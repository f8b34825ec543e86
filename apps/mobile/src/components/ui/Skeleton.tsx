import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { useTranslation } from '@/i18n'
import { radius, useColors } from '@/theme'

type BlockProps = Readonly<Pick<ViewStyle, 'width' | 'height' | 'aspectRatio'>>

export function SkeletonBlock(size: BlockProps) {
  const backgroundColor = useColors().muted
  return <View style={{ ...size, backgroundColor, borderRadius: radius.control }} />
}

interface Props {
  readonly style?: StyleProp<ViewStyle>
  readonly children: ReactNode
}

/** Blocks in the shape of what is loading, read out as one "Loading". */
export function Skeleton({ style, children }: Props) {
  const { t } = useTranslation()
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {children}
    </View>
  )
}

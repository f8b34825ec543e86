import type { Kind } from '@adoption/shared'
import Cat from 'lucide-react-native/icons/cat'
import Dog from 'lucide-react-native/icons/dog'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { spacing } from '@/theme'

const icons = { dog: Dog, cat: Cat, other: PawPrint }

interface Props {
  readonly kind?: Kind
  readonly caption?: string
}

export function PhotoPlaceholder({ kind = 'other', caption }: Props) {
  return (
    <View testID={`placeholder-${kind}`} style={[StyleSheet.absoluteFill, styles.centre]}>
      <Icon icon={icons[kind]} size={56} color="outline" />
      {caption && (
        <Text variant="small" color="textSecondary" style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  caption: { textAlign: 'center' },
})

import { isInCare } from '@adoption/shared'
import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Phone from 'lucide-react-native/icons/phone'
import { StyleSheet, View } from 'react-native'
import { dial } from '@/components/shelter/call/dial'
import { OpeningLine } from '@/components/shelter/call/OpeningLine'
import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { useTranslation } from '@/i18n'
import { shelterParams } from '@/lib/shelter/params'
import type { ShelterGroup } from '@/lib/wishlist/groups'
import { spacing, TOUCH_TARGET } from '@/theme'

interface Props {
  readonly group: ShelterGroup
  /** Brings up the notice numbers to read out. */
  readonly onPrompt: () => void
}

export function GroupHeading({ group: { shelter, animals }, onPrompt }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { name, phone } = shelter
  const count = animals.filter(isInCare).length
  const labelled = (action: string) => ({
    label: action,
    'aria-label': t('wishlist.group.spoken', { action, shelter: name }),
  })

  return (
    <View testID="shelter-group">
      <Tappable
        shrink={0.01}
        onPress={() => navigation.navigate('Shelter', shelterParams(shelter))}
        style={styles.name}
      >
        <Text variant="heading" level={2} style={styles.shrinking}>
          {name}
        </Text>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Tappable>
      {count > 0 && <OpeningLine shelter={shelter} />}
      {count > 0 && phone !== null && (
        <View style={styles.actions}>
          <Button
            variant="secondary"
            icon={Phone}
            {...labelled(t('wishlist.group.call', { count }))}
            onPress={() => {
              onPrompt()
              void dial(phone)
            }}
            style={styles.shrinking}
          />
          <TextButton
            icon={MessageCircle}
            {...labelled(t('shelter.script.title'))}
            onPress={onPrompt}
            style={styles.centred}
          />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: TOUCH_TARGET },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginTop: spacing.sm },
  shrinking: { flexShrink: 1 },
  centred: { alignSelf: 'center' },
})

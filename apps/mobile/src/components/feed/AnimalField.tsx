import type { Animal } from '@adoption/shared'
import PawPrint from 'lucide-react-native/icons/paw-print'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useController, type Control } from 'react-hook-form'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { IconButton } from '@/components/ui/IconButton'
import { Sheet } from '@/components/ui/Sheet'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import type { Draft } from '@/lib/feed/post-draft'
import { useWishlistAnimals } from '@/store/wishlist'
import { spacing } from '@/theme'
import { AnimalRow } from './AnimalRow'

/** A wishlist can hold a thousand, and a sheet draws all that it is given. */
const SHOWN_AT_ONCE = 30

interface Props {
  readonly control: Control<Draft>
  /** What the edited post links, which may have left the wishlist. */
  readonly initial?: Animal | null
  readonly disabled: boolean
}

export function AnimalField({ control, initial, disabled }: Props) {
  const { t } = useTranslation()
  const wishlist = useWishlistAnimals()
  const { value, onChange } = useController({ control, name: 'linkedNoticeNo' }).field
  const [lastChosen, setLastChosen] = useState(initial)
  const linked = [lastChosen, ...wishlist].find(animal => animal?.noticeNo === value)
  const [shown, setShown] = useState(0)

  function open() {
    Keyboard.dismiss()
    setShown(SHOWN_AT_ONCE)
  }

  function choose(animal: Animal | null) {
    setLastChosen(animal)
    onChange(animal?.noticeNo ?? null)
    setShown(0)
  }

  function current() {
    if (linked) {
      return (
        <View style={styles.linked}>
          <AnimalRow animal={linked} disabled={disabled} onPress={open} style={styles.animal} />
          <IconButton
            icon={X}
            label={t('feed.compose.unlink')}
            disabled={disabled}
            onPress={() => choose(null)}
          />
        </View>
      )
    }
    if (wishlist.length === 0) {
      return (
        <Text variant="small" color="textSecondary">
          {t('feed.compose.noAnimals')}
        </Text>
      )
    }
    return (
      <Button
        variant="secondary"
        icon={PawPrint}
        label={t('feed.compose.chooseAnimal')}
        disabled={disabled}
        onPress={open}
      />
    )
  }

  return (
    <View style={styles.stack}>
      <Text variant="smallStrong">{t('feed.compose.animal')}</Text>
      {current()}
      {shown > 0 && (
        <Sheet title={t('feed.compose.chooseAnimal')} height="70%" onClose={() => setShown(0)}>
          <View style={styles.stack}>
            {wishlist.slice(0, shown).map(animal => (
              <AnimalRow key={animal.noticeNo} animal={animal} onPress={() => choose(animal)} />
            ))}
            {wishlist.length > shown && (
              <Button
                variant="quiet"
                label={t('feed.compose.moreAnimals')}
                onPress={() => setShown(shown + SHOWN_AT_ONCE)}
              />
            )}
          </View>
        </Sheet>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  linked: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  animal: { flex: 1 },
})

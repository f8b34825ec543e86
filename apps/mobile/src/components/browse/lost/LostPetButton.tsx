import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { TextButton } from '@/components/ui/TextButton'
import { useTranslation } from '@/i18n'
import { useLostPet } from '@/store/browse/lost-pet'
import { spacing } from '@/theme'
import { LostPetSheet } from '../sheet'

/** Leads to the animals found, by way of the questions if they have not been answered yet. */
export function LostPetButton() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { pet } = useLostPet()
  const [asking, setAsking] = useState(false)
  const showFound = () => navigation.navigate('LostPet')

  return (
    <>
      <TextButton
        label={t('lost.entry')}
        onPress={pet ? showFound : () => setAsking(true)}
        style={styles.button}
      />
      {asking && <LostPetSheet onSaved={showFound} onClose={() => setAsking(false)} />}
    </>
  )
}

const styles = StyleSheet.create({ button: { flexShrink: 1, marginRight: spacing.sm } })

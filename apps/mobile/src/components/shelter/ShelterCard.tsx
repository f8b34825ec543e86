import type { Animal } from '@adoption/shared'
import { useNavigation } from '@react-navigation/native'
import Copy from 'lucide-react-native/icons/copy'
import House from 'lucide-react-native/icons/house'
import { View } from 'react-native'
import { copyText } from '@/components/animal/detail/actions'
import { Facts } from '@/components/animal/detail/Facts'
import { Button } from '@/components/ui/Button'
import { TextButton } from '@/components/ui/TextButton'
import { useShelterFacts } from '@/hooks/shelter/use-shelter-facts'
import { useTranslation } from '@/i18n'
import { shelterParams } from '@/lib/shelter/params'

/** An animal's shelter, with the number that it will ask for and the way to its page. */
export function ShelterCard({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { shelter, displayNoticeNo } = animal
  const facts = { name: shelter.name, ...useShelterFacts(shelter), noticeNo: displayNoticeNo }

  return (
    <Facts title={t('shelter.title')} icon={House} facts={facts}>
      <View>
        <TextButton
          icon={Copy}
          label={t('detail.copyNoticeNo')}
          onPress={() => void copyText(displayNoticeNo)}
        />
        <Button
          variant="secondary"
          label={t('shelter.openPage')}
          onPress={() => navigation.navigate('Shelter', shelterParams(shelter))}
        />
      </View>
    </Facts>
  )
}

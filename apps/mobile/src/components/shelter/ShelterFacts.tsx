import type { Animal, Shelter } from '@adoption/shared'
import Copy from 'lucide-react-native/icons/copy'
import House from 'lucide-react-native/icons/house'
import { useTranslation } from 'react-i18next'
import { TextButton } from '@/components/ui/TextButton'
import { copyText } from '@/components/animal/detail/actions'
import { Facts } from '@/components/animal/detail/Facts'

const hours = (span: Shelter['weekdayHours']) => span && `${span.opens}–${span.closes}`

/** What a call needs: whom, when, and the notice number that the shelter will ask for. */
export function ShelterFacts({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const { shelter } = animal
  return (
    <Facts
      title={t('detail.shelter')}
      icon={House}
      facts={{
        name: shelter.name,
        address: shelter.address,
        phone: shelter.phone,
        weekdays: hours(shelter.weekdayHours),
        weekends: hours(shelter.weekendHours),
        closedOn: shelter.closedOn.map(day => t(`detail.closedDay.${day}`)).join(', '),
        noticeNo: animal.displayNoticeNo,
      }}
    >
      <TextButton
        icon={Copy}
        label={t('detail.copyNoticeNo')}
        onPress={() => void copyText(animal.displayNoticeNo)}
      />
    </Facts>
  )
}

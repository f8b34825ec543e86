import type { Animal } from '@adoption/shared'
import SearchX from 'lucide-react-native/icons/search-x'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ChosenCardSize } from '@/components/browse/ChosenCardSize'
import { AnimalList } from '@/components/browse/list/AnimalList'
import { FoundCard } from '@/components/browse/lost/FoundCard'
import { KeepWatching } from '@/components/browse/lost/KeepWatching'
import { LostPetSummary } from '@/components/browse/lost/LostPetSummary'
import { LostPetSheet } from '@/components/browse/sheet'
import { Button } from '@/components/ui/Button'
import { Message } from '@/components/ui/Message'
import { Screen } from '@/components/ui/Screen'
import { useSearchAlert } from '@/hooks/alerts/use-search-alert'
import { useAtlas } from '@/hooks/browse/use-regions'
import { lostPetFilter, type LostPet } from '@/lib/browse/lost-pet'
import { saveLostPet, useLostPet } from '@/store/browse/lost-pet'
import { confirm } from '@/store/ui/confirmation'

const renderCard = (animal: Animal) => <FoundCard animal={animal} />

export function LostPetScreen() {
  const { t } = useTranslation()
  const { pet } = useLostPet()
  const [asking, setAsking] = useState(false)
  const ask = () => setAsking(true)

  return (
    <>
      {pet ? (
        <FoundAnimals pet={pet} onEdit={ask} />
      ) : (
        <Screen title={t('lost.title')}>
          <Message icon={PawPrint} title={t('lost.intro.title')}>
            <Button label={t('lost.intro.action')} onPress={ask} />
          </Message>
        </Screen>
      )}
      {asking && <LostPetSheet onClose={() => setAsking(false)} />}
    </>
  )
}

function FoundAnimals({ pet, onEdit }: { readonly pet: LostPet; readonly onEdit: () => void }) {
  const { t } = useTranslation()
  const filter = lostPetFilter(pet, useAtlas())
  const alert = useSearchAlert(filter)

  async function end() {
    const [title, message] = [t('lost.end.title'), t('lost.end.message')]
    if (!(await confirm({ title, message, confirmLabel: t('lost.end.action') }))) return
    alert.turnOff()
    saveLostPet(null)
  }

  return (
    <Screen wide title={t('lost.title')} footer={<KeepWatching alert={alert} />}>
      <ChosenCardSize>
        <AnimalList
          filter={filter}
          renderCard={renderCard}
          header={({ total }) => (
            <LostPetSummary
              pet={pet}
              filter={filter}
              total={total}
              onEdit={onEdit}
              onEnd={() => void end()}
            />
          )}
          empty={
            <Message icon={SearchX} title={t('lost.empty.title')} text={t('lost.empty.text')} />
          }
        />
      </ChosenCardSize>
    </Screen>
  )
}

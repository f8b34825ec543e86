import type { Animal } from '@adoption/shared'
import SearchX from 'lucide-react-native/icons/search-x'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { useState } from 'react'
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
import { useTranslation } from '@/i18n'
import { lostPetFilter, type LostPet } from '@/lib/browse/lost-pet'
import { saveLostPet, useLostPet } from '@/store/browse/lost-pet'
import { confirm } from '@/store/ui/confirmation'

const renderCard = (animal: Animal) => <FoundCard animal={animal} />

export function LostPetScreen() {
  const { pet } = useLostPet()
  return pet ? <FoundAnimals pet={pet} /> : <Invitation />
}

function Invitation() {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)

  return (
    <Screen title={t('lost.title')}>
      <Message icon={PawPrint} title={t('lost.intro.title')}>
        <Button label={t('lost.intro.action')} onPress={() => setAsking(true)} />
      </Message>
      {asking && <LostPetSheet onClose={() => setAsking(false)} />}
    </Screen>
  )
}

function FoundAnimals({ pet }: { readonly pet: LostPet }) {
  const { t } = useTranslation()
  const atlas = useAtlas()
  const filter = lostPetFilter(pet, atlas)
  const alert = useSearchAlert(filter)
  const [editing, setEditing] = useState(false)

  async function end() {
    const [title, message] = [t('lost.end.title'), t('lost.end.message')]
    if (!(await confirm({ title, message, confirmLabel: t('lost.end.action') }))) return
    if (await alert.turnOff()) saveLostPet(null)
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
              onEdit={() => setEditing(true)}
              onEnd={() => void end()}
            />
          )}
          empty={
            <Message icon={SearchX} title={t('lost.empty.title')} text={t('lost.empty.text')} />
          }
        />
      </ChosenCardSize>
      {editing && (
        <LostPetSheet
          onSaved={edited => alert.moveTo(lostPetFilter(edited, atlas))}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  )
}

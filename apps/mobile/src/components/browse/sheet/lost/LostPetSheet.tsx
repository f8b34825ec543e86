import { kinds, NO_FILTER } from '@adoption/shared'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/ui/Button'
import { ChoiceGroup } from '@/components/ui/ChoiceGroup'
import { Problem } from '@/components/ui/Problem'
import { Section } from '@/components/ui/Section'
import { Sheet } from '@/components/ui/Sheet'
import { useTranslation } from '@/i18n'
import type { LostPet } from '@/lib/browse/lost-pet'
import { saveLostPet, useLostPet } from '@/store/browse/lost-pet'
import { useHome } from '@/store/browse/saved-search'
import { useToday } from '@/store/device/today'
import { DistrictField } from '../place/DistrictField'
import { DayField } from './DayField'
import { Looks } from './Looks'

interface Props {
  readonly onSaved?: (pet: LostPet) => void
  readonly onClose: () => void
}

/** Asks what was lost, where and when. */
export function LostPetSheet({ onSaved, onClose }: Props) {
  const { t } = useTranslation()
  const { pet } = useLostPet()
  const home = useHome()
  const today = useToday()
  const [looks, setLooks] = useState(pet?.looks ?? NO_FILTER)
  const [district, setDistrict] = useState(pet?.district ?? home)
  const [lostOn, setLostOn] = useState(pet?.lostOn ?? today)
  const [tried, setTried] = useState(false)
  const hasKind = looks.kind !== 'all'

  function search() {
    if (!hasKind || !district) return setTried(true)
    const described = { looks, district, lostOn }
    saveLostPet(described)
    onClose()
    onSaved?.(described)
  }

  return (
    <Sheet
      title={t('lost.form.title')}
      onClose={onClose}
      footer={<Button label={t('lost.form.submit')} onPress={search} style={styles.submit} />}
    >
      <Section>
        <ChoiceGroup
          label={t('browse.field.kind')}
          choices={kinds.map(value => ({ value, label: t(`animal.kind.${value}`) }))}
          value={looks.kind}
          onChange={kind => kind !== looks.kind && setLooks({ ...looks, kind, breed: [] })}
        />
        {tried && !hasKind && <Problem text={t('lost.form.needsKind')} />}
      </Section>
      <Section title={t('lost.form.where')}>
        <DistrictField title={t('browse.district.choose')} code={district} onChange={setDistrict} />
        {tried && !district && <Problem text={t('lost.form.needsDistrict')} />}
      </Section>
      <DayField day={lostOn} onChange={setLostOn} />
      <Looks draft={looks} onChange={change => setLooks(old => ({ ...old, ...change }))} />
    </Sheet>
  )
}

const styles = StyleSheet.create({ submit: { flex: 1 } })

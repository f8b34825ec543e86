import { ageGroups, neuterStates, sexes, sizes, stages, type AnimalFilter } from '@adoption/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { ChoiceGroup } from '@/components/ui/ChoiceGroup'
import { Disclosure } from '@/components/ui/Disclosure'
import { Sheet } from '@/components/ui/Sheet'
import { useTotals } from '@/hooks/browse/use-animals'
import { activeFields, NO_FILTER } from '@/lib/browse/filter'
import { spacing, useLargeText } from '@/theme'
import { RegionKindPicker } from './RegionKindPicker'

const MORE_FIELDS = ['sex', 'age', 'size', 'neutered', 'stage'] as const

interface Props {
  readonly filter: AnimalFilter
  readonly onApply: (filter: AnimalFilter) => void
  readonly onClose: () => void
}

export function FilterSheet({ filter, onApply, onClose }: Props) {
  const { t } = useTranslation()
  const largeText = useLargeText()
  const [choices, setChoices] = useState(filter)
  // What was typed just before the sheet opened arrives after it.
  const draft = { ...choices, q: filter.q }
  const [total] = useTotals([draft])
  const active = activeFields(draft)
  const moreCount = MORE_FIELDS.filter(field => active.includes(field)).length
  const [moreOpen, setMoreOpen] = useState(moreCount > 0)

  function choice<Value extends string>(
    field: 'sort' | (typeof MORE_FIELDS)[number],
    values: readonly Value[],
    labelOf: (value: Value) => string
  ) {
    const isFacet = Array.isArray(draft[field])
    const any = isFacet ? [{ value: undefined, label: t('browse.any') }] : []
    return (
      <ChoiceGroup<string | undefined>
        label={t(`browse.field.${field}`)}
        choices={[...any, ...values.map(value => ({ value, label: labelOf(value) }))]}
        value={[draft[field]].flat()[0]}
        onChange={value =>
          setChoices({ ...draft, [field]: isFacet ? [value ?? []].flat() : value })
        }
      />
    )
  }

  function apply(chosen: AnimalFilter) {
    onApply({ ...NO_FILTER, ...chosen })
    onClose()
  }

  const applyLabel =
    total === undefined || largeText
      ? t('browse.apply')
      : t('browse.applyTotal', { total: t('browse.total', { count: total }) })

  return (
    <Sheet
      title={t('browse.filters')}
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" label={t('browse.reset')} onPress={() => apply(NO_FILTER)} />
          <Button label={applyLabel} onPress={() => apply(draft)} style={styles.apply} />
        </>
      }
    >
      <RegionKindPicker
        value={{ region: draft.region[0], kind: draft.kind }}
        onChange={({ region, kind }) =>
          setChoices({ ...draft, kind, region: region ? [region] : [] })
        }
      />
      {choice('sort', ['newest', 'endingSoon'], sort => t(`browse.sort.${sort}`))}
      <Disclosure
        label={t('browse.more')}
        summary={moreCount ? String(moreCount) : undefined}
        open={moreOpen}
        onToggle={() => setMoreOpen(!moreOpen)}
      >
        <View style={styles.more}>
          {choice('sex', sexes, sex => t(`animal.sex.${sex}`))}
          {choice('age', ageGroups, age => t(`browse.age.${age}`))}
          {choice('size', sizes, size => t(`browse.size.${size}`))}
          {choice('neutered', neuterStates, state => t(`browse.neutered.${state}`))}
          {choice('stage', stages, stage => t(`browse.stage.${stage}`))}
        </View>
      </Disclosure>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  apply: { flexGrow: 1, flexShrink: 1 },
  more: { gap: spacing.xl },
})

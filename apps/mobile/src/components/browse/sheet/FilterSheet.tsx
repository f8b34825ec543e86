import { facetNames, facets, kindChoices, stages, type AnimalFilter } from '@adoption/shared'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/ui/Button'
import { Disclosure } from '@/components/ui/Disclosure'
import { Sheet } from '@/components/ui/Sheet'
import { useFacetCounts } from '@/hooks/browse/use-facet-counts'
import { useTranslation } from '@/i18n'
import { choicesOf, cleared, type FilterChange } from '@/lib/browse/choices'
import { useHome } from '@/store/browse/saved-search'
import { spacing } from '@/theme'
import { FacetSection } from './FacetSection'
import { OneOfSection } from './OneOfSection'
import { OtherConditions } from './OtherConditions'
import { SortSection } from './SortSection'

const inSection = (section: string) =>
  facetNames.filter(name => name !== 'region' && facets[name].section === section)
const [MAIN, MORE] = [inSection('main'), inSection('more')]
const UNDER_MORE: string[] = [...MORE, 'stage']

interface Props {
  readonly filter: AnimalFilter
  readonly title?: string
  /** These are not offered, and keep their values. */
  readonly omit?: readonly ('sort' | 'stage' | 'q')[]
  /** The main action, beside Reset. */
  readonly footer: (draft: AnimalFilter, total: number | undefined) => ReactNode
  readonly onClose: () => void
}

/** Edits a draft of any filter. The place, the type and the sort come first. */
export function FilterSheet({ filter, title, omit = [], footer, onClose }: Props) {
  const { t } = useTranslation()
  const home = useHome()
  const [draft, setDraft] = useState<AnimalFilter>({ ...filter, near: filter.near ?? home })
  const { counts, total } = useFacetCounts(draft)
  const onChange: FilterChange = change => setDraft(old => ({ ...old, ...change }))
  const section = { draft, counts, onChange }

  const moreCount = choicesOf(draft).filter(({ field }) => UNDER_MORE.includes(field)).length
  const [moreOpen, setMoreOpen] = useState(moreCount > 0)

  function reset() {
    const kept = Object.fromEntries(omit.map(field => [field, draft[field]]))
    setDraft({ ...cleared(draft), ...kept })
  }

  return (
    <Sheet
      title={title ?? t('browse.filters')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('browse.reset')}
            onPress={reset}
            style={styles.reset}
          />
          {footer(draft, total)}
        </>
      }
    >
      <OtherConditions {...section} omit={omit} />
      <FacetSection name="region" {...section} />
      <OneOfSection field="kind" values={kindChoices} {...section} />
      {!omit.includes('sort') && <SortSection {...section} />}
      {MAIN.map(name => (
        <FacetSection key={name} name={name} {...section} />
      ))}
      <Disclosure
        label={t('browse.more')}
        summary={moreCount ? String(moreCount) : undefined}
        open={moreOpen}
        onToggle={() => setMoreOpen(!moreOpen)}
      >
        <View style={styles.more}>
          {MORE.map(name => (
            <FacetSection key={name} name={name} {...section} />
          ))}
          {!omit.includes('stage') && <OneOfSection field="stage" values={stages} {...section} />}
        </View>
      </Disclosure>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  reset: { alignSelf: 'flex-end' },
  more: { gap: spacing.xl },
})

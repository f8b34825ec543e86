import Plus from 'lucide-react-native/icons/plus'
import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { TextButton } from '@/components/ui/TextButton'
import { useChoiceLabel } from '@/hooks/browse/use-choice-label'
import { useFinder } from '@/hooks/browse/use-finder'
import { useAtlas } from '@/hooks/browse/use-regions'
import { useTranslation } from '@/i18n'
import { choosing } from '@/lib/browse/choices'
import {
  codesOf,
  currentRegions,
  isDistrict,
  neighboursOf,
  regionsIn,
  toggleRegion,
} from '@/lib/browse/regions'
import { spacing } from '@/theme'
import { ValuePicker } from '../picker/ValuePicker'
import type { SectionProps } from '../props'

/** The ways beyond one province: a search among all regions, and a district's neighbours. */
export function MoreRegions({ draft, counts, onChange }: SectionProps) {
  const { t, language } = useTranslation()
  const atlas = useAtlas()
  const { findRegions } = useFinder()
  const labelOf = useChoiceLabel()
  const chosen = currentRegions(draft.region, atlas)
  // While the picker is open, what was chosen before leads it, so that no row moves under a finger.
  const [leading, setLeading] = useState<string[]>()
  const neighbours = neighboursOf(leading ?? chosen, atlas)
  const isOneDistrict = chosen.length === 1 && chosen.every(code => isDistrict(code, atlas))
  const choose = (codes: string[]) => onChange(choosing('region', codes))

  return (
    <View style={styles.actions}>
      <TextButton
        icon={Search}
        label={t('browse.regions.search')}
        onPress={() => setLeading(chosen)}
      />
      {isOneDistrict && neighbours.length > 0 && (
        <TextButton
          icon={Plus}
          label={t('browse.regions.neighbours')}
          onPress={() => choose([...chosen, ...neighbours])}
        />
      )}
      {leading && (
        <ValuePicker
          name="region"
          find={text =>
            text
              ? findRegions(text)
              : [...leading, ...neighbours, ...codesOf(regionsIn(null, atlas, language))]
          }
          describe={value => ({
            label: labelOf({ field: 'region', value }),
            detail: neighbours.includes(value) ? t('browse.regions.neighbour') : undefined,
          })}
          counts={counts?.region}
          chosen={chosen}
          onToggle={code => choose(toggleRegion(chosen, code, atlas))}
          onClose={() => setLeading(undefined)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
})

import { distances } from '@adoption/shared'
import { StyleSheet, View } from 'react-native'
import { ChoiceGroup } from '@/components/ui/ChoiceGroup'
import { Disclosure } from '@/components/ui/Disclosure'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { useChoiceLabel } from '@/hooks/browse/use-choice-label'
import { countIn } from '@/hooks/browse/use-facet-counts'
import { useTranslation } from '@/i18n'
import { leavingHome } from '@/lib/browse/choices'
import { spacing } from '@/theme'
import type { SectionProps } from '../props'
import { useSummary } from '../use-summary'
import { DistrictField } from './DistrictField'

interface Props extends SectionProps {
  readonly open: boolean
  readonly onToggle: () => void
}

export function DistanceStep({ draft, counts, onChange, ...row }: Props) {
  const { t } = useTranslation()
  const labelOf = useChoiceLabel()
  const summarise = useSummary()
  const { near, withinKm, region } = draft
  const within = (km: number) => t('browse.distance.within', { km })
  const place = summarise(region.map(value => labelOf({ field: 'region', value })))
  // Counts from before there was a home have no distances.
  const counted = counts?.withinKm.length ? counts.withinKm : undefined

  return (
    <Disclosure
      {...row}
      label={t('browse.distance.title')}
      summary={withinKm ? within(withinKm) : t('browse.any')}
    >
      <Text variant="small" color="textSecondary">
        {t('browse.distance.hint')}
      </Text>
      <DistrictField
        title={t('browse.distance.home')}
        code={near}
        onChange={code => onChange({ near: code })}
      />
      {near && (
        <View>
          <ChoiceGroup<number | undefined>
            tiles
            hideLabel
            label={t('browse.distance.title')}
            choices={[
              { value: undefined, label: t('browse.distance.any') },
              ...distances.map(km => ({
                value: km,
                label: within(km),
                count: countIn(counted, km),
              })),
            ]}
            value={withinKm}
            onChange={km => onChange({ withinKm: km })}
          />
          <View style={styles.actions}>
            {place && (
              <TextButton
                label={t('browse.distance.beyond', { place })}
                onPress={() => onChange({ region: [] })}
              />
            )}
            <TextButton
              color="textSecondary"
              label={t('browse.distance.forget')}
              onPress={() => onChange(leavingHome(draft))}
            />
          </View>
        </View>
      )}
    </Disclosure>
  )
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
})

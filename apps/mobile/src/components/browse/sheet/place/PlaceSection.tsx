import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme'
import type { SectionProps } from '../props'
import { DistanceStep } from './DistanceStep'
import { FormerRegions } from './FormerRegions'
import { MoreRegions } from './MoreRegions'
import { RegionSteps, type Level } from './RegionSteps'
import { WithRegions } from './WithRegions'

/** Where the animal was found, and how far its shelter may be. One row is unfolded at a time. */
export function PlaceSection(section: SectionProps) {
  const [open, setOpen] = useState<Level | 'distance'>()
  return (
    <WithRegions>
      <View>
        <View style={styles.steps}>
          <FormerRegions codes={section.draft.region} />
          <RegionSteps {...section} open={open} onOpen={setOpen} />
        </View>
        <MoreRegions {...section} />
        <DistanceStep
          {...section}
          open={open === 'distance'}
          onToggle={() => setOpen(open === 'distance' ? undefined : 'distance')}
        />
      </View>
    </WithRegions>
  )
}

const styles = StyleSheet.create({ steps: { gap: spacing.md } })

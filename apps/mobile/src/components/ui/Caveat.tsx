import type { ComponentProps } from 'react'
import { makeStyles, radius, spacing } from '@/theme'
import { Note } from './Note'

/** A boxed note that qualifies the content below it. */
export function Caveat(props: Pick<ComponentProps<typeof Note>, 'icon' | 'text'>) {
  return <Note {...props} style={useStyles().box} />
}

const useStyles = makeStyles(colors => ({
  box: {
    marginVertical: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
}))

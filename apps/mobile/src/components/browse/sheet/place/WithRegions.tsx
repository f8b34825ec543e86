import type { ReactNode } from 'react'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { useRegions } from '@/hooks/browse/use-regions'

/** Shows its content once the regions are on the device. */
export function WithRegions({ children }: { readonly children: ReactNode }) {
  const { data, error, refetch } = useRegions()
  if (data) return children
  if (error) return <ErrorMessage error={error} onRetry={refetch} />
  return (
    <Skeleton>
      <SkeletonBlock height={56} />
    </Skeleton>
  )
}

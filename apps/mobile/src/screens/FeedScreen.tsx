import { Screen } from '@/components/ui/Screen'

export function FeedScreen() {
  return (
    <Screen title="Feed" tab>
      {null}
    </Screen>
  )
}

import { Screen } from '@/components/ui/Screen'

export function ComposePostScreen() {
  return <Screen title="ComposePost">{null}</Screen>
}

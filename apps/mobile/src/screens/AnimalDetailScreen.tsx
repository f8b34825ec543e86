import { Screen } from '@/components/ui/Screen'

export function AnimalDetailScreen() {
  return <Screen title="AnimalDetail">{null}</Screen>
}

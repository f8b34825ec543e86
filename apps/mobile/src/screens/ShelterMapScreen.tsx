import { Screen } from '@/components/ui/Screen'

export function ShelterMapScreen() {
  return <Screen title="ShelterMap">{null}</Screen>
}

import { Screen } from '@/components/ui/Screen'

export function AnimalListScreen() {
  return (
    <Screen title="AnimalList" tab>
      {null}
    </Screen>
  )
}

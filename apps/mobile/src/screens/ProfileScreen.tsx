import { Screen } from '@/components/ui/Screen'

export function ProfileScreen() {
  return (
    <Screen title="Profile" tab>
      {null}
    </Screen>
  )
}

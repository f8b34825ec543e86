import { Screen } from '@/components/ui/Screen'

export function AlertsScreen() {
  return (
    <Screen title="Alerts" tab>
      {null}
    </Screen>
  )
}

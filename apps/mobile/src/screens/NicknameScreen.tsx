import { Screen } from '@/components/ui/Screen'

export function NicknameScreen() {
  return <Screen title="Nickname">{null}</Screen>
}

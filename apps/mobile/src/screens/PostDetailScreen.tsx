import { Screen } from '@/components/ui/Screen'

export function PostDetailScreen() {
  return <Screen title="PostDetail">{null}</Screen>
}

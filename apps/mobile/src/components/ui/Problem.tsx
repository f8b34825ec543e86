import { useAnnouncement } from '@/hooks/ui/use-announcement'
import { Text } from './Text'

/** What went wrong, beside the control that it concerns. */
export function Problem({ text }: { readonly text: string }) {
  useAnnouncement(text)
  return (
    <Text role="alert" variant="small" color="danger">
      {text}
    </Text>
  )
}

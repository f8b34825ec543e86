import { Text } from '@/components/ui/Text'

export const Problem = ({ text }: { readonly text: string }) => (
  <Text role="alert" variant="small" color="danger">
    {text}
  </Text>
)

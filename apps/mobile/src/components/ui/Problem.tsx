import { Text } from './Text'

/** What went wrong, beside the control that it concerns. */
export const Problem = ({ text }: { readonly text: string }) => (
  <Text role="alert" variant="small" color="danger">
    {text}
  </Text>
)

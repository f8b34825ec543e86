import type { ReactElement } from 'react'

export function OwnPosts({ header }: { readonly header: ReactElement }) {
  return header
}

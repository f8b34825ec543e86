export function OpenInApp(_props: { readonly noticeNo: string }) {
  return null
}

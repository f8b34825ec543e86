export const en = {
  share: 'Share',
  failed: 'Could not share. Try again.',
  copied: 'Link copied',
  openInApp: 'Open in the app',
  search: { share: 'Share this search', title: 'Shared search' },
  picks: {
    title: 'Shared animals',
    message: '{{total}} rescue animals to look at',
    tooMany: 'A link holds up to {{most}} animals. Choose fewer.',
    incomplete: 'Found {{found}} of {{total}} animals. The link may have been cut short.',
    unreachable: 'Showing {{found}} of {{total}} animals. Pull down to try for the rest.',
  },
}

export const ko: typeof en = {
  share: '공유',
  failed: '공유하지 못했어요. 다시 시도해 주세요.',
  copied: '링크를 복사했어요',
  openInApp: '앱에서 열기',
  search: { share: '이 검색 공유', title: '공유받은 검색' },
  picks: {
    title: '공유받은 동물',
    message: '함께 보고 싶은 구조 동물 {{total}}마리',
    tooMany: '한 번에 {{most}}마리까지 공유할 수 있어요.',
    incomplete: '{{total}}마리 중 {{found}}마리만 찾았어요. 링크가 중간에 잘렸을 수 있어요.',
    unreachable: '{{total}}마리 중 {{found}}마리만 불러왔어요. 아래로 당겨 다시 시도해 보세요.',
  },
}

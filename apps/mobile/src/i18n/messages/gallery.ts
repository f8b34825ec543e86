export const en = {
  viewer: 'Photos',
  position: 'Photo {{number}} of {{total}}',
  openHint: 'Opens it full screen',
  previous: 'Previous photo',
  next: 'Next photo',
  none: 'No photo yet',
  failed: 'Could not load this photo',
  notSaved: 'This photo will load when you are back online',
  share: 'Share photo',
  shareFailed: 'Could not share this photo',
}

export const ko: typeof en = {
  viewer: '사진',
  position: '사진 {{total}}장 중 {{number}}번째',
  openHint: '전체 화면으로 열어요',
  previous: '이전 사진',
  next: '다음 사진',
  none: '아직 사진이 없어요',
  failed: '사진을 불러오지 못했어요',
  notSaved: '다시 연결되면 사진을 불러올게요',
  share: '사진 공유',
  shareFailed: '사진을 공유하지 못했어요',
}

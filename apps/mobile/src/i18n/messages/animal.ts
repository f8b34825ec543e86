export const en = {
  kind: { all: 'All', dog: 'Dog', cat: 'Cat', other: 'Other' },
  sex: { M: 'Male', F: 'Female', U: 'Sex unknown' },
  status: {
    protecting: 'In care',
    adopted: 'Adopted',
    returned: 'Returned to owner',
    euthanised: 'Put to sleep',
    deceased: 'Passed away',
    transferred: 'Transferred',
    released: 'Released',
    other: 'Closed',
  },
  born: 'Born {{year}}',
  under60Days: 'Under 60 days when found',
  weight: '{{kg}} kg',
  found: 'Found {{date}}',
}

export const ko: typeof en = {
  kind: { all: '전체', dog: '개', cat: '고양이', other: '기타' },
  sex: { M: '수컷', F: '암컷', U: '성별 미상' },
  status: {
    protecting: '보호 중',
    adopted: '입양 완료',
    returned: '보호자 품으로',
    euthanised: '무지개다리 (안락사)',
    deceased: '무지개다리',
    transferred: '기증',
    released: '방사',
    other: '보호 종료',
  },
  born: '{{year}}년생',
  under60Days: '구조 당시 60일 미만',
  weight: '{{kg}}kg',
  found: '{{date}} 구조',
}

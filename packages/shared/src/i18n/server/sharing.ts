export const en = {
  notice: 'Notice {{start}} to {{end}}',
  sameDayNotice: 'Notice {{start}}',
  estimated: '{{text}} (estimated)',
  missing: 'No longer in the national list',
  picks_one: 'A rescue animal to look at',
  picks_other: '{{count}} rescue animals to look at',
  search: {
    title: 'A search for rescue animals',
    text: "See which animals in Korea's shelters fit it today.",
  },
}

export const ko: typeof en = {
  notice: '공고 {{start}} ~ {{end}}',
  sameDayNotice: '공고 {{start}}',
  estimated: '{{text}} (추정)',
  missing: '공고 내려감',
  picks_one: '함께 보고 싶은 구조 동물',
  picks_other: '함께 보고 싶은 구조 동물 {{count}}마리',
  search: {
    title: '구조 동물 검색 결과',
    text: '전국 보호소에서 이 조건에 맞는 동물을 만나 보세요.',
  },
}

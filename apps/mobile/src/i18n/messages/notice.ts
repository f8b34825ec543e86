export const en = {
  badge: { days: 'D-{{count}}', lastDay: 'D-day', ended: 'Notice ended' },
  spoken: {
    days_one: 'Notice ends in 1 day',
    days_other: 'Notice ends in {{count}} days',
    lastDay: 'Notice ends today',
    ended: 'Notice ended',
  },
  estimated: '{{text}} (estimated)',
  days_one: '1 day',
  days_other: '{{count}} days',
  title: 'Notice period',
  timeline: {
    found: 'Found',
    start: 'Notice start',
    end: 'Notice end',
    today: 'Today',
    adoption: 'Adoption usually opens after',
    impossibleDate: 'The record says {{date}}, which does not fit its other dates.',
    beforeFound: "The shelter's record dates this before the animal was found.",
    shortNotice: 'The owner has ten days, though this notice is shorter.',
  },
  advice: {
    askAhead: 'Adoption usually opens after {{date}}, so call to ask ahead.',
    noPhone: 'Adoption usually opens after {{date}}. The shelter lists no phone number.',
    waiting: 'Waiting {{days}}, ask the shelter about adopting.',
    closed: 'This animal is no longer listed for adoption.',
  },
  how: {
    title: 'How adoption works',
    notice: {
      title: 'Ten days for the owner',
      text: 'A rescued animal is announced so that its owner can claim it. The owner has ten days, even where the notice is shorter.',
    },
    opens: {
      title: 'Then adoption opens',
      text: 'The end of the notice is not a euthanasia date. But shelters have little room, so an animal that keeps waiting is at risk.',
    },
    call: {
      title: 'Call with the notice number',
      text: 'You can ask ahead while the notice runs. Check that the animal is still there, and arrange a visit.',
    },
    visit: {
      title: 'Visit and apply',
      text: 'Bring your ID and a carrier or lead. Expect a form, an interview and sometimes a short course.',
    },
    decides: 'Each shelter sets its own steps, and the shelter decides who adopts.',
  },
}

export const ko: typeof en = {
  badge: { days: 'D-{{count}}', lastDay: 'D-day', ended: '공고 종료' },
  spoken: {
    days_one: '공고 종료까지 1일',
    days_other: '공고 종료까지 {{count}}일',
    lastDay: '오늘 공고가 끝나요',
    ended: '공고 종료',
  },
  estimated: '{{text}} (추정)',
  days_one: '1일째',
  days_other: '{{count}}일째',
  title: '공고 기간',
  timeline: {
    found: '구조',
    start: '공고 시작',
    end: '공고 마감',
    today: '오늘',
    adoption: '보통 이날이 지나면 입양 가능',
    impossibleDate: '기록에는 {{date}}로 되어 있지만 다른 날짜와 맞지 않아요.',
    beforeFound: '보호소 기록에 구조일보다 앞선 날짜로 적혀 있어요.',
    shortNotice: '공고 기간이 짧아도 보호자에게는 10일이 주어져요.',
  },
  advice: {
    askAhead: '보통 {{date}}이 지나면 입양할 수 있어요. 지금 미리 문의해 보세요.',
    noPhone: '보통 {{date}}이 지나면 입양할 수 있어요. 보호소 전화번호는 등록되어 있지 않아요.',
    waiting: '{{days}} 입양을 기다리고 있어요. 보호소에 문의해 보세요.',
    closed: '지금은 입양을 기다리는 동물이 아니에요.',
  },
  how: {
    title: '입양은 이렇게 진행돼요',
    notice: {
      title: '보호자를 기다리는 10일',
      text: '구조된 동물은 보호자가 찾아갈 수 있도록 공고돼요. 공고 기간이 더 짧아도 보호자에게는 10일이 주어져요.',
    },
    opens: {
      title: '그 뒤에 입양할 수 있어요',
      text: '공고 마감일은 안락사 날짜가 아니에요. 다만 보호소 공간이 부족해서 오래 기다릴수록 위험해져요.',
    },
    call: {
      title: '공고 번호로 전화하세요',
      text: '공고 중에도 미리 문의할 수 있어요. 아직 보호 중인지 확인하고 방문 일정을 잡으세요.',
    },
    visit: {
      title: '방문해서 신청하세요',
      text: '신분증과 이동장 또는 목줄을 챙기세요. 신청서 작성과 상담을 하고, 교육을 받기도 해요.',
    },
    decides: '절차는 보호소마다 다르고, 입양 여부는 보호소가 결정해요.',
  },
}

export const en = {
  about: '{{news}}: {{title}}',
  arrived: {
    dog: "New dog in {{place}}, now in a shelter's care.",
    cat: "New cat in {{place}}, now in a shelter's care.",
    other: "New animal in {{place}}, now in a shelter's care.",
    closed: "Found in {{place}}, and no longer in the shelter's care.",
  },
  outcome: {
    protecting: {
      news: 'Back in care',
      body: 'An animal on your wishlist is at the shelter again.',
    },
    adopted: { news: 'Adopted', body: 'An animal on your wishlist has found a home.' },
    returned: { news: 'Returned to owner', body: 'An animal on your wishlist has gone back home.' },
    died: { news: 'Sad news', body: 'We are sorry. An animal on your wishlist has passed away.' },
    transferred: {
      news: 'Transferred',
      body: "An animal on your wishlist is now in someone else's care.",
    },
    released: { news: 'Released', body: 'An animal on your wishlist has been set free.' },
    other: { news: 'Closed', body: 'An animal on your wishlist is no longer listed for adoption.' },
  },
  noticeEnding: {
    news: 'Notice ending',
    body: 'The notice ends on {{end}}. You can call the shelter now to ask about adopting.',
  },
  noticeExtended: {
    news: 'Notice extended',
    body: 'Its last day has moved from {{formerEnd}} to {{end}}.',
  },
  noticeShortened: {
    news: 'Notice shortened',
    body: 'Its last day has moved from {{formerEnd}} to {{end}}. You can call the shelter now to ask about adopting.',
  },
  estimated: '{{day}} (estimated)',
  mail: {
    one: 'New alert: {{title}}',
    several: '{{total}} new alerts: {{title}}, and more',
    more: 'And {{others}} more in your inbox:\n{{url}}',
    footer:
      'You asked Animal Adoption for alerts by e-mail. To stop them, with no sign-in:\n{{url}}',
    credit: 'Animal data: 국가동물보호정보시스템 (National Animal Protection Information System)',
  },
  unsubscribe: {
    asking: {
      title: 'Stop alerts by e-mail?',
      text: 'Your alerts will still arrive in the Animal Adoption app.',
    },
    stopped: {
      title: 'Alerts by e-mail are off',
      text: 'You can turn them on again in the Alerts tab of the Animal Adoption app.',
    },
    unknown: {
      title: 'This link does not work',
      text: 'It may have been cut short, or its account deleted. You can also turn e-mail off in the Alerts tab of the Animal Adoption app.',
    },
    stop: 'Unsubscribe',
    openApp: 'Open the app',
  },
}

export const ko: typeof en = {
  about: '{{news}}: {{title}}',
  arrived: {
    dog: '{{place}}에 새 강아지 공고가 올라왔어요.',
    cat: '{{place}}에 새 고양이 공고가 올라왔어요.',
    other: '{{place}}에 새 동물 공고가 올라왔어요.',
    closed: '{{place}}에서 구조되었고, 지금은 보호가 끝났어요.',
  },
  outcome: {
    protecting: { news: '다시 보호 중', body: '관심 동물이 다시 보호소에서 지내고 있어요.' },
    adopted: { news: '입양 완료', body: '관심 동물이 새 가족을 만났어요.' },
    returned: { news: '보호자 품으로', body: '관심 동물이 원래 가족에게 돌아갔어요.' },
    died: {
      news: '슬픈 소식',
      body: '관심 동물이 무지개다리를 건넜어요. 마음 써 주셔서 고마워요.',
    },
    transferred: { news: '기증', body: '관심 동물이 다른 곳에서 보호받게 되었어요.' },
    released: { news: '방사', body: '관심 동물이 살던 곳으로 돌아갔어요.' },
    other: { news: '보호 종료', body: '관심 동물의 보호가 끝났어요.' },
  },
  noticeEnding: {
    news: '공고 종료 임박',
    body: '공고가 {{end}}에 끝나요. 지금 보호소에 입양을 문의해 보세요.',
  },
  noticeExtended: {
    news: '공고 연장',
    body: '공고 종료일이 {{formerEnd}}에서 {{end}}로 늦춰졌어요.',
  },
  noticeShortened: {
    news: '공고 단축',
    body: '공고 종료일이 {{formerEnd}}에서 {{end}}로 앞당겨졌어요. 지금 보호소에 입양을 문의해 보세요.',
  },
  estimated: '{{day}}(추정)',
  mail: {
    one: '새 알림: {{title}}',
    several: '새 알림 {{total}}건: {{title}} 등',
    more: '나머지 {{others}}건은 받은 알림에서 볼 수 있어요.\n{{url}}',
    footer:
      '동물 입양 앱에서 신청하신 이메일 알림이에요. 아래 링크에서 로그인 없이 수신을 거부할 수 있어요.\n{{url}}',
    credit: '동물 정보 출처: 국가동물보호정보시스템',
  },
  unsubscribe: {
    asking: {
      title: '이메일 알림을 그만 받을까요?',
      text: '동물 입양 앱에서는 계속 알림을 받을 수 있어요.',
    },
    stopped: {
      title: '이메일 알림을 껐어요',
      text: '동물 입양 앱의 알림 탭에서 언제든 다시 켤 수 있어요.',
    },
    unknown: {
      title: '사용할 수 없는 링크예요',
      text: '링크가 중간에 잘렸거나 계정이 삭제되었을 수 있어요. 이메일 알림은 동물 입양 앱의 알림 탭에서도 끌 수 있어요.',
    },
    stop: '수신 거부',
    openApp: '앱 열기',
  },
}

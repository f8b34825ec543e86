export const en = {
  about: '{{news}}: {{animal}}',
  arrived: {
    dog: "New dog in {{place}}, now in a shelter's care.",
    cat: "New cat in {{place}}, now in a shelter's care.",
    other: "New animal in {{place}}, now in a shelter's care.",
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
  notice: {
    ending: {
      news: 'Notice ending',
      body: 'The notice ends on {{end}}. You can call the shelter now to ask about adopting.',
    },
    extended: { news: 'Notice extended', body: 'Its last day has moved from {{from}} to {{to}}.' },
    shortened: {
      news: 'Notice shortened',
      body: 'Its last day has moved from {{from}} to {{to}}. You can call the shelter now to ask about adopting.',
    },
    estimated: '{{day}} (estimated)',
  },
}

export const ko: typeof en = {
  about: '{{news}}: {{animal}}',
  arrived: {
    dog: '{{place}}에 새 강아지 공고가 올라왔어요.',
    cat: '{{place}}에 새 고양이 공고가 올라왔어요.',
    other: '{{place}}에 새 동물 공고가 올라왔어요.',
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
  notice: {
    ending: {
      news: '공고 마감 임박',
      body: '공고가 {{end}}에 끝나요. 지금 보호소에 입양을 문의해 보세요.',
    },
    extended: { news: '공고 연장', body: '공고 마감일이 {{from}}에서 {{to}}로 늦춰졌어요.' },
    shortened: {
      news: '공고 단축',
      body: '공고 마감일이 {{from}}에서 {{to}}로 앞당겨졌어요. 지금 보호소에 입양을 문의해 보세요.',
    },
    estimated: '{{day}}(추정)',
  },
}

export const en = {
  newAnimals: '{{count, number}} new',
  offline_one: 'Offline: {{total, number}} of 1 saved animal',
  offline_other: 'Offline: {{total, number}} of {{count, number}} saved animals',
  stale: 'Last updated {{ago}}. Call the shelter to be sure.',
  partial: {
    running: 'More animals are on their way. The server is still reading the national service.',
    failed: 'This is only part of the list. The national service stopped answering midway.',
  },
  none: {
    offline: {
      title: 'No saved animal matches',
      text: 'The whole list will be searched as soon as you are back online.',
    },
    running: {
      title: 'Fetching the animals',
      text: 'The server is still reading the national service. They will appear here shortly.',
    },
    failed: {
      title: 'The national list could not be read',
      text: 'The server has no animals to show yet. It keeps trying, so please come back later.',
    },
  },
  notFound: {
    title: 'Not found',
    heading: 'This link leads nowhere',
    text: 'It may have been cut short. Ask for it again, or look for the animal in the list.',
    browse: 'Browse animals',
  },
}

export const ko: typeof en = {
  newAnimals: '새 동물 {{count, number}}마리',
  offline_one: '오프라인: 저장된 1마리 중 {{total, number}}마리',
  offline_other: '오프라인: 저장된 {{count, number}}마리 중 {{total, number}}마리',
  stale: '{{ago}}에 갱신된 정보예요. 보호소에 전화로 확인해 주세요.',
  partial: {
    running: '국가동물보호정보시스템에서 정보를 읽는 중이에요. 동물이 더 추가돼요.',
    failed: '국가동물보호정보시스템의 응답이 중간에 끊겨 목록의 일부만 보여 드려요.',
  },
  none: {
    offline: {
      title: '저장된 동물 중에는 없어요',
      text: '인터넷에 다시 연결되면 전체 목록에서 찾아 드려요.',
    },
    running: {
      title: '동물 정보를 가져오고 있어요',
      text: '서버가 국가동물보호정보시스템에서 정보를 읽는 중이에요. 곧 여기에 나타나요.',
    },
    failed: {
      title: '동물 정보를 가져오지 못했어요',
      text: '국가동물보호정보시스템에서 목록을 받지 못했어요. 계속 시도하고 있으니 나중에 다시 확인해 주세요.',
    },
  },
  notFound: {
    title: '페이지 없음',
    heading: '열 수 없는 링크예요',
    text: '링크가 중간에 잘렸을 수 있어요. 다시 받아 보거나 목록에서 동물을 찾아보세요.',
    browse: '동물 둘러보기',
  },
}

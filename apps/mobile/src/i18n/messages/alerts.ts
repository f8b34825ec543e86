export const en = {
  guest: {
    title: 'Sign in for alerts',
    text: 'Hear when an animal is rescued near you, and when there is news of one on your wishlist.',
  },
  unreadTab: 'Alerts, {{unread}} unread',
  offline: 'Alerts cannot be changed while you are offline.',
  regions: {
    title: 'Region alerts',
    empty: 'Choose a region to hear of each animal that is newly rescued there.',
    add: 'Add region',
    new: 'New region alert',
    save: 'Add alert',
    remove: 'Remove alert: {{place}}, {{kind}}',
    showAll: 'Show all {{total}}',
    kind: { all: 'All animals', dog: 'Dogs', cat: 'Cats', other: 'Other animals' },
  },
  interested: {
    title: 'Interested-animal alerts',
    text: 'When a status on your wishlist changes, and 2 days before a notice ends.',
  },
  inbox: {
    title: 'Inbox',
    unread: 'Unread',
    markAllRead: 'Mark all as read',
    empty: 'No alerts yet',
    hint: 'News from your regions and your wishlist will appear here.',
  },
  several: { title: '{{total}} new alerts', body: '{{title}}, and {{others}} more' },
  permission: {
    unasked: {
      text: 'Allow notifications to hear of alerts while the app is closed.',
      action: 'Allow notifications',
    },
    denied: {
      text: 'Notifications are off, so alerts show only while the app is open.',
      action: 'Open settings',
    },
  },
}

export const ko: typeof en = {
  guest: {
    title: '로그인하고 알림을 받아 보세요',
    text: '가까운 곳에서 동물이 구조되거나 관심 동물에게 소식이 생기면 알려 드려요.',
  },
  unreadTab: '알림, 읽지 않음 {{unread}}건',
  offline: '오프라인에서는 알림 설정을 바꿀 수 없어요.',
  regions: {
    title: '지역 알림',
    empty: '지역을 고르면 그곳에서 새로 구조된 동물을 알려 드려요.',
    add: '지역 추가',
    new: '새 지역 알림',
    save: '알림 추가',
    remove: '{{place}} {{kind}} 알림 삭제',
    showAll: '{{total}}개 모두 보기',
    kind: { all: '모든 동물', dog: '개', cat: '고양이', other: '기타 동물' },
  },
  interested: {
    title: '관심 동물 알림',
    text: '관심 동물의 상태가 바뀔 때와 공고 마감 2일 전에 알려 드려요.',
  },
  inbox: {
    title: '받은 알림',
    unread: '읽지 않음',
    markAllRead: '모두 읽음으로 표시',
    empty: '아직 받은 알림이 없어요',
    hint: '등록한 지역과 관심 동물의 소식이 여기에 모여요.',
  },
  several: { title: '새 알림 {{total}}건', body: '{{title}} 외 {{others}}건' },
  permission: {
    unasked: {
      text: '알림을 허용하면 앱을 닫아 두어도 소식을 받을 수 있어요.',
      action: '알림 허용',
    },
    denied: {
      text: '알림이 꺼져 있어서 앱을 열었을 때만 소식을 볼 수 있어요.',
      action: '설정 열기',
    },
  },
}

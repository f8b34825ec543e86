export const en = {
  guest: {
    title: 'Sign in for alerts',
    text: 'Hear when the animal that you are looking for is rescued, and when there is news of one on your wishlist.',
  },
  unreadTab: 'Alerts, {{unread}} unread',
  offline: 'Alerts cannot be changed while you are offline.',
  section: { inbox: 'Inbox', settings: 'My alerts' },
  bell: {
    off: 'Alert me to new animals',
    on: 'Alert is on for this search',
    added: 'Alert added. New animals will arrive in the Alerts tab.',
    remove: 'Remove alert',
  },
  estimate: {
    unknown: 'You will hear of each new animal that fits.',
    rare: 'Lately this would have brought less than one alert a week.',
    some: 'Lately this would have brought about {{total}} a week.',
    many: 'Lately this would have brought about {{total}} a week. Narrow it for fewer.',
  },
  searches: {
    title: 'New-animal alerts',
    hint: 'Add a search with +, or with the bell above the list of animals.',
    everything: 'All animals',
    regions: '{{place}} and {{others}} more regions',
    first: 'Add your first alert',
    new: 'New alert',
    editing: 'Edit alert',
    add: 'Add alert',
    edit: 'Edit alert: {{name}}',
    remove: 'Remove alert: {{name}}',
    removed: 'Alert removed',
  },
  interestedAlerts: {
    title: 'Interested-animal alerts',
    text: 'When a status or a notice on your wishlist changes, and 2 days before a notice ends.',
  },
  mailAlerts: {
    title: 'Alerts by e-mail',
    text: 'So that you hear while the app is closed. Nothing is sent from 20:00 to 09:00, Korean time.',
  },
  inbox: {
    unread: 'Unread',
    unreadTotal: '{{unread}} unread',
    markAllRead: 'Mark all as read',
    empty: 'No alerts yet',
    hint: 'New animals that fit your searches, and news of your wishlist, will appear here.',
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
    text: '찾던 동물이 구조되거나 관심 동물에게 소식이 생기면 알려 드려요.',
  },
  unreadTab: '알림, 읽지 않음 {{unread}}건',
  offline: '오프라인에서는 알림 설정을 바꿀 수 없어요.',
  section: { inbox: '받은 알림', settings: '설정' },
  bell: {
    off: '이 조건으로 새 공고 알림 받기',
    on: '알림을 받고 있는 조건이에요',
    added: '알림을 추가했어요. 새 공고는 알림 탭으로 알려 드려요.',
    remove: '알림 삭제',
  },
  estimate: {
    unknown: '조건에 맞는 동물이 새로 등록되면 알려 드려요.',
    rare: '최근 공고 기준 주 1건이 안 돼요.',
    some: '최근 공고 기준 주 {{total}}건 정도예요.',
    many: '최근 공고 기준 주 {{total}}건 정도예요. 너무 많으면 조건을 좁혀 보세요.',
  },
  searches: {
    title: '새 공고 알림',
    hint: '위의 + 버튼이나 동물 목록의 종 모양 버튼으로 조건을 추가할 수 있어요.',
    everything: '모든 동물',
    regions: '{{place}} 외 {{others}}곳',
    first: '첫 알림 만들기',
    new: '새 알림 만들기',
    editing: '알림 조건 수정',
    add: '알림 추가',
    edit: '{{name}} 알림 수정',
    remove: '{{name}} 알림 삭제',
    removed: '알림을 삭제했어요',
  },
  interestedAlerts: {
    title: '관심 동물 알림',
    text: '관심 동물의 상태나 공고 기간이 바뀔 때, 그리고 공고 종료 2일 전에 알려 드려요.',
  },
  mailAlerts: {
    title: '이메일로도 받기',
    text: '앱을 닫아 두어도 소식을 놓치지 않아요. 밤 8시부터 아침 9시(한국 시간)까지는 보내지 않아요.',
  },
  inbox: {
    unread: '읽지 않음',
    unreadTotal: '읽지 않은 알림 {{unread}}건',
    markAllRead: '모두 읽음으로 표시',
    empty: '아직 받은 알림이 없어요',
    hint: '조건에 맞는 새 공고와 관심 동물의 소식이 여기에 모여요.',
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

const ADVERBS = `매우 너무 아주 엄청 무척 정말 굉장히 상당히 많이 약간 조금 다소 살짝 비교적 전혀 거의 별로
  크게 딱히 특별히 따로 아직 제대로 하나도 1도 좀 잘 참 넘`

const alternatives = (list: string) => list.trim().replace(/\s+/g, '|')

const BETWEEN = `(?:[ 은는이가을를도]|${alternatives(ADVERBS)}){0,8}`

/**
 * Joins a list of patterns into one. Shelters space words as they like, so `_` stands for a space
 * that may be missing, and `~` for any particles and adverbs: 사람~좋아 finds 사람을 너무 좋아함.
 */
export const oneOf = (list: TemplateStringsArray) =>
  `(?:${alternatives(String.raw(list)).replaceAll('_', ' ?').replaceAll('~', BETWEEN)})`

import { tags, type Tag } from '../../../api/animal'
import { meaning } from './everyday'

const NAMES: Record<Tag, string> = {
  gentle: `gentle, calm, docile, sweet, 순한, 순함, 순하고, 순해요, 순둥이, 온순, 온순한, 온순함, 온순하고,
    온순해요, 착한, 착함, 착하고, 얌전, 얌전한, 얌전함, 차분한, 차분함`,
  friendly: `friendly, affectionate, sociable, likes people, loves people, 친화적, 친근한, 다정한, 애교,
    개냥이, 사람 좋아하는, 사람을 좋아하는, 사람 좋아함, 사람을 좋아함, 사람을 좋아해요, 잘 따르는, 잘 따름,
    사람 잘 따르는, 사람을 잘 따르는, 사람 잘 따름, 사람을 잘 따름`,
  playful: `playful, lively, active, energetic, 활발, 활발한, 활발함, 활발하고, 활발해요, 발랄한, 활동적,
    장난꾸러기, 개구쟁이`,
  shy: `shy, timid, wary, scared, fearful, 겁, 겁 많음, 겁이 많아요, 겁쟁이, 소심, 소심한, 소심함, 경계, 경계심,
    낯가림, 수줍은`,
  mayBite: `may bite, bite, biting, aggressive, 입질, 입질 주의, 물 수 있음, 무는, 물지, 사나운, 사나움, 사납지,
    공격성, 공격적`,
  needsCare: 'needs care, sick, ill, injured, weak, 아픈, 치료 필요, 돌봄 필요, 치료가 필요한',
  collar: 'collar, 목줄, 목걸이',
  microchip: 'microchip, microchipped, chip, chipped, 칩, 내장칩, 인식칩, 마이크로칩',
}

export const TAG_WORDS = tags.flatMap(tag => meaning(NAMES[tag], { tag: [tag] }))

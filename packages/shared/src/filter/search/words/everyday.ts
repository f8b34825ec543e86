import { colours, type Colour } from '../../../api/animal'
import type { Sense, Word } from '../lexicon'
import type { Term } from '../reading'

export const named = (names: string, sense: Sense): Word[] =>
  names.split(/,\s+/).map(name => [name, sense])

export const meaning = (names: string, ...terms: Term[]) => named(names, { terms })

const worn = (names: string, term: Term) => named(names, { terms: [term], role: 'worn' })

const [dog, cat, young] = [{ kind: ['dog'] }, { kind: ['cat'] }, { age: ['young'] }]
const colour = (...any: Colour[]) => ({ colour: any })

const onlyIn = (names: string, coat: Colour[], maybe?: Colour) =>
  named(names, {
    terms: coat.map(one => colour(one)),
    without: colour(...colours.filter(one => !coat.includes(one) && one !== maybe)),
  })

export const EVERYDAY_WORDS = [
  meaning('dog, doggy, doggie, 개, 강아지, 멍멍이, 댕댕이, 강쥐, 견, 유기견, 반려견', dog),
  meaning(
    'cat, kitty, 고양이, 냥이, 냥, 야옹이, 고냥이, 묘, 유기묘, 반려묘, 길고양이, 길냥이',
    cat
  ),
  meaning('other animals, 기타 동물, 기타 축종', { kind: ['other'] }),
  meaning('puppy, pup, baby dog, 아기 강아지, 애기 강아지, 자견, 퍼피, 개린이', dog, young),
  meaning(
    'kitten, baby cat, 아기 고양이, 애기 고양이, 아기 냥이, 아기냥, 자묘, 아깽이',
    cat,
    young
  ),
  meaning('young, 새끼, 어린', young),
  meaning('baby, under 6 months, 아기, 애기, 꼬물이, 6개월 미만', { age: ['baby'] }),
  meaning('adult, 어른, 성체', { age: ['adult'] }),
  meaning('성견', dog, { age: ['adult'] }),
  meaning('성묘', cat, { age: ['adult'] }),
  meaning('senior, old, elderly, 노령, 늙은, 나이 많은, 나이 든, 시니어', { age: ['senior'] }),
  meaning('노견, 노령견', dog, { age: ['senior'] }),
  meaning('노묘, 노령묘', cat, { age: ['senior'] }),

  meaning('tiny, very small, 초소형, 아주 작은', { size: ['tiny'] }),
  meaning('small, little, 소형, 작은', { size: ['small'] }),
  meaning('중소형', { size: ['small', 'medium'] }),
  meaning('medium, midsize, 중형, 중간 크기', { size: ['medium'] }),
  meaning('중대형', { size: ['medium', 'large'] }),
  meaning('large, big, 대형, 큰', { size: ['large'] }),

  meaning('male, boy, 수컷, 숫컷, 남아, 남자', { sex: ['M'] }),
  meaning('female, girl, 암컷, 여아, 여자', { sex: ['F'] }),
  meaning('neutered, spayed, 중성화', { neutered: ['Y'] }),
  meaning('intact, unneutered, unspayed, 미중성화', { neutered: ['N'] }),
  named('healthy, 건강한', { terms: [], without: { tag: ['needsCare'] } }),

  meaning('백구, 흰둥이', dog, colour('white')),
  meaning('golden dog, 황구, 누렁이', dog, colour('ginger')),
  meaning('golden puppy', dog, young, colour('ginger')),
  meaning('흑구, 검둥이, 검둥개', dog, colour('black')),
  meaning('호구', dog, colour('tabby')),
  meaning('재구', dog, colour('grey')),
  meaning('바둑이', dog, colour('spotted')),
  meaning(
    'tricolour dog, tricolor dog, 삼색 강아지, 삼색 개, 삼색견',
    dog,
    colour('calico', 'white'),
    colour('calico', 'black'),
    colour('calico', 'brown', 'ginger')
  ),
  meaning('깜냥이, 깜냥, 깜고', cat, colour('black')),
  // Every ginger cat is a tabby, and few records say so.
  meaning('orange tabby, ginger tabby, red tabby, 치즈 태비, 치즈 테비', cat, colour('ginger')),
  onlyIn('all black, solid black, pure black, 올블랙, 올검', ['black']),
  onlyIn('all white, solid white, pure white, 올화이트, 올백, 순백, 순백색', ['white']),
  onlyIn('tuxedo, cow, 턱시도', ['black', 'white'], 'spotted'),
  meaning('흑백, 검흰, 흰검', colour('black'), colour('white')),
  meaning('갈백, 갈흰, 흰갈', colour('brown'), colour('white')),

  worn('collar, 목줄, 목걸이, 목띠', { tag: ['collar'] }),
  worn('harness, 하네스, 가슴줄', { text: ['하네스', '가슴줄'] }),
  worn('lead, leash, 리드줄', { text: ['리드줄', '산책줄'] }),
  worn('clothes, 옷', { text: ['옷'] }),
].flat()

import { InfiniteQueryObserver } from '@tanstack/react-query'
import { answerCalls } from '@/__tests__/support/account-server'
import { anAnimal } from '@/__tests__/support/animal'
import { queryClient } from '@/lib/cache/query-client'
import { listQuery, showEverywhere } from '../animal-cache'
import { listedPost, postLists, postQuery } from '../../feed/cache'

const bori = anAnimal({ noticeNo: 'bori', updatedAt: '2027-01-01T00:00:00.000Z' })
const adopted = { ...bori, status: 'adopted', updatedAt: '2027-01-02T00:00:00.000Z' }
const firstPage = (...items) => ({
  pages: [{ items, nextCursor: 'next' }],
  pageParams: [undefined],
})

beforeEach(() => queryClient.clear())

test('a list keeps news of an animal that came while its next page was loading', async () => {
  const query = listQuery({})
  queryClient.setQueryData(query.queryKey, firstPage(bori))
  answerCalls({
    'get /animals': () => {
      showEverywhere([adopted])
      return { items: [], nextCursor: null }
    },
  })

  await new InfiniteQueryObserver(queryClient, query).fetchNextPage()

  const { pages } = queryClient.getQueryData(query.queryKey)
  expect(pages.map(page => page.items)).toEqual([[adopted], []])
})

test('posts show a newer copy of their linked animal, and never an older one', () => {
  const opened = postQuery('opened').queryKey
  queryClient.setQueryData(postLists.feed.queryKey, firstPage({ id: 'listed', linkedAnimal: bori }))
  queryClient.setQueryData(opened, { id: 'opened', linkedAnimal: bori })

  showEverywhere([adopted])
  showEverywhere([bori])

  expect(listedPost('listed').linkedAnimal).toEqual(adopted)
  expect(queryClient.getQueryData(opened).linkedAnimal).toEqual(adopted)
})

test('news of an animal does not bring back a link that a fetch under way finds removed', async () => {
  queryClient.setQueryData(postLists.feed.queryKey, firstPage({ id: 'listed', linkedAnimal: bori }))
  answerCalls({
    'get /posts': () => {
      showEverywhere([adopted])
      return { items: [{ id: 'listed', linkedAnimal: null }], nextCursor: null }
    },
  })

  await new InfiniteQueryObserver(queryClient, postLists.feed).refetch()

  expect(listedPost('listed').linkedAnimal).toBeNull()
})

import { api } from '@adoption/shared'
import { useQuery } from '@tanstack/react-query'
import { request } from '@/lib/network/api'
import { keepAnimals } from '@/store/animal/copies'
import { noticeSync } from '@/store/animal/freshness'
import { useFollowed } from './use-copies'

/** The device's copy at once, also offline. `query` asks the server for it as the screen opens. */
export function useAnimal(noticeNo: string) {
  const query = useQuery({
    queryKey: ['animal', noticeNo],
    staleTime: 0,
    refetchOnWindowFocus: false,
    async queryFn({ signal }) {
      const params = { noticeNo }
      const { syncedAt, ...animal } = await request(api.getAnimal, { params }, { signal })
      keepAnimals([animal], syncedAt)
      noticeSync(syncedAt)
      return animal.noticeNo
    },
  })
  // A link may spell the key otherwise than the server does.
  const [copy] = useFollowed([query.data ?? noticeNo])
  return { animal: copy?.animal, syncedAt: copy?.syncedAt ?? null, query }
}

import { api } from '@adoption/shared'
import { useQuery } from '@tanstack/react-query'
import { request } from '@/lib/network/api'

export const useAbout = () =>
  useQuery({
    queryKey: ['about'],
    queryFn: () => request(api.getAbout, {}),
    meta: { keep: 'always' },
  }).data

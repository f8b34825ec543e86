import { create } from 'zustand'

export const useSession = create<{ member: { id: string; nickname: string | null } | null }>(
  () => ({
    member: null,
  })
)

export const useMember = () => useSession(session => session.member)

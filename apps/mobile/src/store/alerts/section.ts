import { create } from 'zustand'

export const sections = ['inbox', 'settings'] as const
type Section = (typeof sections)[number]

/** What the Alerts tab shows. Each visit starts from the top. */
export const useSection = create(() => ({ section: 'inbox' as Section, visit: 0 }))

export const showSection = (section: Section) =>
  useSection.setState(({ visit }) => ({ section, visit: visit + 1 }))

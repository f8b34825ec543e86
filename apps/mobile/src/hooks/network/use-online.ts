import { useStore } from 'zustand'
import { connection, isOnline } from '@/lib/network/connection'

/** False without a network, and also while the server cannot be reached. */
export const useOnline = () => useStore(connection, isOnline)

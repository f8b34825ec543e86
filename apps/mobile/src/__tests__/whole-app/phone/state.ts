import { randomUUID } from 'node:crypto'

/** What a phone keeps while the app is not running, and what its user will answer. */
export const newPhone = () => ({
  keychain: new Map(),
  link: null,
  offline: false,
  /** Gives the address that is really asked, to make the server refuse a call. */
  garble: address => address,
  /** What the system has put in front of the user. */
  prompts: [],
  userAllows: true,
  notificationPermission: 'granted',
  deviceToken: randomUUID(),
  notifications: [],
  lastTap: null,
  tasks: new Map(),
  browser: jest.fn(),
  camera: jest.fn(),
  gallery: jest.fn(),
  pendingPicks: [],
  compressed: [],
})

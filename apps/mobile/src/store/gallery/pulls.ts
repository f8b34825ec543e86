import { createStore } from 'zustand'

const pulls = createStore(() => 0)

/** A pull to refresh asks again for every photo that is missing from a screen. */
export const retryPhotos = () => pulls.setState(count => count + 1)

export const onPhotoRetry = pulls.subscribe

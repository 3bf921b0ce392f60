/** A phone's bundle holds the whole app. */
export function watchDownloads(): void {}

export function endFirstDownload(): void {}

export function storeForOfflineUse(): void {}

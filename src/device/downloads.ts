import { create } from 'zustand';

/** A part of the app could not be fetched. Only a browser fetches any. */
export class DownloadError extends Error {}

/** The share of the app's present downloads that has arrived. Null when there are none. */
export const useDownloadProgress = create<number | null>(() => null);

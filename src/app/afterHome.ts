// What the app itself needs only once the tools have loaded. Apart, it stays out of the first download.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

export { rescueRecordings } from '@/storage/recordingsRecovery';

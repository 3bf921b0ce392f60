import amsler from './drafts/amsler.json';
import capture from './drafts/capture.json';
import learn from './drafts/learn.json';
import lessons from './drafts/lessons.json';
import lock from './drafts/lock.json';
import recordings from './drafts/recordings.json';
import reflex from './drafts/reflex.json';
import en from './locales/en.json';

export const english = { ...en, ...amsler, ...capture, ...learn, ...lessons, ...lock, ...recordings, ...reflex };

import { t } from 'i18next';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import ImageGlyph from 'lucide-react-native/icons/image';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { share } from '@/device/files/sharer';
import { shareRecording } from '@/device/video/shareRecording';
import type { LabelledItem, StoredItems } from '@/feature/featureModule';
import { formatDate, formatTime } from '@/i18n/dates';
import { plainLabel, shortLabel } from '@/i18n/labels';
import { formatDuration } from '@/i18n/numbers';
import { formatBytes } from '@/i18n/sizes';
import { exportName } from '@/storage/exportName';
import { extensionOf, legacy, type LegacyRecord } from '@/storage/legacy';
import { type Recording, recordings } from '@/storage/recordings';
import { loadRecordings } from '@/storage/recordingsRecovery';
import { type ToolId, TOOLS } from '@/tools/entries';
import { TOOL_MODULES } from '@/tools/modules';
import type { Details } from '@/ui/DetailsDialog';

import { partsOf, renameParts } from './parts';
import { Thumbnail } from './Thumbnail';

/** One of the lists in Recordings. */
export interface ListSection<T extends LabelledItem = LabelledItem> extends StoredItems<T> {
  id: string;
  /** Its items are kept as they came, and their time of day may be unknown. */
  readOnly?: boolean;
  /** The tool that made an item, where items come from several. */
  toolOf?(item: T): ToolId | undefined;
  /** How long an item is, or what is wrong with it. */
  length?(item: T): string;
  /** The items that are kept together with one, itself included, and how they are all renamed. */
  partsOf?(item: T): T[];
  rename?(item: T, changed: Partial<Details>): Promise<unknown>;
  /** It is a video, which Present can show. */
  isVideo?(item: T): boolean;
  /** Present shows only a part of its picture. */
  isCropped?(item: T): boolean;
}

const fileNameOf = (kind: string, item: LabelledItem & { fileUri: string }, withLabel: boolean) =>
  exportName({
    kind,
    createdAt: item.createdAt,
    label: withLabel ? item.label : null,
    extension: extensionOf(item.fileUri),
  });

export const toolOf = ({ tool }: { tool: string | null }): ToolId | undefined =>
  TOOLS.find(({ id }) => id === tool)?.id;

/** What an exported file's name calls it. */
export const kindOf = (item: Recording): string => (item.examinationId ? 'examination' : (toolOf(item) ?? 'recording'));

function describePart(item: Recording): string {
  const parts = partsOf(item);
  const place = { number: parts.findIndex(({ id }) => id === item.id) + 1, total: parts.length };
  return [t('examination.name'), ...(parts.length > 1 ? [t('examination.part', place)] : [])].join(' · ');
}

export const videoSection: ListSection<Recording> = {
  id: 'videos',
  title: 'recordings.videos',
  empty: 'recordings.empty',
  route: 'recordingPlayer',
  exportRoute: 'recordingExport',
  isVideo: () => true,
  isCropped: ({ crop }) => crop !== null,
  collection: recordings,
  load: loadRecordings,
  toolOf,
  partsOf,
  rename: renameParts,
  describe(item) {
    if (item.examinationId) return describePart(item);
    const tool = toolOf(item);
    return t(tool ? `${tool}.name` : 'recordings.recovered');
  },
  length: ({ damaged, durationS }) => (damaged ? t('recordings.damaged') : formatDuration(Math.round(durationS))),
  sizeBytes: (item) => item.sizeBytes,
  Thumbnail: ({ item, sizePx }) => (
    <Thumbnail name={item.thumbUri} glyph={item.damaged ? TriangleAlert : Film} sizePx={sizePx} />
  ),
  share: (item, { withLabel }) => shareRecording(item.fileUri, fileNameOf(kindOf(item), item, withLabel)),
};

const LEGACY_GLYPHS = { video: Film, photo: ImageGlyph, metrics: FileText };

export const legacySection: ListSection<LegacyRecord> = {
  id: 'legacy',
  title: 'legacy.name',
  empty: 'legacy.empty',
  route: 'legacyRecord',
  readOnly: true,
  isVideo: ({ kind }) => kind === 'video',
  collection: legacy,
  load: legacy.load,
  describe: ({ kind }) => t(`legacy.kind.${kind}`),
  sizeBytes: (item) => item.sizeBytes,
  Thumbnail: ({ item: { kind, fileUri }, sizePx }) => (
    <Thumbnail name={kind === 'photo' ? fileUri : null} glyph={LEGACY_GLYPHS[kind]} sizePx={sizePx} />
  ),
  share: (item, { withLabel }) => share({ file: item.fileUri }, fileNameOf(`legacy-${item.kind}`, item, withLabel)),
};

// A section is only ever handed its own items, so their type can be forgotten.
const general = <T extends LabelledItem>(section: ListSection<T>) => section as unknown as ListSection;

export const SECTIONS: ListSection[] = [
  general(videoSection),
  ...Object.entries(TOOL_MODULES).flatMap(([id, { storedItems }]) => (storedItems ? [{ ...storedItems, id }] : [])),
  general(legacySection),
];

/** The whole label, or else what it is. */
export const fullTitleOf = <T extends LabelledItem>(section: ListSection<T>, item: T): string =>
  plainLabel(item.label ?? '') || section.describe(item);

/** Short enough for a row or a question. */
export const titleOf = <T extends LabelledItem>(section: ListSection<T>, item: T): string =>
  shortLabel(fullTitleOf(section, item));

const HEADING_LENGTH = 24;

/** Shorter still, so that a long label leaves room for the picture under it. */
export const headingOf = <T extends LabelledItem>(section: ListSection<T>, item: T): string =>
  shortLabel(item.label ?? '', HEADING_LENGTH) || section.describe(item);

/** Two lines: when, then what, how long and how large. */
export function factsOf<T extends LabelledItem>(section: ListSection<T>, item: T): string[] {
  const lines = [
    [formatDate(item.createdAt), !section.readOnly && formatTime(item.createdAt)],
    [
      item.label !== null && section.describe(item),
      section.length?.(item),
      formatBytes(section.sizeBytes(item)),
      section.isCropped?.(item) && t('recordings.cropped'),
    ],
  ];
  return lines.map((parts) => parts.filter(Boolean).join(' · '));
}

import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type HostInstance, View, type ViewProps } from 'react-native';

import { directionProps } from '@/device/controls/look';

/** Lays its children out in the language's direction, or with `ltr` from left to right in every language. */
export function Direction({ ltr, style, ...rest }: ViewProps & { ltr?: boolean; ref?: Ref<HostInstance> }): ReactNode {
  const { i18n } = useTranslation();
  return <View {...rest} {...directionProps(ltr ? 'ltr' : i18n.dir(), style)} />;
}

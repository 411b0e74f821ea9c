import type { ComponentProps } from 'react';
import { AppText } from './AppText';

// Screen readers jump between headings, so titles say that they are one.
export function Heading(props: ComponentProps<typeof AppText>) {
  return <AppText role="heading" size="title" weight="bold" {...props} />;
}

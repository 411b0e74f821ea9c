import type { ComponentProps } from 'react';
import { Typography } from './Typography';

// Screen readers jump between headings, so titles say that they are one.
export function Heading(props: ComponentProps<typeof Typography>) {
  return <Typography role="heading" size="title" weight="bold" {...props} />;
}

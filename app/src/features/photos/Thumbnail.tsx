import type { ReactElement } from 'react';

import { photoUrl } from '@app/store';

import { Photo } from './Photo';

interface Props {
  photoKey: string;
  size?: number;
}

/** The small copy of a photo, for rows. */
export function Thumbnail({ photoKey, size }: Props): ReactElement {
  return <Photo url={photoUrl(photoKey, 'thumb')} size={size} />;
}

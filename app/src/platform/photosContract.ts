export type PhotoSource = 'camera' | 'library';

/** The longest side of a photo as it leaves the device, in pixels. */
export const photoSide = 2048;
export const photoQuality = 0.8;

/** `photos`: export `photos`. Pictures travel as data URLs, which any cache can hold and any image can show. */
export interface Photos {
  /** Hands over up to `most` downsized pictures, one by one. None when the user cancels. */
  pick(
    source: PhotoSource,
    most: number,
    take: (dataUrl: string) => Promise<void>,
  ): Promise<void>;
  /** Lends `send` the picture in the form that `FormData.append` takes on this platform. */
  asUpload(
    dataUrl: string,
    send: (formPart: Blob) => Promise<unknown>,
  ): Promise<void>;
}

export const base64Of = (dataUrl: string): string =>
  dataUrl.slice(dataUrl.indexOf(',') + 1);

import type { ImageRef } from 'expo-image-manipulator';

export const openSettings = null;

export const readPicture = async (address: string) =>
  new Uint8Array(await (await fetch(address)).arrayBuffer());

export const discardPicture = (address: string) => URL.revokeObjectURL(address);

/** In a browser each rendered image holds a full-size PNG, which `release` leaves behind. */
export const releaseImage = (image: ImageRef & { uri?: string }) => discardPicture(image.uri ?? '');

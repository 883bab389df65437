/** A PNG of 64 x 64 pixels. */
export const SAMPLE_IMAGE = {
  uri: 'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAEAAAABACAMAAACdt4HsAAAAA1BMVEX/ekXKhC1UAAAAG0lEQVRYw+3BgQAAAADDoPlT3+AEVQEAAAB8AxBAAAEZszF2AAAAAElFTkSuQmCC',
  fileName: 'sample.png',
  mimeType: 'image/png',
};

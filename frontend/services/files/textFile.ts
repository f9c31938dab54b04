export interface TextFile {
  name: string;
  text: string;
}

export interface PickedFile {
  file: Pick<Blob, 'size' | 'text'>;
  release: () => void;
}

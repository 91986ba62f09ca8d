interface Document {
  name: string;
  mimeType: string;
  /** Apple's name for the type. */
  UTI: string;
  /** A Blob comes only from a browser's storage. */
  pieces: AsyncIterable<Uint8Array | Blob> | Iterable<Uint8Array>;
}

/** Writes a document out, and gives the function that hands it to the user. A failure leaves nothing behind. */
export type PrepareDocument = (document: Document) => Promise<() => Promise<void>>;

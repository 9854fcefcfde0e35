export const MAX_LOOKUP_RESULTS = 20;

export type BookLookupResult = {
  title: string;
  authors: string[];
  year: number | null;
  pageCount: number | null;
  /** 13 digits. */
  isbn: string | null;
  coverUrl: string | null;
};

export interface BookLookup {
  /** Resolves with at most `MAX_LOOKUP_RESULTS` results. The caller aborts `signal` on timeout. */
  search(query: string, signal: AbortSignal): Promise<BookLookupResult[]>;
}

/** Address of an OPDS 2.0 catalog for book search. With `null`, proposals are entered manually. */
export const BOOK_CATALOG_URL: string | null = null;

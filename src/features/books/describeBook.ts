import type { Book } from '@/domain/books/selectBooks';
import { formatCount, joinDetails } from '@/domain/formatText';

/** "412 pages", with a non-breaking space. */
export function describePageCount({ pageCount }: Book): string {
  return pageCount ? formatCount(pageCount, 'page').replace(' ', '\u00A0') : '';
}

/** "Frank Herbert · 412 pages" */
export function describeBook(book: Book): string {
  return joinDetails(book.authors.join(', '), describePageCount(book));
}

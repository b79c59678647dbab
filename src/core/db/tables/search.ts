export type SearchKind = 'customer' | 'lead' | 'job' | 'document' | 'priceItem';

export interface SearchTables {
  searchWords: { kind: SearchKind; word: string; recordId: string };
}

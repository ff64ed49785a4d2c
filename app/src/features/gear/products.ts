import { searchKey } from '@gear-tracker/domain';

import catalog from './catalog.json';

export interface Product {
  /** Stored on items as `catalogRef`. */
  ref: string;
  name: string;
  brand: string;
  model: string;
  category: string;
}

/** An entry is a model, then perhaps a comma and what crews call the thing. */
function productOf(category: string, brand: string, entry: string): Product {
  const [model = '', kind = ''] = entry.split(', ');
  return {
    ref: searchKey(`${brand} ${model}`).replace(/\s+/g, '-'),
    name: `${brand} ${model} ${kind}`.trim(),
    brand,
    model,
    category,
  };
}

export const listProducts = (): Product[] =>
  Object.entries<Record<string, string[]>>(catalog).flatMap(
    ([category, brands]) =>
      Object.entries(brands).flatMap(([brand, entries]) =>
        entries.map(entry => productOf(category, brand, entry)),
      ),
  );

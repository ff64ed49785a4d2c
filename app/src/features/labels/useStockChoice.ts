import { useState } from 'react';

import {
  defaultLabelStock,
  isLabelStockId,
  type LabelStock,
  type LabelStockId,
  labelStocks,
} from '@gear-tracker/domain';

import { type Remembered, useRemembered } from '@app/store';

const lastStock: Remembered<string | null> = {
  name: 'labelStock',
  initial: null,
};

export interface StockChoice {
  stockId: LabelStockId;
  stock: LabelStock;
  chooseStock(id: string | null): void;
  start: number;
  setStart(start: number): void;
}

export function useStockChoice(): StockChoice {
  const [remembered, remember] = useRemembered(lastStock);
  const [start, setStart] = useState(1);
  const stockId = isLabelStockId(remembered)
    ? remembered
    : defaultLabelStock(Intl.DateTimeFormat().resolvedOptions().locale);
  return {
    stockId,
    stock: labelStocks[stockId],
    chooseStock(id) {
      if (id !== stockId) setStart(1);
      remember(id);
    },
    start,
    setStart,
  };
}

import type { ReactElement } from 'react';

import {
  labelsPerPage,
  type LabelStock,
  labelStocks,
} from '@gear-tracker/domain';

import { PickerField, type PickerOption, Section } from '@app/components';

import type { StockChoice } from './useStockChoice';

const stockOptions = Object.entries(labelStocks).map(([id, stock]) => ({
  id,
  title: stock.name,
  subtitle: stock.description,
}));

const startOptions = (stock: LabelStock): PickerOption[] =>
  Array.from({ length: labelsPerPage(stock) }, (_, index) => ({
    id: String(index + 1),
    title: `Label ${index + 1}`,
    subtitle: `Row ${Math.floor(index / stock.columns) + 1}, column ${(index % stock.columns) + 1}`,
  }));

export function StockSection({
  stockId,
  stock,
  chooseStock,
  start,
  setStart,
}: StockChoice): ReactElement {
  return (
    <Section footer={`${stock.description}. Print at actual size (100%).`}>
      <PickerField
        label="Label stock"
        options={stockOptions}
        value={stockId}
        onChange={chooseStock}
      />
      {labelsPerPage(stock) > 1 && (
        <PickerField
          label="Start at"
          options={startOptions(stock)}
          value={String(start)}
          onChange={(id: string | null) => setStart(Number(id))}
        />
      )}
    </Section>
  );
}

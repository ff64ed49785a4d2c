import type { ReactElement } from 'react';

import { EmptyState, ListPage, Row, SearchField } from '@app/components';
import type { ScreenProps } from '@app/navigation/routes';

import { CreatePdf } from '../CreatePdf';
import { StockSection } from '../StockSection';
import { useLabelChoice } from '../useLabelChoice';
import { useStockChoice } from '../useStockChoice';

export function LabelsScreen({ route }: ScreenProps<'Labels'>): ReactElement {
  const choice = useLabelChoice(route.params);
  const paper = useStockChoice();
  return (
    <ListPage
      title="Labels"
      actions={[
        choice.matches.length > 0 && {
          label: choice.allMatchesChosen ? 'Select none' : 'Select all',
          onPress: choice.toggleMatches,
        },
      ]}
      header={
        <>
          <StockSection {...paper} />
          <SearchField
            label="Search items and kits"
            value={choice.query}
            onChangeText={choice.search}
          />
        </>
      }
      data={choice.matches}
      keyOf={({ id }) => id}
      sectionOf={({ section }) => section}
      renderRow={({ id, label }) => (
        <Row
          title={label.name}
          subtitle={label.tag}
          selection="checkbox"
          selected={choice.isChosen(id)}
          onPress={() => choice.toggle(id)}
        />
      )}
      empty={
        choice.query ? (
          <EmptyState
            title="No matches"
            message="Check the spelling or try fewer words."
          />
        ) : (
          <EmptyState
            icon="qrcode"
            title="Nothing to label yet"
            message="Add gear in the Gear tab, then print its labels here."
          />
        )
      }
      footer={
        <CreatePdf
          labels={choice.labels}
          stock={paper.stock}
          start={paper.start}
        />
      }
    />
  );
}

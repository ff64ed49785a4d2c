import type { ReactElement } from 'react';

import {
  type Invoice,
  invoiceDates,
  invoiceDocument,
  layOutDocument,
  paperFor,
  partyLines,
  type SentInvoice,
  unpaidStatuses,
} from '@gear-tracker/domain';

import { ActionRow, Page, Row, Section, useDialogs } from '@app/components';
import { useAttempt } from '@app/features/common/useAttempt';
import { useFetched } from '@app/features/common/useFetched';
import { useSave } from '@app/features/common/useSave';
import type { ScreenProps } from '@app/navigation/routes';
import { sharePdf } from '@app/platform/pdf';

import {
  LinesSection,
  RentalBadge,
  TotalsSection,
} from '../components/charges';
import { LoadingPage } from '../components/loading';

export function InvoiceScreen({ route }: ScreenProps<'Invoice'>): ReactElement {
  const fetched = useFetched<Invoice>(`/invoices/${route.params.id}`);
  const invoice = fetched.data;
  if (!invoice) return <LoadingPage title="Invoice" fetched={fetched} />;
  const { issued, period } = invoiceDates(invoice);
  return (
    <Page title={invoice.number} subtitle={issued}>
      <Section footer={invoice.paymentTerms || undefined}>
        <Row
          title="Status"
          trailing={<RentalBadge status={invoice.status} />}
        />
        <Row title="From" subtitle={partyLines(invoice.seller).join(', ')} />
        <Row title="Bill to" subtitle={partyLines(invoice.buyer).join(', ')} />
        <Row title="Rental" subtitle={period} />
      </Section>
      <LinesSection {...invoice} />
      <TotalsSection {...invoice} />
      <InvoiceActions invoice={invoice} />
    </Page>
  );
}

function InvoiceActions({ invoice }: { invoice: Invoice }): ReactElement {
  const save = useSave();
  const attempt = useAttempt();
  const { confirm, toast } = useDialogs();
  const url = `/invoices/${invoice.id}`;
  const paper = paperFor(Intl.DateTimeFormat().resolvedOptions().locale);
  const counts = invoice.status !== 'void';

  async function send(): Promise<void> {
    if (
      !(await confirm({
        title: `Send to ${invoice.buyer.name}?`,
        message: 'A sent invoice cannot be changed.',
        confirmLabel: 'Send',
      }))
    )
      return;
    const { delivery } = await save<SentInvoice>('POST', `${url}/send`);
    toast({
      message:
        delivery === 'taken'
          ? 'Invoice sent.'
          : 'Not sent: mail is not set up on this server. Share the PDF instead.',
    });
  }

  async function makeVoid(): Promise<void> {
    if (
      await confirm({
        title: `Void ${invoice.number}?`,
        confirmLabel: 'Void',
        destructive: true,
      })
    )
      await save('POST', `${url}/void`);
  }

  return (
    <Section>
      {counts && (
        <ActionRow label="Send by email" onPress={() => attempt(send)} />
      )}
      <ActionRow
        label="Create PDF"
        onPress={() =>
          attempt(() =>
            sharePdf(layOutDocument({ ...invoiceDocument(invoice), paper })),
          )
        }
      />
      {unpaidStatuses.includes(invoice.status) && (
        <ActionRow
          label="Mark paid"
          onPress={() => attempt(() => save('POST', `${url}/paid`))}
        />
      )}
      {counts && (
        <ActionRow
          destructive
          label="Void invoice"
          onPress={() => attempt(makeVoid)}
        />
      )}
    </Section>
  );
}

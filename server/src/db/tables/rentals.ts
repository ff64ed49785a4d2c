import type {
  Billing,
  Client,
  InvoiceParty,
  InvoiceStatus,
} from '@gear-tracker/domain';

import type { Flag, Json, Synced } from './columns';

/** What is charged. An invoice keeps its own copy. */
interface Charges {
  start: number;
  end: number;
  lines: Json<{ itemId: string; title: string; dayRate: number }[]>;
  taxRate: string;
  currency: string;
  total: number;
}

interface Numbered {
  workspaceId: string;
  id: string;
  /** Counts up from 1 in each workspace. */
  sequence: number;
  clientId: string;
}

export interface RentalTables {
  clients: Synced & Omit<Client, 'id' | 'workspaceId'>;
  billingDetails: Billing & { workspaceId: string };
  orders: Numbered &
    Charges & {
      checkoutId: string | null;
      invoiceId: string | null;
      cancelled: Flag;
    };
  invoices: Numbered &
    Charges & {
      orderId: string;
      status: InvoiceStatus;
      seller: Json<InvoiceParty>;
      buyer: Json<InvoiceParty>;
      paymentTerms: string;
      timeZone: string;
      issuedAt: number;
      sentAt: number | null;
      paidAt: number | null;
      voidedAt: number | null;
    };
}

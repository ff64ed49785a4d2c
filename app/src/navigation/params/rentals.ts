export type RentalsRoutes = {
  Clients: undefined;
  Client: { id: string };
  ClientForm: { id?: string } | undefined;
  Orders: undefined;
  Order: { id: string };
  OrderForm: { clientId?: string } | undefined;
  Invoices: undefined;
  Invoice: { id: string };
  Billing: undefined;
};

export const roles = [
  'Admin',
  'Gear manager',
  'Producer',
  'Crew',
  'Freelancer',
];

/** Who may call each route of a workspace, where the record is a colleague's. */
const allowed: [string[], string][] = [
  [
    roles,
    `GET /workspace, GET /sync, PATCH /membership, DELETE /membership,
    GET /members, GET /members/{id}, GET /members/{id}/history, GET /roles, GET /roles/{id},
    GET /items, GET /items/{id}, GET /items/{id}/history, GET /items/export.csv,
    GET /kits, GET /kits/{id}, GET /locations, GET /locations/{id}, GET /categories, GET /categories/{id},
    GET /checkouts, GET /checkouts/{id}, POST /checkouts, POST /handovers, POST /reports, POST /undo,
    GET /media/{key}, POST /media,
    GET /events, GET /events/{id}, GET /events/{id}/reservations, GET /events/{id}/manifest.csv,
    GET /reservations, GET /reservations/{id}, GET /tasks, GET /tasks/{id}, GET /events/{id}/link`,
  ],
  [
    ['Admin', 'Gear manager'],
    `POST /items, PATCH /items/{id}, DELETE /items/{id}, GET /items/{id}/removal, POST /items/import,
    POST /items/{id}/retire, POST /items/{id}/reinstate, POST /items/{id}/lost, DELETE /items/{id}/repair,
    POST /kits, PATCH /kits/{id}, DELETE /kits/{id},
    POST /locations, PATCH /locations/{id}, DELETE /locations/{id},
    POST /categories, PATCH /categories/{id}, DELETE /categories/{id},
    POST /returns, PATCH /checkouts/{id},
    GET /shares, POST /shares, GET /shares/{id}, PATCH /shares/{id}, DELETE /shares/{id},
    POST /shares/accept, GET /shares/{id}/items, GET /shares/{id}/media/{key},
    GET /borrow-requests, POST /borrow-requests, GET /borrow-requests/{id},
    POST /borrow-requests/{id}/approve, POST /borrow-requests/{id}/decline, POST /borrow-requests/{id}/cancel,
    POST /borrow-requests/{id}/lend, POST /borrow-requests/{id}/return`,
  ],
  [
    ['Admin', 'Producer'],
    `POST /events, PATCH /events/{id}, DELETE /events/{id},
    POST /events/{id}/reservations, DELETE /reservations/{id},
    POST /tasks, DELETE /tasks/{id},
    GET /integrations/projects, PUT /events/{id}/link, DELETE /events/{id}/link, POST /events/{id}/sync`,
  ],
  // A gear manager may tick a colleague's task, though not reword it.
  [['Admin', 'Producer', 'Gear manager'], 'PATCH /tasks/{id}'],
  [
    ['Admin'],
    `PATCH /workspace, POST /workspace/delete,
    POST /invites, POST /members/{id}/invite, PATCH /members/{id}, DELETE /members/{id},
    POST /roles, PATCH /roles/{id}, DELETE /roles/{id},
    GET /clients, POST /clients, GET /clients/{id}, PATCH /clients/{id}, DELETE /clients/{id},
    GET /clients/{id}/balance, GET /workspace/billing, PATCH /workspace/billing,
    GET /orders, POST /orders, GET /orders/{id}, PATCH /orders/{id},
    POST /orders/{id}/pickup, POST /orders/{id}/cancel, POST /orders/{id}/invoice,
    GET /invoices, GET /invoices/{id}, POST /invoices/{id}/send, POST /invoices/{id}/paid, POST /invoices/{id}/void,
    GET /integrations, POST /integrations/asana, DELETE /integrations/asana,
    POST /integrations/basecamp, DELETE /integrations/basecamp`,
  ],
];

export const rolesByRoute = new Map(
  allowed.flatMap(([who, routes]) =>
    routes.split(',').map(route => [route.trim(), who]),
  ),
);

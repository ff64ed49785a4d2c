export async function seed(admin) {
  const light = await admin.addItem('LIGHT1');
  const spare = await admin.addItem('LIGHT2');
  const checkout = await admin.checkOut([light]);
  return {
    ids: { checkout: checkout.id },
    routes: {
      'POST /checkouts': { body: { itemIds: [spare.id] } },
      'POST /handovers': { ids: { item: light.id } },
      'POST /items/{id}/lost': { ids: { item: light.id } },
      'POST /returns': { ids: { item: light.id } },
    },
  };
}

export async function seed(admin) {
  const item = await admin.addItem('CAM1', { category: 'Cameras' });
  const lens = await admin.addItem('LENS1');
  const kit = await admin.post('/kits', { name: 'A kit', itemIds: [lens.id] });
  const [category] = (await admin.get('/categories')).data;
  return { ids: { item: item.id, kit: kit.id, category: category.id } };
}

export const publicRoutes = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/magic',
  'POST /auth/magic/verify',
  'POST /auth/refresh',
  'POST /auth/signup',
];

export async function seed(admin) {
  const { member } = await admin.invite('Sam');
  const role = await admin.post('/roles', {
    name: 'Runner',
    permissions: ['gear.view'],
  });
  return { ids: { member: member.id, role: role.id } };
}

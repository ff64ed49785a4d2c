export const publicRoutes = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/refresh',
  'POST /auth/signup',
];

export async function seed(admin) {
  const { member } = await admin.invite('Sam');
  return { ids: { member: member.id, role: member.roleId } };
}

export const publicRoutes = ['GET /integrations/basecamp/callback'];

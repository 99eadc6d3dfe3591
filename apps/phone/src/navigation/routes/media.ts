export type MediaRoutes = { Photo: { id: string } };

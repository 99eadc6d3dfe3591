export type NutritionRoutes = Record<never, never>;
